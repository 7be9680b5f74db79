import { MAX_NOTE_LENGTH } from '../services/note-length';

/**
 * Fits an edit into `MAX_NOTE_LENGTH` by shortening the inserted text, so that typing in the middle
 * of a full note never removes its end. `TextInput.maxLength` would count an emoji as two.
 */
export function limitNoteEdit(previousNote: string, editedNote: string): string {
  const previous = Array.from(previousNote);
  const edited = Array.from(editedNote);
  const excessCount = edited.length - MAX_NOTE_LENGTH;
  if (excessCount <= 0) return editedNote;

  let suffixLength = 0;
  while (
    suffixLength < previous.length &&
    previous.at(-1 - suffixLength) === edited.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  edited.splice(edited.length - suffixLength - excessCount, excessCount);
  return edited.join('');
}
