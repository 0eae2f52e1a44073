const { readFileSync } = require('node:fs');
const { test, expect } = require('./support/fixtures');

const fixture = readFileSync(require.resolve('../fixtures/format-1.backup'), 'utf8');

async function choose(page, text) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('restore-backup').click();
  await (await chooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

async function start(page, text = fixture) {
  await page.goto('/');
  await choose(page, text);
  await page.getByTestId('confirm').click();
  await expect(page.getByTestId('room-room-a')).toBeVisible();
}

async function downloadFrom(page, button) {
  const download = page.waitForEvent('download');
  await button.click();
  return readFileSync(await (await download).path(), 'utf8');
}

async function backUp(page) {
  await page.goto('/backup');
  return downloadFrom(page, page.getByTestId('save-backup'));
}

async function pay(page, amount) {
  await page.getByTestId('room-balance-room-a').click();
  await page.getByTestId('amount').fill(amount);
  await page.getByTestId('save').click();
  await expect(page.getByTestId('save')).toBeHidden();
}

/** Changes the text of a stored file behind the app's back. */
function corrupt(page, name, from, to) {
  const edit = ([name, from, to]) =>
    new Promise((resolve) => {
      indexedDB.open('small-hotel').onsuccess = ({ target: { result: database } }) => {
        const transaction = database.transaction('files', 'readwrite');
        transaction.oncomplete = () => resolve();
        transaction.objectStore('files').openCursor().onsuccess = ({ target: { result: piece } }) => {
          if (piece?.key[0].endsWith(name)) piece.update(piece.value.replace(from, to));
          piece?.continue();
        };
      };
    });
  return page.evaluate(edit, [name, from, to]);
}

test('acceptance 9: a corrupted guest row is listed under Data needing review, and the app opens', async ({ page }) => {
  await start(page);
  await corrupt(page, 'guests.json', '"fullName":"Inês', '"fullName:#Inês');
  await page.reload();

  await pay(page, '4.50');
  await expect(page.getByTestId('room-balance-room-a')).toContainText('50.00');
  await page.getByTestId('review-notice').click();
  const record = page.getByTestId('set-aside').filter({ hasText: 'Inês Conceição' });
  await expect(record).toContainText('The record cannot be read.');

  const exported = await downloadFrom(page, record.getByRole('button', { name: 'Export' }));
  expect(JSON.parse(exported)).toMatchObject([{ table: 'guests', rawJson: expect.stringContaining('P0000001') }]);
  await record.getByRole('button', { name: 'Delete' }).click();
  await page.getByTestId('confirm').click();
  await expect(record).toBeHidden();
  await page.reload();
  await expect(page.getByTestId('set-aside')).toHaveCount(1);
});

test('acceptance 10: back up, delete the app data, restore, and all records return', async ({ page, baseURL }) => {
  await start(page);
  await pay(page, '10');
  await expect(page.getByTestId('room-balance-room-a')).toContainText('44.50');
  const backup = await backUp(page);
  await expect(page.getByText(/^Last saved/)).toBeVisible();
  const { tables, pictures } = JSON.parse(backup);
  const original = JSON.parse(fixture);
  expect(tables).toMatchObject({ ...original.tables, payments: [...original.tables.payments, { amount: 1000 }] });

  const devtools = await page.context().newCDPSession(page);
  await page.goto('about:blank');
  await devtools.send('Storage.clearDataForOrigin', { origin: baseURL, storageTypes: 'all' });
  await start(page, backup);

  await expect(page.getByTestId('room-balance-room-a')).toContainText('44.50');
  const again = JSON.parse(await backUp(page));
  expect(again.tables).toEqual(tables);
  expect([pictures, again.pictures]).toEqual([original.pictures, original.pictures]);
});

test('a restore from Settings warns of newer payments, and a safety copy brings them back after two restores', async ({
  page,
}) => {
  await start(page);
  await pay(page, '10');
  await page.goto('/settings');
  await choose(page, fixture.slice(0, 2000));
  await expect(page.getByRole('dialog')).toContainText('cut off');
  await page.getByTestId('cancel').click();

  await choose(page, fixture);
  await expect(page.getByRole('dialog')).toContainText('1 payment on this device is newer');
  await page.getByTestId('confirm').click();
  await expect(page).toHaveURL('/');
  await expect(page.getByTestId('room-balance-room-a')).toContainText('54.50');

  await page.goto('/settings');
  await choose(page, fixture.replace('Casa da Ribeira', 'Wrong Hotel'));
  await page.getByTestId('confirm').click();
  await expect(page).toHaveURL('/');

  await page.goto('/backup');
  const copies = page.getByTestId('safety-copy');
  await expect(copies).toHaveText([/Casa da RibeiraReplaced/, /Casa da RibeiraReplaced/]);
  await copies.first().getByRole('button', { name: 'Delete' }).click();
  await page.getByTestId('confirm').click();
  await expect(copies).toHaveCount(1);
  await page.getByTestId('restore-safety-copy').click();
  await page.getByTestId('confirm').click();
  await expect(page).toHaveURL('/');
  await expect(page.getByTestId('room-balance-room-a')).toContainText('44.50');
});

test('the board asks for a backup, makes it in a tap, and asks again once records are a week newer', async ({
  desk,
  page,
}) => {
  await desk.setClock('2027-03-06T09:00:00Z');
  await start(page);
  const backup = await downloadFrom(page, desk.id('backup-notice'));
  await expect(desk.id('backup-notice')).toBeHidden();
  await desk.setClock('2027-03-13T10:00:00Z');
  await desk.board();
  await expect(desk.id('backup-notice')).toBeHidden();
  await pay(page, '10');
  await expect(desk.id('backup-notice')).toContainText('over a week');

  await page.goto('/settings');
  await choose(page, backup.replace('"amount":3000', '"amount":300'));
  await expect(page.getByRole('dialog')).toContainText('changed or damaged after it was saved');
  await desk.id('cancel').click();

  await desk.id('open-backup').click();
  await desk.id('share-backup').click();
  await expect(page.getByRole('dialog')).toContainText(/ID pictures.*not encrypted/);
  expect(JSON.parse(await downloadFrom(page, desk.id('confirm'))).tables.payments).toHaveLength(5);
});

test('a folio that lost a line is marked incomplete', async ({ page }) => {
  await start(page);
  await corrupt(page, 'payments.json', '"amount":3000', '"amount":"3000');
  await page.goto('/stays/stay-a');
  await expect(page.getByTestId('folio-incomplete')).toBeVisible();
});

test('the error screen saves a backup of books that will not open', async ({ page }) => {
  await start(page);
  for (const name of ['property.json', 'property-spare.json']) await corrupt(page, name, '"EUR"', '#');
  await page.reload();
  await expect(page.getByTestId('error-screen')).toContainText('currency are damaged');
  const { tables } = JSON.parse(await downloadFrom(page, page.getByTestId('save-backup')));
  expect(tables.payments).toMatchObject(JSON.parse(fixture).tables.payments);
});

test('a second tab waits for the first to close, and then has its payments', async ({ page, context }) => {
  await start(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByTestId('error-screen')).toContainText('open in another tab');

  await pay(page, '10');
  await page.close();
  await second.getByTestId('retry').click();
  await expect(second.getByTestId('room-balance-room-a')).toContainText('44.50');
});
