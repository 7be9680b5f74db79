import type { ReactElement } from 'react';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useI18n } from '@/i18n/use-i18n';
import type { RootScreenProps } from '@/navigation/routes';
import { useCloseScreen } from '@/navigation/use-close-screen';
import { useRuntime } from '@/runtime/runtime.context';

export function DeleteNoteSheet({ route }: RootScreenProps<'DeleteNote'>): ReactElement {
  const { messages } = useI18n();
  const { records } = useRuntime();
  const closeScreen = useCloseScreen();

  function deleteNote(): void {
    // The note editor below this sheet reports a failed write.
    void records.updateRecord(route.params, { note: '' });
    closeScreen();
  }

  return (
    <ConfirmationSheet
      icon="trash-outline"
      confirmLabel={messages.records.confirmDelete}
      {...messages.records.deleteNotePrompt}
      onConfirm={deleteNote}
    />
  );
}
