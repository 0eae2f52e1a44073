const { randomUUID } = require('node:crypto');
const { device } = require('../fakes/expo-file-system');
const { launch, screen } = require('./support/app');
const { NOW, crowdedHotel } = require('../support/crowded-hotel');
const { ROUTES } = require('../support/routes');
const { open } = require('../storage/on-device');
const { restoreInto } = require('../support/backups');
const { useEntitlement } = require('@/lib/stores/entitlement-store');
const { settingsLoaded } = require('@/lib/stores/persisted');

beforeAll(async () => {
  device.reset();
  const actor = { now: NOW, newId: randomUUID, deviceId: 'desk', tier: 'business' };
  await restoreInto({ store: await open(), actor }, JSON.stringify(crowdedHotel));
  await settingsLoaded();
  useEntitlement.setState({ entitlement: { tier: 'business', removeAds: false, lastCheckedAt: NOW } });
});

test.each(ROUTES)('%s renders, with no error', async (route) => {
  const errors = jest.spyOn(console, 'error');
  await launch(route);
  expect(screen.queryByTestId('retry')).toBeNull();
  expect(screen.queryByText('Not on your plan')).toBeNull();
  expect(screen.queryAllByText('Not found')).toHaveLength(route === '/nowhere' ? 1 : 0);
  expect(errors).not.toHaveBeenCalled();
  errors.mockRestore();
});
