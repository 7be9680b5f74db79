import { findChromium } from '../../browser/chromium';
import { parseSettings } from '../../launcher/settings';

describe('parseSettings', () => {
  test('defaults to ports 8081 and 3000 with no LAN access', () => {
    expect(parseSettings({})).toEqual({ previewPort: 8081, apiPort: 3000, lanHost: undefined });
  });

  test('reads both ports and the LAN address', () => {
    const settings = parseSettings({ PREVIEW_PORT: '9000', API_PORT: '0', LAN_HOST: '192.0.2.7' });

    expect(settings).toEqual({ previewPort: 9000, apiPort: 0, lanHost: '192.0.2.7' });
  });

  test.each(['80a', '-1', '65536'])('rejects API_PORT=%s', (value) => {
    expect(() => parseSettings({ API_PORT: value })).toThrow(
      `API_PORT must be an integer in [0, 65535], received "${value}"`,
    );
  });

  test('rejects a LAN_HOST that is a URL', () => {
    expect(() => parseSettings({ LAN_HOST: 'http://192.0.2.7' })).toThrow('LAN_HOST must be');
  });
});

describe('findChromium', () => {
  test('returns the executable in CHROMIUM_PATH', () => {
    expect(findChromium({ CHROMIUM_PATH: process.execPath })).toBe(process.execPath);
  });

  test('says what to do when PATH has no Chromium', () => {
    expect(() => findChromium({ PATH: __dirname })).toThrow(
      'Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable.',
    );
  });

  test('names a CHROMIUM_PATH that does not exist', () => {
    expect(() => findChromium({ CHROMIUM_PATH: '/missing/chromium' })).toThrow(
      'received "/missing/chromium"',
    );
  });
});
