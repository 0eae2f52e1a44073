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
  for (const [table, rows] of Object.entries(original.tables)) {
    expect(tables[table]).toMatchObject([
      ...rows.map(({ id }) => ({ id })),
      ...(table === 'payments' ? [{ amount: 1000 }] : []),
    ]);
  }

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

test('a damaged payment marks its folio, is shown in words, and is entered again', async ({ desk, page }) => {
  await desk.setClock('2027-03-06T09:00:00Z');
  await start(page);
  await corrupt(page, 'payments.json', /"stayId":"stay-a"(?=.*"amount":3000)/, '"stayId":"stay-b"');
  await page.goto('/stays/stay-a');
  await expect(desk.id('folio-incomplete')).toBeVisible();
  await expect(desk.balance).toContainText('84.50');

  await page.goto('/review');
  const card = desk.id('set-aside').filter({ hasText: /Inês Conceição · Room .* · €30\.00/ });
  await card.getByTestId('enter-again').click();
  await expect(desk.id('amount')).toHaveValue(/^30/);
  await desk.save();
  await expect(card).toContainText('in the books again');
  await card.getByRole('button', { name: 'Delete' }).click();
  await desk.id('confirm').click();
  await expect(card).toBeHidden();
  await page.goto('/stays/stay-a');
  await expect(desk.balance).toContainText('54.50');
  await expect(desk.id('folio-incomplete')).toBeHidden();
});

test('a booking, its room and an expense are entered again, with what could be read of them', async ({
  desk,
  page,
}) => {
  await desk.setClock('2027-03-06T09:00:00Z');
  await start(page);
  await corrupt(page, '/stays.json', /"plannedEnd":"2027/, '"plannedEnd":"2o27');
  await corrupt(page, '/rooms.json', /"archived":false/, '"archived":fals');
  await corrupt(page, '/expenses.json', /"updatedAt"/, '"updatedAd"');
  await page.goto('/review');
  const enter = (kind) => desk.id('set-aside').filter({ hasText: kind }).first().getByTestId('enter-again').click();
  for (const kind of [/^.?Rooms/u, /^.?Expenses/u]) {
    await enter(kind);
    await desk.save();
  }
  await enter(/^.?Stays/u);
  await desk.id('save').click();
  await expect(desk.error).toBeVisible();
  await desk.field('End: date').fill('2027-03-06');
  await desk.field('End: time').fill('11:00');
  await expect(desk.sentence).toContainText('54.50');
  await desk.save();
  await expect(desk.text('in the books again')).toHaveCount(3);
  await desk.board();
  await expect(desk.id('room-room-a')).toContainText(/Occupied.*Inês Conceição.*54\.50/);
});

test('a guest who is entered again returns to their stay', async ({ desk, page }) => {
  await start(page);
  await corrupt(page, 'guests.json', '"id":"guest-a"', '"id":"guest-#"');
  await page.goto('/review');
  await desk.id('enter-again').first().click();
  await desk.save();
  await desk.board();
  await expect(desk.id('room-room-a')).toContainText('Inês Conceição');
});

test('history is read when a screen asks for it, and takes a late charge', async ({ desk, page }) => {
  const { version, tables } = JSON.parse(fixture);
  const copies = (table, id, change) =>
    Array.from({ length: 1200 }, (_, n) => ({ ...tables[table].find((row) => row.id === id), ...change(n) }));
  const past = {
    guests: copies('guests', 'guest-b', (n) => ({ id: `past-guest-${n}`, fullName: `Past Guest ${n}` })),
    stays: copies('stays', 'stay-b', (n) => ({ id: `past-${n}`, guestId: `past-guest-${n}` })),
    charges: copies('charges', 'charge-b', (n) => ({ id: `charge-${n}`, stayId: `past-${n}` })),
    payments: copies('payments', tables.payments[0].id, (n) => ({
      id: `paid-${n}`,
      stayId: `past-${n}`,
      amount: 4000,
    })),
  };
  for (const [table, rows] of Object.entries(past)) tables[table].push(...rows);
  await desk.setClock('2027-06-01T09:00:00Z');
  await start(page, JSON.stringify({ version, tables }));

  await page.goto('/stays/new');
  await desk.field('Guest name').pressSequentially('Past Guest 777');
  await expect(desk.id('guest-match')).toHaveText([/Past Guest 777/]);
  await expect(desk.field('Guest name')).toHaveValue('Past Guest 777');

  await page.goto('/stays/past-7');
  await expect(desk.balance).toContainText('Settled');
  await desk.button(/Add charge/).click();
  await desk.field('Price (€)').fill('12');
  await desk.save();
  await page.goto('/payments');
  await expect(desk.text('Past Guest 7').first()).toBeVisible();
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
