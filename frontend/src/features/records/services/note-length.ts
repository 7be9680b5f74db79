/** In Unicode code points. */
export const MAX_NOTE_LENGTH = 500;

/** Counts code points, so a surrogate pair is one character. */
export function countNoteCharacters(note: string): number {
  return Array.from(note).length;
}

export function truncateNote(note: string): string {
  return Array.from(note).slice(0, MAX_NOTE_LENGTH).join('');
}
