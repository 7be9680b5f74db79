import { createDeviceLifecycle } from '@/services/device/lifecycle.service';
import { mockAppState } from './support/platform';

const lifecycle = createDeviceLifecycle();

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('isForeground in state %s is %s', async (appState, expectedResult) => {
  const setAppState = mockAppState();
  await setAppState(appState);
  expect(lifecycle.isForeground()).toBe(expectedResult);
});

test.each([
  ['inactive', [[true]]],
  ['background', [[false], [true]]],
])('a return from state %s reports %j', async (appState, expectedCalls) => {
  const setAppState = mockAppState();
  const listener = jest.fn();
  lifecycle.subscribeToForeground(listener);
  await setAppState(appState);
  await setAppState('active');
  expect(listener.mock.calls).toEqual(expectedCalls);
});
