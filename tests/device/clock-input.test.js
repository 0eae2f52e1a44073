const { act, fireEvent, render } = require('@testing-library/react-native');
const { Platform } = require('react-native');
const { ClockInput } = require('@/components/forms/ClockInput');
const { StoreContext } = require('@/lib/hooks/use-store');
const { dialogs } = require('../fakes/android-pickers');
const { openHotel } = require('../support/hotel');

async function pick({ mode, value }, answer) {
  const { store } = await openHotel({ timeZone: 'Pacific/Auckland' });
  const onChange = jest.fn();
  const screen = render(
    <StoreContext value={store}>
      <ClockInput mode={mode} label="End" value={value} onChange={onChange} />
    </StoreContext>,
  );
  dialogs.answer = answer;
  await act(async () => {
    if (Platform.OS === 'android') return fireEvent.press(screen.getByRole('button'));
    const picker = screen.getByLabelText('End');
    expect(picker.props.timeZoneName).toBe('UTC');
    if (!answer) return fireEvent(picker, 'pickerDismiss');
    const timestamp = Date.parse(mode === 'date' ? `${answer}T12:00Z` : `2027-06-10T${answer}Z`);
    fireEvent(picker, 'change', { nativeEvent: { timestamp, utcOffset: 0 } });
  });
  return onChange.mock.calls.flat();
}

test("a picked day or time comes back as it was shown, whatever the property's zone", async () => {
  expect(await pick({ mode: 'date', value: '2027-06-10' }, '2027-12-31')).toEqual(['2027-12-31']);
  expect(await pick({ mode: 'time', value: '14:00' }, '23:45')).toEqual(['23:45']);
});

test('a dismissed picker changes nothing', async () => {
  expect(await pick({ mode: 'date', value: '2027-06-10' }, undefined)).toEqual([]);
});
