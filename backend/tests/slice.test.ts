import fc from 'fast-check';
import { loadSectionsPayload } from '../src';
import { parseCarriageways } from '../src/paths/carriageways';
import { slicePaths } from '../src/paths/slice-paths';
import {
  calculatePosition,
  createCarriageway,
  createDataDirectory,
  createFeature,
  createRow,
  readDataFiles,
  readFeatures,
  writeCatalog,
} from './support/dataset';

const carriageways = parseCarriageways(
  JSON.stringify([
    createCarriageway('a1-south', [0, 15, 25, 40]),
    createCarriageway('a1-variante-south', [0, 40]),
    createCarriageway('a1-north', [40, 25, 15, 0]),
  ]),
  'carriageways.json',
);
const secondRow = createRow({ id: 'second', start_km: 20, end_km: 30 });

test.each([
  ['between vertices', { start_km: 10.5, end_km: 20 }, [10.5, 15, 20]],
  ['within one segment', { start_km: 1, end_km: 2 }, [1, 2]],
  ['on vertices', { start_km: 0, end_km: 25 }, [0, 15, 25]],
  [
    'on descending km',
    { direction: 'north', carriageway: 'a1-north', start_km: 30, end_km: 10 },
    [30, 25, 15, 10],
  ],
])('slices a path whose gantries are %s', (_description, overrides, expectedKms) => {
  const directory = createDataDirectory([createRow(overrides)], []);

  slicePaths(directory, carriageways);

  const [{ geometry }] = readFeatures(directory);
  expect(geometry.coordinates).toEqual(expectedKms.map(calculatePosition));
});

test('consecutive paths meet exactly, wherever their shared gantry is', () => {
  const property = fc.property(fc.integer({ min: 11_000, max: 29_000 }), (gantryM) => {
    const gantryKm = gantryM / 1000;
    const rows = [createRow({ end_km: gantryKm }), { ...secondRow, start_km: gantryKm }];
    const directory = createDataDirectory(rows, []);

    slicePaths(directory, carriageways);

    const [first, second] = loadSectionsPayload(directory).sections;
    expect(second.path[0]).toEqual(first.path.at(-1));
  });
  fc.assert(property, { seed: 1, numRuns: 20 });
});

test.each([{ start_km: 11 }, { carriageway: 'a1-variante-south' }])(
  'slices only the edited row again after the edit %j',
  (overrides) => {
    const directory = createDataDirectory([createRow(), secondRow], []);
    slicePaths(directory, carriageways);
    writeCatalog(directory, [createRow(overrides), secondRow]);

    expect(slicePaths(directory, carriageways).map(({ id }) => id)).toEqual(['first']);
  },
);

test('keeps a drawn path with its additional properties', () => {
  const drawnRow = createRow({ road: 'A6', carriageway: 'a6-south' });
  const drawnFeature = createFeature(drawnRow);
  drawnFeature.properties.stroke = 'red';
  const directory = createDataDirectory([drawnRow, secondRow], [drawnFeature]);

  slicePaths(directory, carriageways);

  expect(readFeatures(directory)).toEqual([drawnFeature, expect.anything()]);
});

test('writes one feature per line', () => {
  const directory = createDataDirectory([createRow(), secondRow], []);

  slicePaths(directory, carriageways);

  expect(readDataFiles(directory)['paths.geojson'].split('\n')).toEqual([
    '{"type":"FeatureCollection","features":[',
    expect.stringContaining('"id":"first"'),
    expect.stringContaining('"id":"second"'),
    ']}',
    '',
  ]);
});

test.each([
  ['an unknown carriageway', { carriageway: 'a6-south' }, '"a6-south" is not in the carriageway'],
  ['km beyond the carriageway', { end_km: 40.001 }, 'within km 0.000 to 40.000 of a1-south'],
  ['reversed km', { start_km: 30, end_km: 20 }, 'must be in driving order'],
  ['the opposite direction', { direction: 'north' }, 'opposite to direction "north"'],
])('writes nothing when one row has %s', (_description, overrides, expectedMessage) => {
  const directory = createDataDirectory([createRow(), { ...secondRow, ...overrides }], []);
  const expectedFiles = readDataFiles(directory);

  expect(() => slicePaths(directory, carriageways)).toThrow(expectedMessage);
  expect(readDataFiles(directory)).toEqual(expectedFiles);
});

test('rejects a carriageway whose km are not monotonic', () => {
  const text = JSON.stringify([createCarriageway('a1-south', [0, 20, 10])]);

  expect(() => parseCarriageways(text, 'carriageways.json')).toThrow('strictly ascending');
});
