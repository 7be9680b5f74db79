import type { Section } from '@tratta/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconCaption } from '@/components/ui/IconCaption';
import { useRecord } from '@/features/records/hooks/use-record';
import { SectionSummary } from '@/features/sections/components/SectionSummary';
import { formatSectionCaption } from '@/features/sections/utils/section-text';
import { useSetting } from '@/features/settings/hooks/use-setting';
import { useI18n } from '@/i18n/use-i18n';
import { SPACING } from '@/theme/tokens';
import { useDriveLayout } from '../hooks/drive-layout.context';
import { useSnapshot } from '../hooks/use-snapshot';
import { selectCurrentSection } from '../utils/snapshot-selectors';
import { GpsStatusCaption } from './GpsStatusCaption';
import { HudButton } from './HudButton';

function CurrentSection({ section }: { section: Section }): ReactElement {
  const i18n = useI18n();
  const { isCompact, textScale } = useDriveLayout();
  const { muted } = useRecord(section.id);
  const [voiceOn] = useSetting('voiceOn');
  const isVoiceMuted = muted || !voiceOn;

  return (
    <SectionSummary
      section={section}
      caption={isCompact || isVoiceMuted ? undefined : formatSectionCaption(section, i18n)}
      badgeSize={(isCompact ? 36 : 44) * textScale}
      titleVariant={isCompact ? 'strong' : 'row'}
    >
      {isVoiceMuted && (
        <IconCaption
          icon="volume-mute"
          text={muted ? i18n.messages.common.muted : i18n.messages.drive.voiceOff}
        />
      )}
    </SectionSummary>
  );
}

export function DriveHeader(): ReactElement {
  const { messages } = useI18n();
  const { textScale } = useDriveLayout();
  const section = useSnapshot(selectCurrentSection);

  return (
    <View style={[styles.header, { minHeight: 48 * textScale }]}>
      {section ? (
        <CurrentSection section={section} />
      ) : (
        <View style={styles.title}>
          <AppText role="heading" variant="heading">
            {messages.common.appName}
          </AppText>
          <GpsStatusCaption />
        </View>
      )}
      <HudButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  title: { flex: 1 },
});
