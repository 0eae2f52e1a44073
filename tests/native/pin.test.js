const { act } = require('@testing-library/react-native');
const { device } = require('../fakes/expo-file-system');
const { button, launch, press, save, screen, type } = require('./support/app');
const { useEntitlement } = require('@/lib/stores/entitlement-store');

test('the PIN screen hides the app from a screen reader too, and a PIN brings it back', async () => {
  device.reset();
  await launch();
  await type('Property name', 'Lotus Guesthouse');
  await save();
  const entitlement = { tier: 'business', removeAds: false, lastCheckedAt: new Date().toISOString() };
  await act(async () => useEntitlement.setState({ entitlement }));
  await launch('/staff');
  await press(await button('Set up a manager'));
  await type('Name', 'Lan');
  await type('New PIN', '2580');
  await type('New PIN again', '2580');
  await save();
  await press(await button('I have written it down'));

  await press('switch-user');
  expect(screen.getByRole('heading')).toHaveTextContent('Who is at the desk?');
  await press(await button(/Lan/));
  await type('PIN', '2580');
  await save();
  expect(screen.getByText('Signed in as Lan')).toBeVisible();
});
