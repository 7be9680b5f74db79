import { useState, type ReactElement } from 'react';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Notice } from '@/components/ui/Notice';
import { useI18n } from '@/i18n/use-i18n';
import type { RootScreenProps } from '@/navigation/routes';
import { useRuntime } from '@/runtime/runtime.context';

export function DeleteRecordsSheet({ navigation }: RootScreenProps<'DeleteRecords'>): ReactElement {
  const { messages } = useI18n();
  const { records } = useRuntime();
  const [status, setStatus] = useState<'idle' | 'deleting' | 'failed'>('idle');

  async function deleteRecords(): Promise<void> {
    setStatus('deleting');
    const isDeleted = await records.deleteAllRecords();
    if (!isDeleted) {
      setStatus('failed');
    } else if (navigation.isFocused()) {
      navigation.popTo('Tabs', { screen: 'Settings', params: { hasDeletedRecords: true } });
    }
  }

  return (
    <ConfirmationSheet
      icon="trash-outline"
      confirmLabel={messages.records.confirmDelete}
      {...messages.records.deleteAllPrompt}
      isBusy={status === 'deleting'}
      onConfirm={() => void deleteRecords()}
    >
      {status === 'failed' && (
        <Notice icon="alert-circle-outline" tone="red" title={messages.records.deleteFailed} />
      )}
    </ConfirmationSheet>
  );
}
