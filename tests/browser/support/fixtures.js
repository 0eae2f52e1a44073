const { test: base, expect } = require('@playwright/test');
const { deskAt } = require('./desk');
const { waitOutTapGuard } = require('./tap-guard');

/** Every test fails on a console error, an uncaught exception or a request that leaves the app's origin. */
const test = base.extend({
  desk: ({ page }, use) => use(deskAt(page)),
  context: async ({ context, baseURL }, use) => {
    const faults = [];
    const { host } = new URL(baseURL);
    const leavesApp = (url) => !['blob:', 'data:', 'about:'].includes(url.protocol) && url.host !== host;
    const checkRequest = (request) => {
      if (leavesApp(new URL(request.url()))) faults.push(`request to ${request.url()}`);
    };

    context.on('console', (message) => {
      if (message.type() === 'error') faults.push(`console error: ${message.text()}`);
    });
    context.on('weberror', (failure) => faults.push(`page error: ${failure.error().stack}`));
    context.on('request', checkRequest);
    context.on('page', (page) => page.on('websocket', checkRequest));
    await context.route(leavesApp, (route) => route.abort());
    await waitOutTapGuard(context);

    await use(context);
    expect(faults, 'console errors, page errors and outside requests').toEqual([]);
  },
});

module.exports = { test, expect };
