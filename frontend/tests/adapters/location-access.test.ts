import * as Location from 'expo-location';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { createDeviceLocation } from '@/services/device/location.service';
import { mockPermissions } from './support/location-mock';
import { describePlatform } from './support/platform';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const location = createDeviceLocation();

beforeEach(() => {
  jest.clearAllMocks();
  mockPermissions({});
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
});

test.each([
  ['undetermined', 'undetermined', 'undetermined'],
  ['denied', 'denied', 'denied'],
  ['granted', 'undetermined', 'whileInUse'],
  ['granted', 'denied', 'whileInUse'],
  ['granted', 'granted', 'always'],
])(
  'foreground %s and background %s read as %s',
  async (foreground, background, expectedPermission) => {
    mockPermissions({ foreground, background });
    expect(await location.getAccess()).toEqual({
      permission: expectedPermission,
      isPrecise: true,
      areServicesEnabled: true,
    });
  },
);

test('approximate location is granted but not precise', async () => {
  mockPermissions({ isPrecise: false });
  expect(await location.getAccess()).toMatchObject({ permission: 'always', isPrecise: false });
});

test('the device-wide location switch is reported', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await location.getAccess()).toMatchObject({ areServicesEnabled: false });
});

test('reading access shows no prompt', async () => {
  await location.getAccess();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

test("openSystemSettings opens the app's settings", async () => {
  await location.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

describePlatform('android', () => {
  test('openSystemSettings opens the location switch while it is off', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    await location.openSystemSettings();
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });

  test.each([
    [33, 'granted', ['android.permission.POST_NOTIFICATIONS']],
    [33, 'denied', []],
    [32, 'granted', []],
  ])(
    'API level %i with background location %s also requests %j',
    async (apiLevel, background, expectedPermissions) => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
      const requestPermission = jest
        .spyOn(PermissionsAndroid, 'request')
        .mockResolvedValue('granted');
      mockPermissions({ background });
      await location.requestBackgroundPermission();
      expect(requestPermission.mock.calls.flat()).toEqual(expectedPermissions);
    },
  );
});
