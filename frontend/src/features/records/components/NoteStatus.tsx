import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { useI18n } from '@/i18n/use-i18n';
import { useRuntime } from '@/runtime/runtime.context';
import { usePalette } from '@/theme/theme.context';
import { countNoteCharacters, MAX_NOTE_LENGTH } from '../services/note-length';

/** The save state and the character counter: "Saved · 21/500". */
export function NoteStatus({ note }: { note: string }): ReactElement {
  const { tones } = usePalette();
  const messages = useI18n().messages.records;
  const { isSaving, storageError } = useStore(useRuntime().records);
  const characterCount = countNoteCharacters(note);
  const counter = `${characterCount}/${MAX_NOTE_LENGTH}`;

  if (characterCount === 0)
    return (
      <AppText variant="caption" isSecondary>
        {counter}
      </AppText>
    );
  if (storageError)
    return (
      <AppText
        variant="caption"
        color={tones.red.text}
      >{`${messages.notSaved} · ${counter}`}</AppText>
    );

  const text = `${isSaving ? messages.saving : messages.saved} · ${counter}`;
  return characterCount >= MAX_NOTE_LENGTH ? (
    <AppText variant="caption" color={tones.amber.text}>{`${text} · ${messages.noteFull}`}</AppText>
  ) : (
    <AppText variant="caption" isSecondary>
      {text}
    </AppText>
  );
}
