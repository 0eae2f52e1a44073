const { device } = require('../fakes/expo-file-system');
const { launch, screen } = require('./support/app');
const { NOW, crowdedHotel } = require('../support/crowded-hotel');
const { ROUTES } = require('../support/routes');
const { open } = require('../storage/on-device');
const { TABLE_SCHEMAS } = require('@/lib/domain/records/tables');
const { useEntitlement } = require('@/lib/stores/entitlement-store');
const { settingsLoaded } = require('@/lib/stores/persisted');

beforeAll(async () => {
  device.reset();
  const tables = Object.entries(crowdedHotel.tables).map(([table, rows]) => [
    table,
    TABLE_SCHEMAS[table].array().parse(rows),
  ]);
  await (await open()).replace(() => ({ tables: Object.fromEntries(tables), pictures: new Map() }));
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
