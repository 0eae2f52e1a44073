require('react-native-reanimated').setUpTests();

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () => require('../fakes/expo-crypto-aes'));
jest.mock('expo-notifications', () => require('../fakes/expo-notifications'));
jest.mock('expo-secure-store/build/ExpoSecureStore', () => require('../fakes/expo-secure-store'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

require('react-native').NativeModules.TcpSockets = require('../fakes/tcp-sockets').TcpSockets;

// jest-expo's own mock leaves the array at zero, which would give every record the same id.
jest.mock('expo-crypto', () => {
  const { randomFillSync, randomUUID } = require('node:crypto');
  return { ...jest.requireActual('expo-crypto'), getRandomValues: (array) => randomFillSync(array), randomUUID };
});

for (const [name, fake] of [
  ['DatePicker', 'datePicker'],
  ['MaterialDatePicker', 'datePicker'],
  ['TimePicker', 'timePicker'],
  ['MaterialTimePicker', 'timePicker'],
]) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${name}`, () => ({
    __esModule: true,
    default: require('../fakes/android-pickers')[fake],
  }));
}
