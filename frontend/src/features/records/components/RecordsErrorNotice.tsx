import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Notice } from '@/components/ui/Notice';
import { useI18n } from '@/i18n/use-i18n';
import { useRuntime } from '@/runtime/runtime.context';

export function RecordsErrorNotice(): ReactElement | null {
  const { messages } = useI18n();
  const { records } = useRuntime();
  const storageError = useStore(records, (state) => state.storageError);
  if (!storageError) return null;

  const retry = { label: messages.common.retry, onPress: (): void => void records.retrySave() };
  return (
    <Notice
      icon="alert-circle-outline"
      tone="red"
      {...messages.records.storageErrors[storageError]}
      action={storageError === 'newerFormat' ? undefined : retry}
    />
  );
}
