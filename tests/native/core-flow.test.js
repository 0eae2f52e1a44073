const { BackHandler } = require('react-native');
const { act } = require('@testing-library/react-native');
const { device } = require('../fakes/expo-file-system');
const { button, find, launch, press, save, screen, shows, type } = require('./support/app');

async function openWithGuestIn() {
  device.reset();
  await launch();
  await type('Property name', 'Lotus Guesthouse');
  await save();
  await press(await button('Add room'));
  await type('Room name or number', '101');
  await type(/^Nightly rate/, '50');
  await save();
  await press('new-reservation');
  await type('Guest name', 'Ana Silva');
  await press(await button('Longer'));
  await type(/^Deposit/, '20');
  await save();
  await shows('folio-balance', '$20.00 Deposit held');
  await press('check-in');
  await shows('folio-balance', '$80.00 Due');
}

test('a stay is booked, checked in, paid and checked out, and the files keep it across launches', async () => {
  await openWithGuestIn();
  await press('add-charge');
  await type(/^Price/, '10');
  await save();
  await shows('folio-balance', '$90.00 Due');

  await launch();
  await press(await button(/Ana Silva: \$90\.00 Due/));
  await type(/^Amount/, '30');
  await save();

  await launch();
  await press(await button(/Occupied/));
  await press('current-check-out');
  await shows('confirm', 'Take $60.00 and check out');
  await press('confirm');
  await shows('toast', /Ana Silva checked out/);

  await launch('/payments');
  await shows('day-received', '$110.00');
  await shows('total-outstanding', '$0.00');
});

test("Android's back button closes a sheet, and asks first when something was typed", async () => {
  const handlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, handler) => {
    handlers.push(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  });
  const pressBack = () => act(async () => handlers.at(-1)());
  await openWithGuestIn();

  await press('take-payment');
  await pressBack();
  expect(screen.queryByTestId('amount')).toBeNull();

  await press('take-payment');
  await type(/^Amount/, '5');
  await pressBack();
  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  await pressBack();
  expect(await find('amount')).toHaveDisplayValue('5');
});
