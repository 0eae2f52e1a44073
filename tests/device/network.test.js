import NetInfo from '@react-native-community/netinfo';
import { wifiAddress } from '@/lib/device/network';

test('netinfo is told never to poll before anything uses it', () => {
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(NetInfo.addEventListener).not.toHaveBeenCalled();
});

test.each([
  [
    { ipAddress: '192.168.1.20', subnet: '255.255.255.0' },
    { address: '192.168.1.20', subnet: '255.255.255.0' },
  ],
  [{ ipAddress: '0.0.0.0', subnet: '0.0.0.0' }, undefined],
  [{}, undefined],
])('Wi-Fi details %j give %j', async (details, expected) => {
  NetInfo.fetch.mockResolvedValueOnce({ type: 'wifi', details });
  expect(await wifiAddress()).toEqual(expected);
});
