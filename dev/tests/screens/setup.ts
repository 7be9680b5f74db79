import { Dimensions } from 'react-native';

// The presets' default font scale is 2.
const DEFAULT_WINDOW = { ...Dimensions.get('window'), fontScale: 1 };

let consoleSpies;

beforeEach(() => {
  jest.useFakeTimers();
  Dimensions.set({ window: DEFAULT_WINDOW });
  consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
});

afterEach(() => {
  const consoleCalls = consoleSpies.flatMap((spy) => spy.mock.calls);
  consoleSpies.forEach((spy) => spy.mockRestore());
  expect(consoleCalls).toEqual([]);
});
