import { loadSectionsPayload } from '../src';
import { publishDataset } from '../src/dataset/publish-dataset';
import {
  createDataDirectory,
  createFeature,
  createRow,
  readDataFiles,
  readFeatures,
  writeCatalog,
} from './support/dataset';

const firstRow = createRow();
const secondRow = createRow({ id: 'second', start_km: 20, end_km: 30 });

function createPublishedDirectory() {
  const directory = createDataDirectory([firstRow, secondRow]);
  publishDataset(directory);
  return directory;
}

test('increments the version after a change', () => {
  const directory = createPublishedDirectory();
  writeCatalog(directory, [createRow({ limit_kmh: 110 }), secondRow]);

  publishDataset(directory);

  expect(loadSectionsPayload(directory).version).toBe(2);
});

test('writes nothing when nothing changed', () => {
  const directory = createPublishedDirectory();
  const expectedFiles = readDataFiles(directory);

  publishDataset(directory);

  expect(readDataFiles(directory)).toEqual(expectedFiles);
});

test('finds no change in a catalog that a spreadsheet sorted and saved', () => {
  const directory = createPublishedDirectory();
  const savedRow = createRow({ start_km: '10,5', active: 'VERO', updated_at: '09/01/2027' });
  writeCatalog(directory, [secondRow, savedRow], ';');

  expect(publishDataset(directory)).toEqual(['No change: version 1 has 2 sections.']);
});

test('reports an added section', () => {
  expect(publishDataset(createDataDirectory([firstRow]))).toContain(
    'added first: A1 south, Alfa → Città Beta',
  );
});

test('reports only the changed field, with both values', () => {
  const directory = createPublishedDirectory();
  writeCatalog(directory, [createRow({ limit_kmh: 110 }), secondRow]);

  expect(publishDataset(directory)).toEqual([
    'changed first: limitKmh from 130 to 110',
    expect.stringContaining('Version 2 has 2 sections'),
  ]);
});

test('reports a removed section', () => {
  const directory = createPublishedDirectory();
  writeCatalog(directory, [secondRow]);

  expect(publishDataset(directory)).toContain('removed first: A1 south, Alfa → Città Beta');
});

test('deletes the path of a removed section', () => {
  const directory = createPublishedDirectory();
  writeCatalog(directory, [secondRow]);

  publishDataset(directory);

  expect(readFeatures(directory)).toEqual([createFeature(secondRow)]);
});

test('keeps a drawn path that has no row yet', () => {
  const features = [createFeature(firstRow), createFeature(secondRow)];
  const directory = createDataDirectory([firstRow], features);

  publishDataset(directory);

  expect(readFeatures(directory)).toEqual(features);
});

test('writes nothing when a row is invalid', () => {
  const directory = createPublishedDirectory();
  writeCatalog(directory, [createRow({ start_km: 11 })]);
  const expectedFiles = readDataFiles(directory);

  expect(() => publishDataset(directory)).toThrow('catalog.csv line 2');
  expect(readDataFiles(directory)).toEqual(expectedFiles);
});
