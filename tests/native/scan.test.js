const { Linking } = require('react-native');
const { act } = require('@testing-library/react-native');
const { button, find, launch, press, save, screen, type } = require('./support/app');
const { setLocalPurchase } = require('@/lib/device/billing');
const { textReader } = require('@/lib/device/text-reader');
const { fakeAppState } = require('../fakes/app-state');
const { camera } = require('../fakes/expo-camera');
const { device } = require('../fakes/expo-file-system');
const { sizeOf } = require('../fakes/expo-image-manipulator');

jest.mock('expo-camera', () => require('../fakes/expo-camera'));
jest.mock('expo-image-manipulator', () => require('../fakes/expo-image-manipulator'));

const pictures = () => device.files('/document').filter((path) => path.includes('/pictures/'));

async function scanFromGuestForm() {
  device.reset();
  await setLocalPurchase('business', '2999-01-01T00:00:00.000Z');
  await launch();
  await type('Property name', 'Lotus Guesthouse');
  await save();
  await launch('/guests/new');
  await type('Guest name', 'Ana');
  await press('scan-document');
}

test('what is read fills only the blank fields, and the picture is kept only once the guest is saved', async () => {
  camera.granted = true;
  jest.spyOn(textReader, 'read').mockResolvedValue({ fullName: 'ANA MARIA SILVA', idNumber: 'P1234567' });
  await scanFromGuestForm();
  await press(await button('Take picture'));
  await press(await button('Retake'));
  await press(await button('Take picture'));
  await press(await button('Use picture'));
  await find('document-picture');
  expect(screen.getByLabelText('Guest name')).toHaveDisplayValue('Ana');
  expect(screen.getByLabelText('ID number')).toHaveDisplayValue('P1234567');
  expect([pictures(), device.files('/cache')]).toEqual([[], []]);

  await save();
  expect(pictures().map((path) => sizeOf(device.text(path)))).toEqual(['1280x960']);
});

test('a denied camera links to the settings, and starts once it is allowed there', async () => {
  camera.granted = false;
  const switchTo = fakeAppState();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await scanFromGuestForm();
  await press(await button('Open settings'));
  expect(openSettings).toHaveBeenCalledTimes(1);
  camera.granted = true;
  await act(() => switchTo('active'));
  expect(await button('Take picture')).toBeEnabled();
});
