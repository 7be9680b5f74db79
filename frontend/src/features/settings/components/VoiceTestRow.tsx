import { useState, type ReactElement } from 'react';
import { ActionRow } from '@/components/ui/ActionRow';
import { AppText } from '@/components/ui/AppText';
import { useI18n } from '@/i18n/use-i18n';
import { useRuntime } from '@/runtime/runtime.context';
import { usePalette } from '@/theme/theme.context';

export function VoiceTestRow(): ReactElement {
  const palette = usePalette();
  const { settings } = useI18n().messages;
  const { speakTestPhrase } = useRuntime();
  const [status, setStatus] = useState<keyof typeof settings.voiceTest>('idle');

  async function testVoice(): Promise<void> {
    setStatus('speaking');
    setStatus((await speakTestPhrase()) ? 'spoken' : 'failed');
  }

  return (
    <ActionRow
      icon="options"
      title={settings.alertVolume}
      body={settings.voiceTest[status]}
      bodyTone={status === 'failed' ? 'red' : undefined}
      isBusy={status === 'speaking'}
      onPress={() => void testVoice()}
    >
      <AppText variant="strong" color={palette.accent}>
        {settings.testVoice}
      </AppText>
    </ActionRow>
  );
}
