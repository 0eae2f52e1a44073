const { View } = require('react-native');
const { fireEvent, render } = require('@testing-library/react-native');
const { Button } = require('@/components/ui/Button');

let start = 0;
const touch = (ms, points = 0) => ({ nativeEvent: { pageX: 100 + points, pageY: 100, timestamp: start + ms } });

test.each([
  ['under a new label', { label: 'Check out' }, () => touch(599, 5), 1],
  ['under a new testID', { testID: 'other' }, () => touch(400), 1],
  ['on another button of the same name', { key: 'other' }, () => touch(400), 1],
  ['on the same button', {}, () => touch(50), 2],
  ['after 600 ms', { label: 'Check out' }, () => touch(600), 2],
  ['elsewhere', { label: 'Check out' }, () => touch(50, 12), 2],
  ['by a screen reader', { label: 'Check out' }, () => ({ nativeEvent: {} }), 2],
])('a second press %s', (_name, { key = 'first', ...change }, second, presses) => {
  start += 10_000;
  const onPress = jest.fn();
  const view = render(<Button key="first" label="Check in" onPress={onPress} />, { wrapper: View });
  const press = (event) => fireEvent.press(view.getByRole('button'), event);
  press(touch(0));
  view.rerender(<Button key={key} label="Check in" onPress={onPress} {...change} />);
  press(second());
  expect(onPress).toHaveBeenCalledTimes(presses);
});
