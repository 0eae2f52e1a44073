const { renderRouter } = require('expo-router/testing-library');
const library = require('@testing-library/react-native');

// The router's test library swaps Reanimated for a mock that lacks hooks in use here.
jest.dontMock('react-native-reanimated');

jest.mock('expo-file-system', () => require('../../fakes/expo-file-system'));
jest.mock('expo-sharing', () => require('../../fakes/expo-sharing'));

const { queryClient } = require('@/lib/hooks/use-store');
const { useOverlays } = require('@/components/ui/overlays');

const { act, cleanupAsync, fireEvent, waitFor } = library;
// The library replaces its `screen` with every render.
const screen = new Proxy({}, { get: (_target, name) => library.screen[name] });

const PATIENCE = { timeout: 30_000 };

/** Starts the whole app on whatever the fake file system holds, as a launch does. */
async function launch(initialUrl = '/') {
  await cleanupAsync();
  queryClient.clear();
  useOverlays.setState(useOverlays.getInitialState(), true);
  renderRouter('app', { initialUrl });
  await waitFor(() => expect(screen.queryAllByRole('heading')).not.toHaveLength(0), PATIENCE);
}

const find = (testID) => screen.findByTestId(testID, {}, PATIENCE);

/** Presses a testID, or an element, and lets what follows settle. */
async function press(target) {
  const element = typeof target === 'string' ? await find(target) : target;
  await act(async () => fireEvent.press(element));
}

const button = (name) => screen.findByRole('button', { name }, PATIENCE);

async function type(label, text) {
  const input = await screen.findByLabelText(label, {}, PATIENCE);
  await act(async () => fireEvent.changeText(input, text));
}

/** By a count, since each failed try would otherwise print the whole tree of components. */
const goes = (testID) => waitFor(() => expect(screen.queryAllByTestId(testID).length).toBe(0), PATIENCE);

async function save() {
  await press('save');
  await goes('save');
}

/** Waits until the element with a testID has the text. */
const shows = (testID, text) => waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text), PATIENCE);

module.exports = { button, find, goes, launch, press, save, screen, shows, type };
