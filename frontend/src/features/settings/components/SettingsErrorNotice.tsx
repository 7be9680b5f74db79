import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Notice } from '@/components/ui/Notice';
import { useI18n } from '@/i18n/use-i18n';
import { useRuntime } from '@/runtime/runtime.context';

export function SettingsErrorNotice(): ReactElement | null {
  const { messages } = useI18n();
  const { settings } = useRuntime();
  const hasSaveFailed = useStore(settings, (state) => state.hasSaveFailed);
  if (!hasSaveFailed) return null;

  // An update with no change stores every setting again.
  const retrySave = (): void => void settings.updateSettings({});
  return (
    <Notice
      icon="alert-circle-outline"
      tone="red"
      {...messages.settings.saveFailed}
      action={{ label: messages.common.retry, onPress: retrySave }}
    />
  );
}
