import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { useFrameLayout } from '@/hooks/use-frame-layout';
import { useI18n } from '@/i18n/use-i18n';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { useRuntime } from '@/runtime/runtime.context';
import { usePalette } from '@/theme/theme.context';
import { SPACING } from '@/theme/tokens';
import { useRecord } from '../hooks/use-record';
import type { SectionIdentity } from '../types/records.types';
import { limitNoteEdit } from '../utils/note-edit';
import { NoteStatus } from './NoteStatus';
import { RecordsErrorNotice } from './RecordsErrorNotice';

/** While editing, the text scrolls inside a field that fits above the keyboard of the smallest phone. */
const EDITING_HEIGHT = { portrait: 132, landscape: 48 };

/** Every keystroke goes to the records store, so leaving the screen or the app loses nothing. */
export function NoteEditor({ section }: { section: SectionIdentity }): ReactElement {
  const palette = usePalette();
  const { messages } = useI18n();
  const navigation = useRootNavigation();
  const { records } = useRuntime();
  const { isLandscape } = useFrameLayout();
  const { note } = useRecord(section.id);
  const [isEditing, setEditing] = useState(false);

  function confirmDeletion(): void {
    Keyboard.dismiss();
    navigation.navigate('DeleteNote', section);
  }

  return (
    <Card style={[styles.card, isEditing && { borderColor: palette.accent }]}>
      <View style={styles.header}>
        <AppText variant="label" isSecondary>
          {messages.records.note}
        </AppText>
        <NoteStatus note={note} />
      </View>
      <AppTextInput
        multiline
        label={messages.records.note}
        placeholder={messages.records.notePlaceholder}
        value={note}
        onChangeText={(text) =>
          void records.updateRecord(section, { note: limitNoteEdit(note, text) })
        }
        onFocus={() => setEditing(true)}
        onBlur={() => setEditing(false)}
        style={[
          styles.input,
          isEditing
            ? { height: isLandscape ? EDITING_HEIGHT.landscape : EDITING_HEIGHT.portrait }
            : styles.unfocused,
        ]}
      />
      <RecordsErrorNotice />
      {note !== '' && (
        <Touchable
          label={messages.records.deleteNote}
          onPress={confirmDeletion}
          style={styles.deleteButton}
        >
          <AppText variant="strong" color={palette.tones.red.text}>
            {messages.records.deleteNote}
          </AppText>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small, padding: SPACING.gutter },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  input: { lineHeight: 22, textAlignVertical: 'top' },
  unfocused: { minHeight: 66 },
  deleteButton: { alignSelf: 'flex-start', marginBottom: -SPACING.medium },
});
