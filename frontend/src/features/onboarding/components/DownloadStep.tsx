import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IndeterminateBar } from '@/components/ui/IndeterminateBar';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useI18n } from '@/i18n/use-i18n';
import { useRuntime } from '@/runtime/runtime.context';
import { usePalette } from '@/theme/theme.context';
import { SPACING } from '@/theme/tokens';
import { StepLayout } from './StepLayout';

function DownloadProgress({ progress }: { progress: number | null }): ReactElement {
  const palette = usePalette();
  const label = useI18n().messages.onboarding.downloading;
  return (
    <Card style={styles.card}>
      <View style={styles.labels}>
        <AppText variant="row" style={styles.label}>
          {label}
        </AppText>
        {progress !== null && (
          <AppText variant="row" isSecondary>
            {Math.round(progress * 100)}%
          </AppText>
        )}
      </View>
      {progress === null ? (
        <IndeterminateBar label={label} />
      ) : (
        <ProgressBar label={label} progress={progress} color={palette.primary} />
      )}
    </Card>
  );
}

export function DownloadStep(): ReactElement {
  const { messages } = useI18n();
  const { database, onboarding } = useRuntime();
  const sync = useStore(database, (state) => state.sync);

  if (sync.status === 'networkFailed' || sync.status === 'storageFailed') {
    const { title, body } = messages.onboarding[sync.status];
    const icon = sync.status === 'networkFailed' ? 'cloud-offline-outline' : 'save-outline';
    return (
      <StepLayout step="download" title={title} illustration={{ icon, tone: 'amber' }}>
        <Notice icon="alert-circle-outline" tone="amber" title={body} />
        <Button label={messages.common.retry} onPress={() => void onboarding.completeStep()} />
      </StepLayout>
    );
  }

  return (
    <StepLayout step="download" illustration={{ icon: 'cloud-download' }}>
      <DownloadProgress progress={sync.status === 'downloading' ? sync.progress : null} />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small, padding: SPACING.gutter },
  labels: { flexDirection: 'row', gap: SPACING.small },
  label: { flex: 1 },
});
