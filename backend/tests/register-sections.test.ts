import { extractRegisterSections } from '../src/register/register-sections';
import { createDevices, createNote } from './support/register';

function extractSections(...notes) {
  return extractRegisterSections(createDevices(notes));
}

test('reads road, direction, names and km from a note', () => {
  expect(extractSections(createNote())).toEqual([
    {
      road: 'A1',
      direction: 'south',
      carriageway: 'a1-south',
      start_name: 'ALFA',
      end_name: 'CITTA BETA',
      start_km: 10.5,
      end_km: 20,
    },
  ]);
});

test.each([
  ['spaces after km', createNote().replaceAll('(km', '(km  ')],
  ['no DIR suffix', createNote().replaceAll(' DIR SUD', '')],
  ['a -M suffix', createNote().replaceAll('DIR SUD', 'DIR SUD -M')],
  ['parentheses in the road name', createNote().replace('DUE', 'DUE (MARE)  - ')],
  ['HTML entities', createNote().replaceAll('+', '&#43;').replaceAll(' ', '&nbsp;')],
  ['lower case', createNote().toLowerCase()],
])('reads the same section from a note with %s', (_description, note) => {
  expect(extractSections(note)).toEqual(extractSections(createNote()));
});

test.each([
  [{ road: 'TR1' }, 'T1', 't1-south'],
  [{ road: 'A1 VAR' }, 'A1', 'a1-variante-south'],
  [{ road: 'A1 D18NRD' }, 'A1', 'a1-roma-nord-south'],
  [{ road: 'A1 D19SUD', direction: 'NORD' }, 'A1', 'a1-roma-sud-north'],
  [{ road: 'A14 DIR', direction: 'EST' }, 'A14', 'a14-dir-east'],
  [{ road: 'A7' }, 'A7', 'a7-milano-serravalle-south'],
  [{ road: 'A4', direction: 'OVEST', startPost: '450+000' }, 'A4', 'a4-venezia-trieste-west'],
])('maps %j to the road %s and the carriageway %s', (fields, expectedRoad, expectedCarriageway) => {
  expect(extractSections(createNote(fields))).toMatchObject([
    { road: expectedRoad, carriageway: expectedCarriageway },
  ]);
});

test('merges devices that describe the same section', () => {
  expect(extractSections(createNote(), createNote())).toHaveLength(1);
});

test('ignores state roads', () => {
  expect(extractSections(createNote(), createNote({ road: 'SS7 QUATER' }))).toHaveLength(1);
});

test('ignores other kinds of device', () => {
  const camera = { id: 9, matricola_dispositivo: 'CAMERA_1', note: null };

  expect(extractRegisterSections([camera, ...createDevices([createNote()])])).toHaveLength(1);
});

test.each([
  ['is empty', ''],
  ['is null', null],
  ['is truncated', createNote().slice(0, -20)],
  ['has an incomplete km post', createNote({ endPost: '20+5' })],
  ['has equal km posts', createNote({ endPost: '10+500' })],
  ['has three gantries', createNote({ endName: 'GAMMA (km15+000) - DELTA' })],
  ['has two sections', `${createNote()} ${createNote({ startPost: '5+000' })}`],
  ['has an unknown road class', createNote({ road: 'X1' })],
  ['has an unknown direction', createNote({ direction: 'ROMA' })],
])('names the device whose note %s', (_description, note) => {
  expect(() => extractSections(createNote(), note)).toThrow(/^note must .*\(register device 2\)$/);
});

test('rejects a register with no motorway section', () => {
  expect(() => extractSections()).toThrow('The register has no motorway device');
});
