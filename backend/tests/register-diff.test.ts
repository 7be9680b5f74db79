import { parseCatalog } from '../src/catalog/parse-catalog';
import { compareRegister } from '../src/register/compare-register';
import { formatDiff } from '../src/register/format-diff';
import { extractRegisterSections } from '../src/register/register-sections';
import { createRow, formatCatalog } from './support/dataset';
import { createDevices, createNote } from './support/register';

const NEXT_SECTION = {
  startName: 'C BETA',
  startPost: '20+000',
  endName: 'SANT&#039;ANNA',
  endPost: '30+000',
};
const nextRow = createRow({ id: 'next', start_km: 20, end_km: 30 });

function createReport(rows, noteFields, delimiter = ',') {
  const catalog = parseCatalog(formatCatalog(rows, delimiter));
  const sections = extractRegisterSections(createDevices(noteFields.map(createNote)));
  return formatDiff(compareRegister(catalog.rows, sections), catalog, '2027-03-01');
}

describe('no difference', () => {
  test.each([
    ['equal km under other names', [createRow()], [{ startName: 'OMEGA' }]],
    ['an unregistered operator row', [createRow(), { ...nextRow, source: 'operator' }], [{}]],
    ['a registered operator row', [createRow({ source: 'operator' })], [{}]],
    ['an unregistered inactive row', [createRow(), { ...nextRow, active: false }], [{}]],
  ])('is reported for %s', (_description, rows, noteFields) => {
    expect(createReport(rows, noteFields)).toBe('No difference: the catalog matches the register.');
  });

  test('comes with a note for a registered inactive row', () => {
    expect(createReport([createRow({ active: false })], [{}])).toMatch(
      /^Note: first is in the register.*\n\nNo difference/,
    );
  });
});

describe('an added section', () => {
  test('has a complete row, with the catalog name of a known gantry', () => {
    expect(createReport([createRow()], [{}, NEXT_SECTION]).split('\n')).toContain(
      "a1-south-020000,A1,south,Città Beta,Sant'Anna,a1-south,20.000,30.000,130,true,2027-03-01,register,",
    );
  });

  test('takes the limit of the nearest section on its carriageway', () => {
    const rows = [createRow(), { ...nextRow, limit_kmh: 80 }];

    const report = createReport(rows, [
      {},
      NEXT_SECTION,
      { startPost: '31+000', endPost: '35+000' },
    ]);

    expect(report).toMatch(/check limit_kmh, which is copied from next:\n.*,35.000,80,/);
  });

  test('has no limit and an unverified position on a new carriageway', () => {
    expect(createReport([createRow()], [{}, { road: 'A6' }])).toMatch(
      /fill in limit_kmh:\na6-south-010500,.*,20.000,,true,.*,position_unverified\n/,
    );
  });

  test('does not reuse the id of a section that moved earlier', () => {
    expect(createReport([createRow({ id: 'a1-south-020000' })], [{}, NEXT_SECTION])).toContain(
      'added a1-south-020000-2:',
    );
  });

  test('names the operator row that it overlaps', () => {
    expect(createReport([createRow({ source: 'operator' })], [{ endPost: '21+000' }])).toContain(
      'It overlaps first.',
    );
  });

  test('has semicolons and decimal commas when the catalog has semicolons', () => {
    expect(createReport([createRow()], [{}, NEXT_SECTION], ';')).toContain(';20,000;30,000;130;');
  });

  test('has no cell that a spreadsheet would evaluate', () => {
    expect(createReport([createRow()], [{}, { ...NEXT_SECTION, endName: '=A1' }])).toContain(
      ",'=A1,",
    );
  });
});

describe('a moved section', () => {
  test.each([
    ['its start', { startPost: '11+000' }],
    ['its end', { endPost: '19+000' }],
    ['both gantries, renamed', { startName: 'OMEGA', startPost: '12+000', endPost: '22+000' }],
    ['both gantries beyond its km range', { startPost: '21+000', endPost: '30+000' }],
  ])('is recognised after a move of %s', (_description, fields) => {
    expect(createReport([createRow()], [fields])).toContain('0 added, 1 moved, 0 removed.');
  });

  test('changes only the km and the date of its row', () => {
    const rows = [createRow({ limit_kmh: 110, flags: 'limit_mixed' })];

    expect(createReport(rows, [{ endPost: '23+250' }])).toContain(
      'Replace its row (line 2) with:\n' +
        'first,A1,south,Alfa,Città Beta,a1-south,10.500,23.250,110,true,2027-03-01,register,limit_mixed\n',
    );
  });

  test('keeps its id on the longer part when it is split', () => {
    const report = createReport([createRow()], [{ endPost: '12+000' }, { startPost: '12+000' }]);

    expect(report).toMatch(/^moved first: .*, now km 12.000 to 20.000$/m);
    expect(report).toContain('1 added, 1 moved, 0 removed.');
  });

  test('is not confused with the next section when their shared gantry moves', () => {
    const noteFields = [{ ...NEXT_SECTION, startPost: '22+000' }, { endPost: '22+000' }];

    const report = createReport([createRow(), nextRow], noteFields);

    expect(report).toMatch(/^moved first: .*, now km 10.500 to 22.000$/m);
    expect(report).toMatch(/^moved next: .*, now km 22.000 to 30.000$/m);
  });
});

describe('a removed section', () => {
  test('is reported with its line', () => {
    expect(createReport([createRow(), nextRow], [{}])).toMatch(
      /^removed next: .*\nDelete its row \(line 3\)/,
    );
  });

  test.each([
    ['on the opposite carriageway', { direction: 'NORD', startPost: '20+000', endPost: '10+500' }],
    ['on a branch', { road: 'A1 VAR', endPost: '19+000' }],
    ['that overlaps it slightly', { ...NEXT_SECTION, startPost: '19+500' }],
  ])('does not pass its id to a new section %s', (_description, fields) => {
    expect(createReport([createRow()], [fields])).toContain('1 added, 0 moved, 1 removed.');
  });
});
