import { AppState, Platform } from 'react-native';

/** Defines the suite only under the preset of `platformName`. */
export function describePlatform(platformName, defineSuite) {
  if (Platform.OS === platformName) describe(`on ${platformName}`, defineSuite);
}

export function flushPromises() {
  return new Promise((resolve) => jest.requireActual('node:timers').setImmediate(resolve));
}

/** Resets the app to `active`, and returns a function that changes its state. */
export function mockAppState() {
  const listeners = new Set();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return async function setAppState(appState) {
    AppState.currentState = appState;
    listeners.forEach((listener) => listener(appState));
    await flushPromises();
  };
}
