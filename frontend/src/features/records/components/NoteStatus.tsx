import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import type { Messages } from '@/i18n/catalog';
import { useI18n } from '@/i18n/use-i18n';
import { useRuntime } from '@/runtime/runtime.context';
import type { Tone } from '@/theme/palettes';
import { usePalette } from '@/theme/theme.context';
import { countNoteCharacters, MAX_NOTE_LENGTH } from '../services/note-length';
import type { RecordsState } from '../types/records.types';

function createNoteStatus(
  note: string,
  { isSaving, storageError }: RecordsState,
  messages: Messages['records'],
): { text: string; tone?: Tone } {
  const characterCount = countNoteCharacters(note);
  const counter = `${characterCount}/${MAX_NOTE_LENGTH}`;
  if (characterCount === 0) return { text: counter };
  if (storageError) return { text: `${messages.notSaved} · ${counter}`, tone: 'red' };

  const text = `${isSaving ? messages.saving : messages.saved} · ${counter}`;
  if (characterCount < MAX_NOTE_LENGTH) return { text };
  return { text: `${text} · ${messages.noteFull}`, tone: 'amber' };
}

/** The save state and the character counter: "Saved · 21/500". */
export function NoteStatus({ note }: { note: string }): ReactElement {
  const { tones } = usePalette();
  const { messages } = useI18n();
  const recordsState = useStore(useRuntime().records);
  const { text, tone } = createNoteStatus(note, recordsState, messages.records);

  return (
    <AppText variant="caption" isSecondary color={tone && tones[tone].text}>
      {text}
    </AppText>
  );
}
