import type { Section } from '@tratta/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { NotePreview } from '@/features/records/components/NotePreview';
import { useRecord } from '@/features/records/hooks/use-record';
import { SectionSummary } from '@/features/sections/components/SectionSummary';
import { useOpenSection } from '@/features/sections/hooks/use-open-section';
import {
  formatSectionAccessibilityLabel,
  formatSectionCaption,
} from '@/features/sections/utils/section-text';
import { useI18n } from '@/i18n/use-i18n';
import { usePalette } from '@/theme/theme.context';
import { SPACING } from '@/theme/tokens';
import { useDriveLayout } from '../hooks/drive-layout.context';

interface UpcomingSectionLinkProps {
  section: Section;
  isApproaching: boolean;
}

export const UpcomingSectionLink = memo(function UpcomingSectionLink({
  section,
  isApproaching,
}: UpcomingSectionLinkProps): ReactElement {
  const palette = usePalette();
  const i18n = useI18n();
  const { isCompact, textScale, cardPadding, gap } = useDriveLayout();
  const record = useRecord(section.id);
  const openSection = useOpenSection();
  const caption = formatSectionCaption(section, i18n);

  return (
    <Touchable
      label={formatSectionAccessibilityLabel(section, [
        caption,
        record.favourite && i18n.messages.common.favourite,
        record.note,
      ])}
      onPress={() => openSection(section)}
      style={[styles.link, { paddingHorizontal: cardPadding, paddingVertical: gap }]}
    >
      <View style={styles.row}>
        <SectionSummary
          section={section}
          caption={isCompact && isApproaching ? undefined : caption}
          badgeSize={40 * textScale}
          titleVariant={isCompact ? 'strong' : 'row'}
        />
        {record.muted && <Icon name="volume-mute" size={18} color={palette.secondaryText} />}
        {record.favourite && <Icon name="star" color={palette.star} />}
        <Icon name="chevron-forward" size={18} color={palette.secondaryText} />
      </View>
      {isApproaching && <NotePreview note={record.note} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  link: { gap: SPACING.extraSmall },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.extraSmall },
});
