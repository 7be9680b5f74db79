import { formatDuration, FORMATTERS } from '@/i18n/format';

test.each([
  ['en', '6.4'],
  ['it', '6,4'],
])('6,420 m in %s is %s km', (language, expectedText) => {
  expect(FORMATTERS[language].formatKm(6420)).toBe(expectedText);
});

test.each([
  ['en', '8 Jan 2027'],
  ['it', '8 gen 2027'],
])('a date in %s is %s', (language, expectedText) => {
  expect(FORMATTERS[language].formatDate('2027-01-08T12:00:00')).toBe(expectedText);
});

test.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [125, '2:05'],
  [3725, '1:02:05'],
])('%d s is %s', (durationS, expectedText) => {
  expect(formatDuration(durationS)).toBe(expectedText);
});
