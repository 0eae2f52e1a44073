const { expect } = require('@playwright/test');

/** The app as a desk clerk uses it. Screens further down the stack stay in the page, so only what is visible counts. */
function deskAt(page) {
  const visible = (locator) => locator.filter({ visible: true });
  const id = (testID) => visible(page.getByTestId(testID));
  const field = (label) => visible(page.getByLabel(label, { exact: true }));
  const button = (name) => page.getByRole('button', { name, exact: typeof name === 'string' });
  const choose = (name) => page.getByRole('radio', { name }).click();
  const text = (content) => visible(page.getByText(content));

  const desk = {
    page,
    id,
    field,
    button,
    choose,
    text,
    balance: id('folio-balance'),
    lines: id('folio-line'),
    prompt: id('check-out-prompt'),
    error: id('field-error'),
    sentence: id('sentence'),
    toast: id('toast'),
    tile: (name) =>
      visible(page.locator('[data-testid^="room-"]')).filter({ has: page.getByText(name, { exact: true }) }),
    tileBalance: (name) => desk.tile(name).locator('[data-testid^="room-balance-"]'),
    tab: (name) => id(`tab-${name}`).click(),

    /** The clock goes on from there. The test's browser is in UTC unless it says otherwise. */
    setClock: (moment) => page.clock.setSystemTime(new Date(moment)),

    /** Call it before the app opens. */
    async grantPlan(tier) {
      const stored = JSON.stringify({
        state: { entitlement: { tier, removeAds: false, lastCheckedAt: '2027-01-01T00:00:00.000Z' } },
        version: 0,
      });
      await page.addInitScript(
        (value) => localStorage.getItem('entitlement') ?? localStorage.setItem('entitlement', value),
        stored,
      );
    },

    async board() {
      await page.goto('/');
      await expect(page.getByRole('heading', { name: 'Room Board' })).toBeVisible();
    },

    /** Saves the open sheet or form, and waits until it has gone. */
    async save() {
      await id('save').click();
      await expect(id('save')).toHaveCount(0);
    },

    /** Taps one spot twice, 400 ms apart by the page's clock however slow the machine is, once `next` has appeared. */
    async doubleTap(target, next) {
      await target.click({ trial: true });
      const { x, y, width, height } = await target.boundingBox();
      const tap = async (timeStamp) => {
        await page.evaluate((value) => {
          const stamp = (event) => Object.defineProperty(event, 'timeStamp', { value });
          addEventListener('click', stamp, true);
          addEventListener('click', () => setTimeout(() => removeEventListener('click', stamp, true)), {
            capture: true,
            once: true,
          });
        }, timeStamp);
        await page.mouse.click(x + width / 2, y + height / 2);
      };
      const now = await page.evaluate(() => performance.now());
      await tap(now - 400);
      await next.click({ trial: true });
      await tap(now);
    },

    async pick(label, search, option = search) {
      await button(new RegExp(`^${label}:`)).click();
      await field('Search').fill(search);
      await page.getByRole('dialog').getByRole('button', { name: option }).first().click();
    },

    async onboard({ name = 'Lotus Guesthouse', currency, zone } = {}) {
      await page.goto('/');
      await field('Property name').fill(name);
      if (currency) await desk.pick('Currency', currency);
      if (zone) await desk.pick('Time zone', zone);
      await desk.save();
    },

    /** On a fresh install. */
    async restore(backup) {
      await page.goto('/');
      const chooser = page.waitForEvent('filechooser');
      await id('restore-backup').click();
      const buffer = Buffer.from(JSON.stringify(backup));
      await (await chooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
      await id('confirm').click();
      await expect(id('new-reservation')).toBeVisible();
    },

    /** From the board, and back to it. */
    async addRoom(name, rates = { Nightly: '50' }) {
      await button('Add room').click();
      await field('Room name or number').fill(name);
      // A new room starts with the last one's rates.
      for (const kind of ['Nightly', 'Hourly', 'Monthly'])
        await visible(page.getByLabel(`${kind} rate`)).fill(rates[kind] ?? '');
      await desk.save();
    },

    /** Fills in the reservation form from the board, without saving. */
    async fillBooking({ room, guest, rate, start, end, units = 1, price, deposit, method, walkIn, payer }) {
      await id('new-reservation').click();
      if (guest) await field('Guest name').fill(guest);
      if (room) await desk.pick('Room', room);
      if (rate) await choose(rate);
      if (walkIn) await page.getByRole('checkbox', { name: 'Check in now' }).click();
      if (start) await field('Start: date').fill(start);
      if (end) await field('End: date').fill(end);
      for (let unit = 1; unit < units; unit++) await button('Longer').click();
      if (price) await id('price').fill(price);
      if (payer) await button(/^More:/).click();
      if (payer) await id('payer').fill(payer);
      if (deposit) await id('deposit').fill(deposit);
      if (method) await choose(method);
    },

    /** From the board to the new stay's page. A name that is known is that guest's, and money beyond the bill is credit. */
    async book(booking) {
      await desk.fillBooking(booking);
      const keep = page.getByRole('radio', { name: 'Keep as credit' });
      if (await keep.count()) await keep.click();
      await id('save').click();
      await expect(desk.balance.or(id('same-guest')).first()).toBeVisible();
      if (await id('same-guest').count()) await id('confirm').click();
      await expect(id('save')).toHaveCount(0);
      await expect(desk.balance).toBeVisible();
    },

    /** A new property with rooms 101 and 102, by default on 10 June 2027 at 15:00 UTC. */
    async open({
      now = '2027-06-10T15:00:00Z',
      plan,
      rates = { Nightly: '50', Hourly: '10', Monthly: '600' },
      ...property
    } = {}) {
      await desk.setClock(now);
      if (plan) await desk.grantPlan(plan);
      await desk.onboard(property);
      await desk.addRoom('101', rates);
      await desk.addRoom('102', rates);
    },

    async addCharge(description, price, quantity) {
      await id('add-charge').click();
      await field('Description').fill(description);
      await id('amount').fill(price);
      if (quantity) await field('Quantity').fill(quantity);
      await desk.save();
    },

    async pay(amount, method) {
      await id('take-payment').click();
      if (amount) await id('amount').fill(amount);
      if (method) await choose(method);
      await desk.save();
    },

    async menu(item) {
      await id('stay-menu').click();
      await button(new RegExp(`^${item}`)).click();
    },

    async lineMenu(line, item) {
      await desk.lines.filter({ hasText: line }).last().click();
      await page.getByRole('dialog').getByRole('button', { name: item }).first().click();
    },
  };
  return desk;
}

module.exports = { deskAt };
