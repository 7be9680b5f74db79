import { parseTrace } from '../../replay/parse-trace';

const HEADER = 'time_ms,lat,lon,speed_mps,heading_deg,accuracy_m';
const ROW = '1700000000000,45.5,9.25,30.5,90,4';
const FIX = {
  timeMs: 1_700_000_000_000,
  lat: 45.5,
  lon: 9.25,
  speedMps: 30.5,
  headingDeg: 90,
  accuracyM: 4,
};
const TIME = '<time>2023-11-14T22:13:20Z</time>';

function createGpx(...pointBodies) {
  const segments = pointBodies.map(
    (body) => `<trkseg><trkpt lat="45.5" lon="9.25">${body}</trkpt></trkseg>`,
  );
  return `<?xml version="1.0"?><gpx><trk>${segments.join('')}</trk></gpx>`;
}

describe('a CSV trace', () => {
  test.each([
    ['the documented format', `${HEADER}\n${ROW}\n`],
    ['a title row, empty rows and CRLF', `My drive\r\n${HEADER}\r\n\r\n${ROW}\r\n,,,,,\r\n`],
    [
      'semicolons and decimal commas',
      `${HEADER}\n${ROW}`.replaceAll(',', ';').replaceAll('.', ','),
    ],
    ['an upper-case header and an extra column', `NOTE,${HEADER.toUpperCase()}\nstart,${ROW}`],
  ])('is read with %s', (_, text) => {
    expect(parseTrace(text, 'a.csv')).toEqual([FIX]);
  });

  test('has an unknown value for an empty cell', () => {
    expect(parseTrace(`${HEADER}\n1700000000000,45.5,9.25,,,`, 'a.csv')).toEqual([
      { ...FIX, speedMps: null, headingDeg: null, accuracyM: null },
    ]);
  });

  test.each([
    [
      `lat must be a number or empty, received "north" (a.csv line 4)`,
      `${HEADER}\n${ROW}\n\n1,north,9,,,`,
    ],
    ['time_ms must be epoch milliseconds with all digits', `${HEADER}\n1.7E+12,45,9,,,`],
    ['The header must have one speed_mps column', 'time_ms,lat,lon\n1,45,9'],
    ['a.csv is not valid CSV', `${HEADER}\n1,45`],
    ['a.csv contains no data row', HEADER],
    ['a.csv must be GPX, or UTF-8 CSV', ''],
  ])('is rejected with: %s', (expectedMessage, text) => {
    expect(() => parseTrace(text, 'a.csv')).toThrow(expectedMessage);
  });

  test('is rejected when its times are in seconds', () => {
    const rows = Array.from({ length: 20 }, (_, index) => `${1_700_000_000 + index},45,9,,,`);

    expect(() => parseTrace([HEADER, ...rows].join('\n'), 'a.csv')).toThrow(
      'Check that times are in milliseconds',
    );
  });
});

describe('a GPX trace', () => {
  test.each([
    ['GPX 1.0', '<course>90</course><speed>30.5</speed>'],
    [
      'a GPX 1.1 extension',
      '<extensions><x:Data><x:speed>30.5</x:speed><x:course>90</x:course></x:Data></extensions>',
    ],
  ])('has the speed and course of %s', (_, elements) => {
    expect(parseTrace(createGpx(TIME + elements), 'a.gpx')).toEqual([{ ...FIX, accuracyM: null }]);
  });

  test('has the points of every segment', () => {
    expect(parseTrace(createGpx(TIME, TIME), 'a.gpx')).toHaveLength(2);
  });

  test.each(['2023-11-14T23:13:20+01:00', '2023-11-14T22:13:20'])(
    'converts the time %s to UTC',
    (time) => {
      expect(parseTrace(createGpx(`<time>${time}</time>`), 'a.gpx')[0].timeMs).toBe(FIX.timeMs);
    },
  );

  test.each([
    [
      'time must be an ISO 8601 date and time, received nothing (a.gpx trkpt 2)',
      createGpx(TIME, ''),
    ],
    ['a.gpx is not valid XML', createGpx(TIME).slice(0, -10)],
    ['a.gpx contains no trkpt element', createGpx()],
  ])('is rejected with: %s', (expectedMessage, text) => {
    expect(() => parseTrace(text, 'a.gpx')).toThrow(expectedMessage);
  });
});
