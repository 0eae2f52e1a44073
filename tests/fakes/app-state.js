const { AppState } = require('react-native');

/** Gives the function that sends the app to the background, or brings it back. */
function fakeAppState() {
  const listeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state) => Promise.all([...listeners].map((listener) => listener(state)));
}

module.exports = { fakeAppState };
