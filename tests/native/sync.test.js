const NetInfo = require('@react-native-community/netinfo');
const { act, cleanupAsync, waitFor } = require('@testing-library/react-native');
const { fakeAppState } = require('../fakes/app-state');
const { device } = require('../fakes/expo-file-system');
const { keychain } = require('../fakes/expo-secure-store');
const { PHONE_ADDRESS, wifi } = require('../fakes/tcp-sockets');
const { button, find, goes, launch, press, save, screen, shows, type } = require('./support/app');
const { createDesks } = require('../sync/desks');
const { useDevice } = require('@/lib/stores/device-store');
const { useEntitlement } = require('@/lib/stores/entitlement-store');
const { settingsLoaded } = require('@/lib/stores/persisted');
const { useAnswering, usePeers } = require('@/lib/stores/sync-store');
const { call } = require('@/lib/sync/call');

const PATIENCE = { timeout: 30_000 };

let desks, other, roomId, switchApp;

beforeEach(async () => {
  device.reset();
  keychain.clear();
  await settingsLoaded();
  usePeers.setState(usePeers.getInitialState());
  useEntitlement.setState({ entitlement: { tier: 'business', removeAds: false } });
  NetInfo.fetch.mockResolvedValue({ type: 'wifi', details: { ipAddress: PHONE_ADDRESS, subnet: '255.255.255.248' } });
  NetInfo.addEventListener.mockImplementation((listener) => (listener({ isConnected: true }), () => undefined));
  switchApp = fakeAppState();
  desks = createDesks(wifi);
  other = await desks.hotel('tablet');
  roomId = await other.addRoom({ name: '3' });
});

afterEach(async () => {
  await cleanupAsync();
  desks.close();
});

async function join() {
  await launch('/');
  await press(await button('Join a property'));
  await press(await button('Search this Wi-Fi'));
  await press(await button(/Phone tablet/));
  await type('Its pair code', desks.showCode(other));
  await save();
  await find(`room-${roomId}`);
}

/** The other desk's clock stands still on another day. */
async function saveDespiteClock() {
  await press('save');
  await shows('question', /and Phone tablet says 10 Jun 2027/);
  await press('confirm');
  await goes('save');
}

const expectListening = (isOn) => waitFor(() => expect(wifi.isListening(PHONE_ADDRESS)).toBe(isOn));

test('acceptance 8: two devices each check a guest into room 3, and after a sync "2 stays" lists both', async () => {
  usePeers.setState({ isAutomatic: false });
  await join();
  await other.walkIn({ roomId, guest: { fullName: 'Bao Tran' } });
  await press('new-reservation');
  await type('Guest name', 'Ana Silva');
  await press(screen.getByRole('checkbox', { name: /Check in now/ }));
  await saveDespiteClock();

  await launch('/sync');
  await press('sync-now');
  await shows('peer', /Last synced.*3 received, 3 sent/);
  expect(other.books.all('stays').map(({ id }) => other.stay(id).status)).toEqual(['checked_in', 'checked_in']);

  await launch('/');
  await shows(`room-conflict-${roomId}`, /2 stays/);
  await press(`room-conflict-${roomId}`);
  expect(await button(/Ana Silva/)).toHaveTextContent(/\$50\.00 Due.*Room 3/);
  await press(await button(/Bao Tran/));
  await shows('folio-balance', '$100.00 Due');
});

test('the phone keeps in step by itself, catches up on coming to the front, and stops when a manager says so', async () => {
  await join();
  await act(() => switchApp('background'));
  const added = await other.addRoom({ name: '4' });
  await act(() => switchApp('active'));
  await find(`room-${added}`);

  await press('new-reservation');
  await type('Guest name', 'Ana Silva');
  await saveDespiteClock();
  await waitFor(() => expect(other.books.all('guests')).toMatchObject([{ fullName: 'Ana Silva' }]), PATIENCE);

  await launch('/sync');
  await press(screen.getByRole('checkbox', { name: /Sync automatically/, checked: true }));
  const automaticCall = { deviceId: useDevice.getState().deviceId, address: PHONE_ADDRESS, isAutomatic: true };
  await expectListening(true);
  await expect(call(other.station, automaticCall)).rejects.toMatchObject({ key: 'sync.failed.declined' });
});

test('the board says once that the clocks disagree, and says when the other desk is out of touch', async () => {
  other.setClock('2031-01-01 09:00');
  await join();
  await press(await button(/The clock on Phone tablet does not match/));
  expect(screen.getByText(/and 1 Jan 2031, 0[89]:\d\d on Phone tablet/)).toBeVisible();
  await press('confirm');
  await expectListening(true);
  await act(() => desks.sync(other, { deviceId: useDevice.getState().deviceId, address: PHONE_ADDRESS }));
  expect([screen.queryByTestId('clocks-differ'), screen.queryByTestId('out-of-touch')]).toEqual([null, null]);

  await desks.readdress(other, undefined);
  await screen.findByText(/Out of touch with Phone tablet since/, {}, { timeout: 200_000, interval: 2000 });
  await desks.readdress(other, '127.0.0.5');
  for (const state of ['background', 'active']) await act(() => switchApp(state));
  await goes('out-of-touch');
  expect(usePeers.getState().peers).toMatchObject([{ address: '127.0.0.5' }]);
});

test('a wrong address or code is told and stays as typed', async () => {
  await launch('/');
  await press(await button('Join a property'));
  desks.showCode(other);
  await type('Its address', '127.0.0');
  await type('Its pair code', 'AAAA');
  await press('save');
  await shows('field-error', /Enter four numbers/);
  await type('Its address', other.address);
  await press('save');
  await shows('field-error', /not the pair code/);
  expect(screen.getByLabelText('Its pair code')).toHaveDisplayValue('AAAA');
});

test('the phone lets a device join by the code on its screen, answers only while in front, and removes it', async () => {
  await join();
  expect(useDevice.getState().hasPaired).toBe(true);
  await launch('/sync');
  await shows('own-address', /127\.0\.0\.1/);
  await expectListening(true);
  const code = useAnswering.getState().pairCode;
  await shows('pair-code', new RegExp(code));
  const third = await desks.fresh('third');
  await act(() => desks.pair(third, { address: PHONE_ADDRESS }, code));
  expect(third.books.get('rooms', roomId).name).toBe('3');
  expect(screen.getByTestId('pair-code')).not.toHaveTextContent(new RegExp(code));

  await act(() => switchApp('background'));
  await expectListening(false);
  await act(() => switchApp('active'));
  await expectListening(true);

  await press(screen.getAllByRole('button', { name: 'Remove' })[1]);
  await press('confirm');
  expect([...keychain.keys()]).toEqual(['peer.tablet']);
  await launch('/');
  expect(useAnswering.getState().pairCode).toBeUndefined();
});
