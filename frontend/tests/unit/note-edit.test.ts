import { limitNoteEdit } from '@/features/records/utils/note-edit';

const FULL_NOTE = `${'a'.repeat(497)}end`;

test('an edit within the limit is unchanged', () => {
  expect(limitNoteEdit('Fog', 'Fog 🌫')).toBe('Fog 🌫');
});

test.each([
  ['start', `x${FULL_NOTE}`],
  ['middle', FULL_NOTE.replace('end', 'xend')],
  ['end', `${FULL_NOTE}x`],
])('typing at the %s of a full note changes nothing', (_position, editedNote) => {
  expect(limitNoteEdit(FULL_NOTE, editedNote)).toBe(FULL_NOTE);
});

test('an oversized paste is shortened and the text after it is kept', () => {
  expect(limitNoteEdit('end', `${'a'.repeat(900)}end`)).toBe(FULL_NOTE);
});

test('an emoji counts as one character', () => {
  expect(limitNoteEdit('', '🚗'.repeat(600))).toBe('🚗'.repeat(500));
});
