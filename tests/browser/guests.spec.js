const { test, expect } = require('./support/fixtures');

const NOW = '2027-06-10T15:00:00Z';

/** Two rooms, and these guests. */
async function openWith(desk, guests, tables) {
  await desk.setClock(NOW);
  await desk.grantPlan('business');
  await desk.restore({
    version: 2,
    tables: {
      property: [{ id: 'inn', name: 'Inn', currency: 'USD', currencyDigits: 2, timeZone: 'UTC' }],
      rooms: ['101', '102'].map((name) => ({ id: name, name, capacity: 2, rateNight: 5000 })),
      guests,
      ...tables,
    },
  });
}

const entry = (id, stayId, kind, amount) => ({ id, stayId, kind, amount, at: '2027-03-03T12:00:00Z' });

test('a known name or phone is asked about, in every form, and two records of one guest can be merged', async ({
  desk,
  page,
}) => {
  const others = ['Ann Lee', 'Bo Lee', 'Cy Lee', 'Di Lee', 'Ed Lee'].map((fullName) => ({ id: fullName, fullName }));
  await openWith(desk, [{ id: 'lee', fullName: 'Lee', phone: '+84 91 555 0000' }, ...others], {
    bikes: [{ id: 'bike', plate: '59-X1', dailyRate: 700, status: 'available' }],
    folios: [{ id: 'old', guestId: 'lee' }],
    adjustments: [entry('debt', 'old', 'opening_debt', 7500), entry('lost', 'old', 'write_off', 5000)],
  });
  await desk.fillBooking({ guest: 'lee' });
  await expect(desk.id('guest-match').first()).toContainText('+84 91 555 0000');
  await expect(desk.text('2 more guests match.')).toBeVisible();
  await desk.id('guest-match').first().click();
  await expect(desk.id('guest-written-off')).toHaveText('Lee left $50.00 unpaid, which was written off.');
  await desk.button('Change').click();

  await desk.field('Guest name').fill('0900 111 222');
  await desk.id('save').click();
  await expect(desk.error).toContainText('That is a phone number');
  await desk.field('Guest name').fill('0915550000');
  await desk.id('save').click();
  await expect(desk.id('same-guest')).toContainText('$25.00 Due');
  await expect(desk.id('new-guest')).toHaveCount(0);
  await desk.id('confirm').click();
  await expect(desk.toast).toContainText('Reserved for Lee');

  await page.goto('/bikes/rent?bikeId=bike');
  await desk.field('Guest name').fill('LEE');
  await desk.id('save').click();
  await desk.button('Go back').click();
  await expect(desk.error).toContainText('already known');

  await desk.board();
  await desk.fillBooking({ guest: 'Lee', walkIn: true });
  await desk.id('save').click();
  await desk.id('new-guest').click();
  await expect(desk.balance).toHaveText('$50.00 Due');

  await page.goto('/guests/new');
  await desk.field('Guest name').fill('Mr Lee');
  await desk.field('Phone').fill('091 555 0000');
  await desk.id('save').click();
  await desk.id('confirm').click();
  await expect(desk.id('guest-balance')).toHaveText('$25.00 Due');
  await desk.button('Edit guest').click();
  await desk.id('merge-guest').click();
  await desk.id('guest-match').filter({ hasText: '$50.00' }).click();
  await desk.id('confirm').click();
  await expect(desk.id('guest-balance')).toHaveText('$75.00 Due');
});

test('check-in asks a returning guest for what the declaration needs, and a stay names its other guests', async ({
  desk,
  page,
}) => {
  await openWith(
    desk,
    [
      { id: 'ana', fullName: 'Ana Silva' },
      { id: 'ben', fullName: 'Ben Okafor' },
    ],
    {
      declarationSettings: [{ requiredFields: ['idNumber'] }],
    },
  );
  await desk.fillBooking({ guest: 'Ana', walkIn: true });
  await desk.id('guest-match').click();
  await desk.id('save').click();
  await expect(desk.error).toHaveText('Fill this in.');
  await expect(desk.id('scan-document')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Check in now' }).click();
  await desk.save();
  await desk.id('check-in').click();
  await desk.id('save').click();
  await expect(desk.error).toHaveText('Fill this in.');
  await desk.field('ID number').fill('P111');
  await desk.save();
  await expect(desk.balance).toHaveText('$50.00 Due');

  await desk.menu('Edit details');
  await desk.id('change-party').click();
  await desk.field('Guest name').fill('Rui Silva');
  await desk.field('ID number').fill('P222');
  await desk.save();
  await expect(desk.id('stay-facts')).toHaveText('2 adults · with Rui Silva');
  await desk.menu('Edit details');
  await desk.id('change-guest').click();
  await desk.field('Guest name').fill('Ben');
  await desk.id('guest-match').click();
  await desk.field('ID number').fill('P333');
  await desk.save();
  await expect(desk.toast).toContainText('The stay is now under Ben Okafor');

  await page.goto('/guests');
  await expect(desk.button(/Ana Silva.*P111$/)).toBeVisible();
  await expect(desk.button(/Ben Okafor.*\$50\.00 Due.*P333/)).toBeVisible();
});

test('the declaration lists every guest who lacks a field', async ({ desk, page }) => {
  const guests = Array.from({ length: 8 }, (_, index) => ({ id: `guest-${index}`, fullName: `Guest ${index}` }));
  const times = {
    plannedStart: '2027-06-02T14:00:00Z',
    plannedEnd: '2027-06-03T11:00:00Z',
    firstNight: '2027-06-02',
    units: 1,
  };
  const past = { ...times, actualIn: times.plannedStart, actualOut: times.plannedEnd, status: 'checked_out' };
  await openWith(desk, guests, {
    declarationSettings: [{ requiredFields: ['idNumber'] }],
    stays: guests.map(({ id }) => ({
      id: `stay-${id}`,
      guestId: id,
      roomId: '101',
      rateType: 'night',
      rate: 0,
      ...past,
    })),
  });
  await page.goto('/declaration');
  await expect(desk.button(/Missing: ID number/)).toHaveCount(8);
});
