import { findChromium } from '../../browser/chromium';

describe('findChromium', () => {
  test('returns the executable in CHROMIUM_PATH', () => {
    expect(findChromium({ CHROMIUM_PATH: process.execPath })).toBe(process.execPath);
  });

  test('throws an error that names CHROMIUM_PATH when PATH has no Chromium', () => {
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
