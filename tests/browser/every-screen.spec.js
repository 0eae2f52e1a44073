const { AxeBuilder } = require('@axe-core/playwright');
const { NOW, crowdedHotel } = require('../support/crowded-hotel');
const { ROUTES } = require('../support/routes');
const { test, expect } = require('./support/fixtures');

/** Each is a route, and the testIDs to tap there. */
const OVERLAYS = [
  ['/', 'room-conflict-room-6'],
  ['/', 'room-balance-room-1'],
  ['/', 'narrow-board'],
  ['/stays/stay-in', 'refund'],
  ['/stays/stay-in', 'add-charge'],
  ['/stays/stay-in', 'check-out'],
  ['/stays/stay-in', 'folio-line'],
  ...['change-dates', 'move-room', 'change-price', 'discount-room', 'take-security', 'use-credit', 'write-off'].map(
    (item) => ['/stays/stay-in', 'stay-menu', item],
  ),
  ...['correct-times', 'change-guest', 'change-party', 'change-payer', 'change-channel'].map((item) => [
    '/stays/stay-in',
    'stay-menu',
    'stay-details',
    item,
  ]),
  ['/stays/stay-booked', 'stay-menu'],
  ['/stays/stay-unpaid', 'check-in'],
  ['/stays/stay-overdue', 'check-out', 'price-used'],
  ['/guests/guest-1', 'guest-payment'],
  ['/guests/guest-1', 'guest-menu', 'opening-balance'],
  ['/guests/guest-1/edit', 'merge-guest'],
  ['/payments', 'day-changes'],
  ['/expenses', 'add-expense'],
];

/** Runs in the page: the long figures that are broken over two lines, or cut off at a side. */
function clippedFigures() {
  const clipped = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode;
    for (const { 0: figure, index } of node.data.matchAll(/\d{1,3}([.,]\d{3}){2,}/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + figure.length);
      const { left, right, width } = range.getBoundingClientRect();
      if (width === 0 || node.parentElement.closest('[inert]')) continue;
      let isClipped = range.getClientRects().length > 1;
      for (let box = node.parentElement; box; box = box.parentElement) {
        const edges = box.getBoundingClientRect();
        if (getComputedStyle(box).overflowX === 'hidden')
          isClipped ||= left < edges.left - 1 || right > edges.right + 1;
      }
      if (isClipped) clipped.push(node.data);
    }
  }
  return clipped;
}

async function faultsOf(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await page.evaluate(() => Promise.allSettled(document.getAnimations().map((animation) => animation.finished)));
  // The app has no frames, so axe needs no second page to join their results in.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return [
    ...serious.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 160)}`)),
    ...(await page.evaluate(clippedFigures)).map((text) => `clipped: ${text}`),
  ];
}

for (const [name, options] of [
  ['a small phone in light', { viewport: { width: 360, height: 740 }, colorScheme: 'light' }],
  [
    'a small phone in dark, in Spanish',
    { viewport: { width: 360, height: 740 }, colorScheme: 'dark', locale: 'es-ES' },
  ],
]) {
  test.describe(name, () => {
    test.use({ ...options, reducedMotion: 'reduce' });

    test.beforeEach(async ({ desk }) => {
      test.setTimeout(400_000);
      await desk.setClock(NOW);
      await desk.grantPlan('business');
    });

    test('no screen has a serious accessibility fault, a clipped ten-digit amount or a warning', async ({
      desk,
      page,
    }) => {
      const warnings = [];
      page.on('console', (message) => message.type() === 'warning' && warnings.push(message.text()));
      await page.goto('/');
      expect.soft(await faultsOf(page), 'onboarding').toEqual([]);
      await desk.restore(crowdedHotel);
      for (const route of ROUTES) {
        await page.goto(route);
        expect.soft(await faultsOf(page), route).toEqual([]);
      }
      expect(warnings).toEqual([]);
    });

    test('no sheet or prompt has a serious accessibility fault or a clipped ten-digit amount', async ({
      desk,
      page,
    }) => {
      await desk.restore(crowdedHotel);
      for (const [route, ...taps] of OVERLAYS) {
        if (new URL(page.url()).pathname !== route) await page.goto(route);
        for (const testID of taps) await desk.id(testID).first().click();
        expect.soft(await faultsOf(page), [route, ...taps].join(' ')).toEqual([]);
        await page.keyboard.press('Escape');
        await expect(page.getByRole('dialog')).toHaveCount(0);
      }
    });
  });
}
