import { truncateSync } from 'node:fs';
import { join } from 'node:path';
import { loadSectionsPayload } from '../src';
import {
  calculatePosition,
  createDataDirectory,
  createFeature,
  createRow,
} from './support/dataset';

const firstRow = createRow();
const secondRow = createRow({ id: 'second', start_km: 20, end_km: 30 });

function loadRows(rows, features) {
  return loadSectionsPayload(createDataDirectory(rows, features));
}

test('rejects a repeated id and names both lines', () => {
  const rows = [firstRow, { ...secondRow, id: 'first' }];

  expect(() => loadRows(rows, [createFeature(firstRow)])).toThrow(
    'id must be unique, received "first" as on line 2 (catalog.csv line 3)',
  );
});

test('lists every row that has no path', () => {
  expect(() => loadRows([firstRow, secondRow], [])).toThrow(
    /^first: no path.*line 2\)\nsecond: no path.*line 3\)$/,
  );
});

test('rejects a path that was sliced for other km', () => {
  expect(() => loadRows([createRow({ end_km: 20.001 })], [createFeature(firstRow)])).toThrow(
    /path is for a1-south km 10.500 to 20.000, but .* km 10.500 to 20.001/,
  );
});

test.each([
  ['swapped coordinates', [10.5, 20].map((km) => calculatePosition(km).reverse()), 'inside Italy'],
  ['reversed vertices', [20, 10.5].map(calculatePosition), 'must be in driving order'],
  ['a length far from the km difference', [10.5, 15].map(calculatePosition), 'within 15%'],
  ['one vertex', [calculatePosition(10.5)], 'features[0].geometry.coordinates'],
])('rejects a path with %s', (_description, coordinates, expectedMessage) => {
  const features = [createFeature(firstRow, coordinates)];

  expect(() => loadRows([firstRow], features)).toThrow(expectedMessage);
});

test('rejects two paths with one id', () => {
  const features = [createFeature(firstRow), createFeature(firstRow)];

  expect(() => loadRows([firstRow], features)).toThrow('two features with the id "first"');
});

test.each([0, 0.4, 61])('rejects a section of %d km', (lengthKm) => {
  expect(() => loadRows([createRow({ start_km: 0, end_km: lengthKm })])).toThrow(
    'must be 500 to 60000 m apart',
  );
});

test('rejects an overlap on a carriageway', () => {
  expect(() => loadRows([firstRow, { ...secondRow, start_km: 19.999 }])).toThrow(
    'second: km 19.999 to 30.000 overlaps first, km 10.500 to 20.000 (catalog.csv line 3)',
  );
});

test.each([
  ['on another carriageway', { carriageway: 'a1-variante-south' }],
  ['with an inactive section', { active: false }],
])('accepts overlapping km %s', (_description, overrides) => {
  const rows = [firstRow, createRow({ id: 'second', ...overrides })];

  expect(loadRows(rows).sections).toHaveLength(2);
});

test('rejects consecutive sections whose paths do not meet', () => {
  const features = [
    createFeature(firstRow),
    createFeature(secondRow, [20.001, 30].map(calculatePosition)),
  ];

  expect(() => loadRows([firstRow, secondRow], features)).toThrow(
    `must start at [${calculatePosition(20)}], where first ends`,
  );
});

test('rejects two roads on one carriageway', () => {
  expect(() => loadRows([firstRow, { ...secondRow, road: 'A11' }])).toThrow(
    'is "A1 south, km ascending" in first, received "A11 south, km ascending"',
  );
});

test('rejects an oversized file', () => {
  const directory = createDataDirectory([firstRow]);
  truncateSync(join(directory, 'catalog.csv'), 50_000_001);

  expect(() => loadSectionsPayload(directory)).toThrow('size must be at most 50000000 bytes');
});
