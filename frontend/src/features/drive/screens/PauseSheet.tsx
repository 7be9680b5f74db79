import type { ReactElement } from 'react';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useI18n } from '@/i18n/use-i18n';
import { useCloseScreen } from '@/navigation/use-close-screen';
import { useRuntime } from '@/runtime/runtime.context';

/** Asks before a pause during a run, because an abandoned run cannot be resumed. */
export function PauseSheet(): ReactElement {
  const { drive } = useI18n().messages;
  const { monitoring } = useRuntime();
  const closeScreen = useCloseScreen();

  function pauseMonitoring(): void {
    monitoring.pauseMonitoring();
    closeScreen();
  }

  return <ConfirmationSheet icon="pause" {...drive.pausePrompt} onConfirm={pauseMonitoring} />;
}
