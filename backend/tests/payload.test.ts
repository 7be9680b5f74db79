import { calculatePathLengthM } from '@tratta/core';
import { loadSectionsPayload } from '../src';
import {
  calculatePosition,
  createDataDirectory,
  createFeature,
  createRow,
} from './support/dataset';

function loadSection(row, coordinates) {
  const directory = createDataDirectory([row], [createFeature(row, coordinates)]);
  return loadSectionsPayload(directory).sections[0];
}

test('builds a section from its row and its path', () => {
  const coordinates = [
    [11, 44.9],
    [11, 44.815],
  ];

  expect(loadSection(createRow(), coordinates)).toEqual({
    id: 'first',
    road: 'A1',
    direction: 'south',
    startName: 'Alfa',
    endName: 'Città Beta',
    startLat: 44.9,
    startLon: 11,
    endLat: 44.815,
    endLon: 11,
    path: [
      [44.9, 11],
      [44.815, 11],
    ],
    lengthM: expect.closeTo(9446, 0),
    limitKmh: 130,
    active: true,
    updatedAt: '2027-01-09',
  });
});

test.each([
  ['limit_mixed position_unverified', true],
  ['limit_mixed', undefined],
])('with the flags "%s", positionUnverified is %s', (flags, expectedValue) => {
  expect(loadSection(createRow({ flags })).positionUnverified).toBe(expectedValue);
});

test('the real sections with lengthUncertain are those whose lengthM exceeds their path by 3%', () => {
  const { sections } = loadSectionsPayload();
  expect(sections.filter((section) => section.lengthUncertain)).toEqual(
    sections.filter(({ lengthM, path }) => lengthM > 1.03 * calculatePathLengthM(path)),
  );
});

test.each([
  [10.2, 10_000],
  [10.4, 10_400],
  [9.5, 10_000],
])('with km posts %d km apart, a 10 km path has a length of %d m', (endKm, expectedLengthM) => {
  const row = createRow({ start_km: 0, end_km: endKm });

  expect(loadSection(row, [0, 10].map(calculatePosition)).lengthM).toBeCloseTo(expectedLengthM, -1);
});

test('drops the altitudes of a drawn path', () => {
  const coordinates = [10.5, 20].map((km) => [...calculatePosition(km), 120]);

  expect(loadSection(createRow(), coordinates)).toEqual(loadSection(createRow()));
});

test('drops the repeated vertices of a drawn path', () => {
  expect(loadSection(createRow(), [10.5, 10.5, 20].map(calculatePosition)).path).toHaveLength(2);
});

describe('section order', () => {
  const northbound = { road: 'A7', direction: 'north', carriageway: 'a7-north' };

  test.each([
    ['ascending km', { start_km: 9, end_km: 10 }, { start_km: 10, end_km: 20 }],
    [
      'descending km',
      { ...northbound, start_km: 120, end_km: 110 },
      { ...northbound, start_km: 110, end_km: 100 },
    ],
    [
      'km across the carriageways of one mainline',
      { ...northbound, start_km: 120, end_km: 110 },
      { ...northbound, carriageway: 'a7-milano-serravalle-north', start_km: 50, end_km: 40 },
    ],
    ['mainline, then branch', {}, { carriageway: 'a1-branch-south', start_km: 1, end_km: 5 }],
    [
      'road number',
      { road: 'A2', carriageway: 'a2-south' },
      { road: 'A14', carriageway: 'a14-south' },
    ],
  ])(
    'follows %s, whatever the order of the rows',
    (_description, firstOverrides, secondOverrides) => {
      const rows = [
        createRow({ ...secondOverrides, id: 'a' }),
        createRow({ ...firstOverrides, id: 'b' }),
      ];

      const { sections } = loadSectionsPayload(createDataDirectory(rows));

      expect(sections.map(({ id }) => id)).toEqual(['b', 'a']);
    },
  );
});
