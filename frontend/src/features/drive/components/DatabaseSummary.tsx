import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { useI18n } from '@/i18n/use-i18n';
import { useRuntime } from '@/runtime/runtime.context';

export function DatabaseSummary(): ReactElement | null {
  const { messages, formatter } = useI18n();
  const meta = useStore(useRuntime().database, (state) => state.database?.meta);
  if (!meta) return null;

  return (
    <AppText variant="caption" isSecondary isCentered>
      {messages.drive.formatDatabaseSummary(
        meta.version,
        formatter.formatDate(meta.downloadedAt),
        messages.sections.formatCount(meta.sectionCount),
      )}
    </AppText>
  );
}
