import { HybridAutoPlay, InformationTemplate } from '@iternio/react-native-auto-play';
import { AppState, NativeModules } from 'react-native';
import { carMessages } from '@/i18n/messages/car.messages';
import { mockLocationSources, mockPermissions } from './support/location-mock';
import { flushPromises } from './support/platform';

jest.mock('@iternio/react-native-auto-play', () => ({
  HybridAutoPlay: { addListener: jest.fn() },
  InformationTemplate: jest.fn(() => ({ setRootTemplate: jest.fn(), updateItems: jest.fn() })),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'it-IT' }] }));
jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('@/api/client', () => ({ createApiClient: () => ({}) }));
jest.mock('@/create-root-component', () => ({ createRootComponent: () => jest.fn() }));
jest.mock('../../modules/audio-focus', () => ({}));
jest.mock('../../modules/background-timer', () => ({
  BackgroundTimer: { getMonotonicTimeMs: () => 0, addListener: () => ({ remove: jest.fn() }) },
}));
jest.mock('../../modules/store-billing', () => ({ StoreBilling: { addListener: jest.fn() } }));

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

test('a launch from the car shows the panel with no screen mounted', async () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://sections.example';
  AppState.currentState = 'background';
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ isConnected: false });
  HybridAutoPlay.addListener.mockImplementation((eventName, listener) => {
    if (eventName === 'didConnect') listener();
  });
  mockLocationSources();
  mockPermissions({});

  jest.requireActual('../../index');
  await flushPromises();

  const [templateConfig] = InformationTemplate.mock.lastCall;
  expect(templateConfig.actions.ios[0].title).toBe(carMessages.it.muteVoice);
});
