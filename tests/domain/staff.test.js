const { randomBytes } = require('node:crypto');
const { adoptRecoveryCode, findApprover, saveStaff, signIn } = require('@/lib/actions/staff');
const { newCode } = require('@/lib/domain/text/codes');
const { isManager } = require('@/lib/domain/staff/roles');
const { managersToRemember, signInProfiles } = require('@/lib/domain/staff/profiles');
const { openHotel } = require('../support/hotel');

let hotel, remembered, code;

const secrets = () => ({ spareCode: newCode(randomBytes), remembered });
const row = (id) => hotel.books.get('staff', id);
const save = (id, fields) =>
  hotel.do(saveStaff, { name: id, role: 'desk', active: true, ...row(id), id, ...fields, ...secrets() });
const enter = (staffId, proof) => hotel.do(signIn, { staffId, proof, ...secrets() });
const refused = async (attempt) => (await hotel.refusal(attempt)).key;

beforeEach(async () => {
  hotel = await openHotel();
  remembered = [];
  hotel.store.subscribe(() => (remembered = managersToRemember(hotel.books, remembered)));
  code = (await save('owner', { role: 'manager', newPin: '2580' })).recoveryCode;
  hotel.staffId = 'owner';
  await save('mai', { newPin: '2580' });
});

test('the first profile must be a manager, on the Business plan', async () => {
  hotel = await openHotel();
  expect(await refused(() => save('mai', { newPin: '1111' }))).toBe('staff.refused.managerFirst');
  hotel.tier = 'pro';
  expect(await refused(() => save('owner', { role: 'manager', newPin: '1111' }))).toBe('common.refused.needs.business');
});

test('a PIN opens its own profile, and only salted hashes are kept', async () => {
  expect((await enter('mai', { pin: '２５ ８０' })).profile.id).toBe('mai');
  expect(await refused(() => enter('mai', { pin: '2581' }))).toBe('staff.refused.wrong.pin');
  const digest = (id) => row(id).pinHash.split('$')[2];
  expect(digest('mai')).not.toBe(digest('owner'));
  const written = JSON.stringify([...hotel.disk.files]);
  for (const secret of ['"2580', code, code.replace(/-/g, '')]) expect(written).not.toContain(secret);
});

test.each(['123', '123456789', '12a4', 'OOOO', '', undefined])('%j is no PIN', async (newPin) => {
  expect(await refused(() => save('ben', { newPin }))).toBe('staff.refused.pinDigits');
});

test('a recovery code sets a new PIN once, however it is typed, and is replaced', async () => {
  const typed = code.toLowerCase().replace(/-/g, ' ').replace(/0/g, 'o').replace(/1/g, 'l');
  const { recoveryCode } = await enter('owner', { code: typed, newPin: '4444' });
  await hotel.do(adoptRecoveryCode, { staffId: 'owner', code: recoveryCode });
  expect(await refused(() => enter('owner', { pin: '2580' }))).toBe('staff.refused.wrong.pin');
  expect(await refused(() => enter('owner', { code, newPin: '5555' }))).toBe('staff.refused.wrong.code');
  expect(await refused(() => enter('mai', { code: recoveryCode, newPin: '5555' }))).toBe('staff.refused.wrong.code');
  await enter('owner', { pin: '4444' });
  await enter('owner', { code: recoveryCode, newPin: '5555' });
});

test('the old code holds until the new one has been written down, which the desk cannot say for a manager', async () => {
  const { recoveryCode } = await save('owner', { newPin: '4444' });
  expect(await refused(() => enter('owner', { code: recoveryCode, newPin: '5555' }))).toBe('staff.refused.wrong.code');
  await enter('owner', { code, newPin: '5555' });
  hotel.staffId = 'mai';
  const adopt = () => hotel.do(adoptRecoveryCode, { staffId: 'owner', code: recoveryCode });
  expect(await refused(adopt)).toBe('common.refused.managerOnly');
});

test('the PIN of any active manager approves, and nobody else’s', async () => {
  await save('ben', { role: 'manager', newPin: '1111' });
  expect([await hotel.do(findApprover, '2580'), await hotel.do(findApprover, '1111')]).toEqual(['owner', 'ben']);
  for (const change of [{ active: false }, { active: true, role: 'desk' }]) {
    await save('ben', change);
    expect(await refused(() => hotel.do(findApprover, '1111'))).toBe('staff.approval.wrong');
  }
});

test('a code survives a rename, comes with a promotion and ends with a demotion', async () => {
  expect((await save('owner', { name: 'Lan' })).recoveryCode).toBeUndefined();
  await enter('owner', { code, newPin: '4444' });
  const { recoveryCode } = await save('mai', { role: 'manager' });
  expect(recoveryCode).toMatch(/^(\w{4}-){3}\w{4}$/);
  await save('mai', { role: 'desk' });
  expect(await refused(() => enter('mai', { code: recoveryCode, newPin: '5555' }))).toBe('staff.refused.wrong.code');
});

test.each([{ active: false }, { role: 'desk' }])('%j is refused for the last manager only', async (change) => {
  expect(await refused(() => save('owner', change))).toBe('staff.refused.lastManager');
  await save('mai', { role: 'manager' });
  await save('owner', change);
  expect(isManager(hotel.books, 'owner')).toBe(false);
});

test('an inactive profile cannot sign in, and only active names must differ', async () => {
  expect(await refused(() => save('twin', { name: ' MAI ', newPin: '1111' }))).toBe('staff.refused.nameTaken');
  await save('mai', { active: false });
  expect(await refused(() => enter('mai', { pin: '2580' }))).toBe('common.refused.notFound');
  await save('twin', { name: 'Mai', newPin: '1111' });
});

test.each(['business', 'free'])('on %s a manager resets a desk PIN, and the desk changes nothing', async (tier) => {
  hotel.tier = tier;
  await save('mai', { newPin: '7777' });
  await enter('mai', { pin: '7777' });
  hotel.staffId = 'mai';
  expect(await refused(() => save('mai', { role: 'manager' }))).toBe('common.refused.managerOnly');
  expect(await refused(() => save('owner', { newPin: '7777' }))).toBe('common.refused.managerOnly');
});

test('a lapsed plan adds and reactivates nobody', async () => {
  hotel.tier = 'free';
  await save('mai', { active: false });
  expect(await refused(() => save('mai', { active: true }))).toBe('common.refused.needs.business');
  expect(await refused(() => save('ben', { newPin: '1111' }))).toBe('common.refused.needs.business');
});

describe.each([
  ['deactivated by a sync', () => hotel.put('staff', { ...row('owner'), active: false })],
  ['demoted by a sync', () => hotel.put('staff', { ...row('owner'), role: 'desk' })],
  ['left with a damaged PIN', () => hotel.put('staff', { ...row('owner'), pinHash: 'p1$' })],
  [
    'missing',
    () => hotel.store.replace(() => ({ tables: { ...hotel.snapshot(), staff: [row('mai')] }, pictures: new Map() })),
  ],
])('with the only manager %s', (_, loseManager) => {
  const claim = () => save('new', { role: 'manager', newPin: '9999' });
  beforeEach(async () => {
    await loseManager();
    Object.assign(hotel, { staffId: undefined, tier: 'free' });
  });

  test('the desk works on and gains nothing', async () => {
    await enter('mai', { pin: '2580' });
    hotel.staffId = 'mai';
    expect(await refused(claim)).toBe('common.refused.managerOnly');
    expect(await refused(() => enter('owner', { pin: '0000' }))).toBe('staff.refused.wrong.pin');
  });

  test.each(['pin', 'code'])('the manager’s %s brings the profile back', async (kind) => {
    expect(signInProfiles(hotel.books, remembered).map(({ id }) => id)).toEqual(['owner', 'mai']);
    await enter('owner', kind === 'pin' ? { pin: '2580' } : { code, newPin: '2580' });
    expect(isManager(hotel.books, 'owner')).toBe(true);
    await enter('owner', { pin: '2580' });
  });

  test('a device that never knew a manager lets one be set up, once', async () => {
    remembered = [];
    expect(await refused(() => save('ben', { newPin: '1111' }))).toBe('staff.refused.managerFirst');
    await claim();
    expect(isManager(hotel.books, 'new')).toBe(true);
    expect(await refused(() => save('next', { role: 'manager', newPin: '1111' }))).toBe('common.refused.managerOnly');
  });
});

test('a manager who was deactivated in the usual way is forgotten', async () => {
  await save('mai', { role: 'manager' });
  await save('mai', { active: false });
  expect(remembered.map(({ id }) => id)).toEqual(['owner']);
});
