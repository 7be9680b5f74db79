import { parseServerSettings } from '../src/server/settings';

describe('settings', () => {
  test('default to 127.0.0.1:3000', () => {
    expect(parseServerSettings({})).toMatchObject({ host: '127.0.0.1', port: 3000 });
  });

  test('come from HOST and PORT', () => {
    const settings = parseServerSettings({ HOST: '0.0.0.0', PORT: '8080' });

    expect(settings).toMatchObject({ host: '0.0.0.0', port: 8080 });
  });

  test.each(['http', '-1', '80.5', '65536'])('reject PORT=%s', (port) => {
    expect(() => parseServerSettings({ PORT: port })).toThrow(
      `PORT must be an integer in [0, 65535], received "${port}"`,
    );
  });
});
