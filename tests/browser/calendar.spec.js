const { expect, test } = require('./support/fixtures');

test('a free day opens a prefilled reservation, and a stay opens its page', async ({ desk }) => {
  await desk.open();
  await desk.tab('calendar');
  await desk.button('Go to a date').click();
  await desk.button('Next month').click();
  await desk.button('Tuesday, 20 July 2027').click();
  await desk.button('Reserve Room 102 on 21 Jul 2027').click();
  await expect(desk.field('Start: date')).toHaveValue('2027-07-21');
  await desk.field('Guest name').fill('Ana Silva');
  await desk.save();
  await desk.button('Back').click();
  await desk.button('Ana Silva · Reserved · Room 102 · 21 Jul 2027').click();
  await expect(desk.id('check-in')).toBeVisible();
});

test('each of a day’s stays can be opened', async ({ desk }) => {
  await desk.open();
  await desk.book({ room: '101', guest: 'Ben Thomas', rate: 'Hourly', walkIn: true });
  await desk.pay();
  await desk.setClock('2027-06-10T15:50:00Z');
  await desk.id('check-out').click();
  await expect(desk.id('check-out')).toHaveCount(0);
  await desk.board();
  await desk.book({ room: '101', guest: 'Ana Silva', walkIn: true });
  await desk.board();
  await desk.tab('calendar');
  await desk.button('2 stays · Room 101 · 10 Jun 2027').click();
  await desk.button(/Ben Thomas/).click();
  await expect(desk.balance).toContainText('Settled');
});

test('a room that is out of order is not drawn free, and a one-night bar has initials', async ({ desk }) => {
  await desk.open();
  await desk.book({ room: '101', guest: 'Bartholomew Featherstone' });
  await desk.board();
  await desk.tile('102').click();
  await desk.choose('Out of order');
  await desk.button('Back').click();
  await desk.tab('calendar');
  await expect(desk.button('Reserve Room 102 on 10 Jun 2027 · Out of order')).toBeVisible();
  await expect(desk.button(/^Bartholomew Featherstone/)).toHaveText('BF');
});
