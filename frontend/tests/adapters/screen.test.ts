import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { Appearance } from 'react-native';
import { createDeviceScreen } from '@/services/device/screen.service';
import { describePlatform, flushPromises, mockAppState } from './support/platform';

jest.mock('expo-brightness');
jest.mock('expo-keep-awake');
jest.mock('expo-splash-screen');
jest.mock('expo-system-ui');

const USER_BRIGHTNESS = 0.4;
let activeTags, brightness, screen, setAppState;

beforeEach(() => {
  jest.clearAllMocks();
  setAppState = mockAppState();
  brightness = USER_BRIGHTNESS;
  activeTags = new Set();
  Brightness.getBrightnessAsync.mockImplementation(async () => brightness);
  Brightness.setBrightnessAsync.mockImplementation(async (value) => (brightness = value));
  activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
  SplashScreen.preventAutoHideAsync.mockResolvedValue(true);
  SystemUI.setBackgroundColorAsync.mockResolvedValue();
  screen = createDeviceScreen();
});

describe('brightness', () => {
  let releaseBrightness;

  beforeEach(async () => {
    releaseBrightness = screen.acquireMaxBrightness();
    await flushPromises();
  });

  test('is at its maximum while held', () => {
    expect(brightness).toBe(1);
  });

  test('is not raised again after release', async () => {
    releaseBrightness();
    await setAppState('background');
    Brightness.setBrightnessAsync.mockClear();
    await setAppState('active');
    expect(Brightness.setBrightnessAsync).not.toHaveBeenCalled();
  });

  describePlatform('ios', () => {
    test('returns to the saved value on release', async () => {
      releaseBrightness();
      await flushPromises();
      expect(brightness).toBe(USER_BRIGHTNESS);
    });

    test('returns to the saved value when the app becomes inactive', async () => {
      await setAppState('inactive');
      expect(brightness).toBe(USER_BRIGHTNESS);
    });

    test('is raised again when the app becomes active', async () => {
      await setAppState('inactive');
      await setAppState('active');
      expect(brightness).toBe(1);
    });

    test('returns to a value that the user set while the app was inactive', async () => {
      await setAppState('inactive');
      brightness = 0.7;
      await setAppState('active');
      releaseBrightness();
      await flushPromises();
      expect(brightness).toBe(0.7);
    });

    test('a rapid release and acquire does not save the maximum', async () => {
      releaseBrightness();
      const releaseSecondOverride = screen.acquireMaxBrightness();
      releaseSecondOverride();
      await flushPromises();
      expect(brightness).toBe(USER_BRIGHTNESS);
    });
  });

  describePlatform('android', () => {
    test('returns to the system setting on release', async () => {
      releaseBrightness();
      await flushPromises();
      expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
    });
  });
});

describe('wake lock', () => {
  test('releasing one tag keeps the other', async () => {
    const releaseDrive = screen.acquireWakeLock('drive');
    screen.acquireWakeLock('hud');
    releaseDrive();
    await flushPromises();
    expect([...activeTags]).toEqual(['hud']);
  });

  test('a release that failed without an Activity is repeated at the next acquire', async () => {
    deactivateKeepAwake.mockRejectedValueOnce(new Error('The current activity is not available'));
    const releaseHud = screen.acquireWakeLock('hud');
    releaseHud();
    screen.acquireWakeLock('drive');
    await flushPromises();
    expect([...activeTags]).toEqual(['drive']);
  });
});

test.each([
  ['night', 'dark'],
  ['day', 'light'],
])('%s mode sets the color scheme to %s', (mode, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  screen.applyThemeMode(mode);
  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

test.each([
  ['night', '#081320'],
  ['day', '#F8FAFC'],
])('%s mode sets the root view color to %s', (mode, expectedColor) => {
  screen.applyThemeMode(mode);
  expect(SystemUI.setBackgroundColorAsync).toHaveBeenCalledWith(expectedColor);
});

test('the splash screen stays until hideSplashScreen', () => {
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  screen.hideSplashScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});
