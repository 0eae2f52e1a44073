import { act, renderAsync } from '@testing-library/react-native';
import { Text } from 'react-native';
import { AdBanner } from '@/components/plans/AdBanner';
import { adSlot } from '@/lib/device/ad-slot';

const Banner = () => <Text>Ad</Text>;
const Broken = () => {
  throw new Error('No fill');
};
const after = (ms) => new Promise((resolve) => setTimeout(resolve, ms, { Banner }));

test.each([
  ['a prompt ad is shown', () => after(500), 'BoardAd'],
  ['a slow ad is left out', () => after(5000), 'Board'],
  ['an ad that fails to load is left out', () => Promise.reject(new Error('No fill')), 'Board'],
  ['an ad that fails to draw is left out', async () => ({ Banner: Broken }), 'Board'],
])('%s', async (_, load, shown) => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(adSlot, 'load').mockImplementation(load);
  const screen = await renderAsync(
    <Text>
      Board
      <AdBanner />
    </Text>,
  );
  await act(() => jest.advanceTimersByTimeAsync(6000));
  expect(screen.root).toHaveTextContent(shown);
});
