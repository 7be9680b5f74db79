import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseCatalog } from '../src/catalog/parse-catalog';
import { readCatalog } from '../src/dataset/data-files';
import { CATALOG_HEADER, createDataDirectory, createRow, formatCatalog } from './support/dataset';

const CLEAN_CATALOG = formatCatalog([createRow()]);

function readCatalogValues(content) {
  const directory = createDataDirectory([]);
  writeFileSync(join(directory, 'catalog.csv'), content);
  return readCatalog(directory).rows.map(({ lineNumber, ...values }) => values);
}

test('converts each cell to its type', () => {
  const catalog = formatCatalog([createRow({ flags: 'limit_mixed km_conflict' })]);

  expect(parseCatalog(catalog).rows).toEqual([
    {
      ...createRow(),
      start_km: 10.5,
      end_km: 20,
      limit_kmh: 130,
      active: true,
      flags: ['limit_mixed', 'km_conflict'],
      lineNumber: 2,
    },
  ]);
});

describe('a catalog saved by a spreadsheet', () => {
  test.each([
    ['semicolons', formatCatalog([createRow()], ';')],
    ['tabs', formatCatalog([createRow()], '\t')],
    ['decimal commas', formatCatalog([createRow({ start_km: '10,500' })], ';')],
    ['quoted decimal commas', formatCatalog([createRow({ start_km: '"10,5"' })])],
    ['no trailing zeros', formatCatalog([createRow({ start_km: '10.5', end_km: '20' })])],
    ['decimals in the limit', formatCatalog([createRow({ limit_kmh: '130,00' })], ';')],
    ['TRUE', formatCatalog([createRow({ active: 'TRUE' })])],
    ['VERO', formatCatalog([createRow({ active: 'VERO' })])],
    ['day-first dates', formatCatalog([createRow({ updated_at: '09/01/2027' })], ';')],
    ['a byte order mark', `\uFEFF${CLEAN_CATALOG}`],
    ['CRLF', CLEAN_CATALOG.replaceAll('\n', '\r\n')],
    ['empty rows', CLEAN_CATALOG.replaceAll('\n', '\n\n,,,\n')],
    ['a title row', `Tratte "2027"; gennaio\n${CLEAN_CATALOG}`],
    ['an upper-case header', CLEAN_CATALOG.replace(CATALOG_HEADER, CATALOG_HEADER.toUpperCase())],
    ['an extra column', CLEAN_CATALOG.replace(/^(?=.)/gm, 'comment,')],
    ['spaces around cells', CLEAN_CATALOG.replaceAll(',', ' , ')],
    ['decomposed accents', CLEAN_CATALOG.normalize('NFD')],
  ])('gives the same rows with %s', (_description, content) => {
    expect(readCatalogValues(content)).toEqual(readCatalogValues(CLEAN_CATALOG));
  });

  test('reads FALSO as false', () => {
    const [row] = parseCatalog(formatCatalog([createRow({ active: 'FALSO' })])).rows;

    expect(row.active).toBe(false);
  });

  test('is rejected at the accented name when it is Windows-1252', () => {
    expect(() => readCatalogValues(Buffer.from(CLEAN_CATALOG, 'latin1'))).toThrow(
      /^end_name must be UTF-8 .*received "Citt\uFFFD Beta" \(catalog.csv line 2\)$/,
    );
  });

  test('is rejected when it is UTF-16', () => {
    expect(() => readCatalogValues(Buffer.from(CLEAN_CATALOG, 'utf16le'))).toThrow(
      'catalog.csv must be UTF-8 CSV',
    );
  });
});

describe('an invalid catalog', () => {
  test.each([
    ['id', 'a1 south'],
    ['road', 'SS1'],
    ['direction', 'sud'],
    ['start_name', ''],
    ['start_name', '#NOME?'],
    ['start_name', 'ForlÃ¬'],
    ['start_name', 'Alfa\0'],
    ['start_km', '10500'],
    ['start_km', '10.500.000'],
    ['end_km', ''],
    ['limit_kmh', '13O'],
    ['limit_kmh', '29'],
    ['limit_kmh', '151'],
    ['limit_kmh', '129.5'],
    ['active', ''],
    ['updated_at', '2027-02-30'],
    ['updated_at', '09/01/2027'],
    ['source', 'registro'],
    ['flags', 'position_unverifed'],
  ])('names the line, the column %s and the value %j', (column, value) => {
    const parse = () => parseCatalog(formatCatalog([createRow({ [column]: value })]));

    expect(parse).toThrow(new RegExp(`^${column} must `));
    expect(parse).toThrow(`, received ${JSON.stringify(value)} (catalog.csv line 2)`);
  });

  test('lists every invalid row', () => {
    const rows = [createRow({ limit_kmh: '13O' }), createRow(), createRow({ active: 'x' })];

    expect(() => parseCatalog(formatCatalog(rows))).toThrow(
      'limit_kmh must be an integer in [30, 150], received "13O" (catalog.csv line 2)\n' +
        'active must be true or false, received "x" (catalog.csv line 4)',
    );
  });

  test('counts title rows and empty rows in the line number', () => {
    const catalog = `Title\n${formatCatalog([createRow({ active: 'x' })])}`;

    expect(() => parseCatalog(catalog.replaceAll('\n', '\r\n\r\n'))).toThrow('line 5)');
  });

  test.each([
    ['an unquoted delimiter', CLEAN_CATALOG.replace('10.500', '10,5,0'), '13 cells, received 15'],
    ['an unclosed quote', CLEAN_CATALOG.replace('Alfa', '"Alfa'), /^Invalid CSV.*line 2\)$/],
    ['a missing column', CLEAN_CATALOG.replace('road', 'x'), 'one road column, received 0'],
    ['a repeated column', CLEAN_CATALOG.replace('flags', 'flags,id'), 'one id column, received 2'],
    ['no rows', CATALOG_HEADER, 'no section rows'],
    ['no content', '', `with the header ${CATALOG_HEADER}`],
  ])('names the cause for %s', (_description, catalog, expectedMessage) => {
    expect(() => parseCatalog(catalog)).toThrow(expectedMessage);
  });
});
