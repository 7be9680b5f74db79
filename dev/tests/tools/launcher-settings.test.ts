import { parseLauncherSettings } from '../../launcher/settings';

describe('parseLauncherSettings', () => {
  test('defaults to ports 8081 and 3000 with no LAN access', () => {
    expect(parseLauncherSettings({})).toEqual({
      previewPort: 8081,
      apiPort: 3000,
      lanHost: undefined,
    });
  });

  test('reads both ports and the LAN address', () => {
    const settings = parseLauncherSettings({
      PREVIEW_PORT: '9000',
      API_PORT: '0',
      LAN_HOST: '192.0.2.7',
    });

    expect(settings).toEqual({ previewPort: 9000, apiPort: 0, lanHost: '192.0.2.7' });
  });

  test.each(['80a', '-1', '65536'])('rejects API_PORT=%s', (value) => {
    expect(() => parseLauncherSettings({ API_PORT: value })).toThrow(
      `API_PORT must be an integer in [0, 65535], received "${value}"`,
    );
  });

  test('rejects a LAN_HOST that is a URL', () => {
    expect(() => parseLauncherSettings({ LAN_HOST: 'http://192.0.2.7' })).toThrow(
      'LAN_HOST must be',
    );
  });
});
