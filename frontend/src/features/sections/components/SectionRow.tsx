import type { Section } from '@tratta/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconCaption } from '@/components/ui/IconCaption';
import { LimitSign } from '@/components/ui/LimitSign';
import { Touchable } from '@/components/ui/Touchable';
import { FavouriteButton } from '@/features/records/components/FavouriteButton';
import { NotePreview } from '@/features/records/components/NotePreview';
import { useRecord } from '@/features/records/hooks/use-record';
import type { SectionIdentity } from '@/features/records/types/records.types';
import { useFrameLayout } from '@/hooks/use-frame-layout';
import { createSpeedFigure } from '@/i18n/figures';
import { useI18n } from '@/i18n/use-i18n';
import { usePalette } from '@/theme/theme.context';
import { RADII, SPACING } from '@/theme/tokens';
import { useOpenSection } from '../hooks/use-open-section';
import {
  formatSectionAccessibilityLabel,
  formatListingStatus,
  formatSectionCaption,
} from '../utils/section-text';
import { SectionSummary } from './SectionSummary';

interface SectionRowProps {
  identity: SectionIdentity;
  /** `null` when the section is no longer listed. */
  section: Section | null;
  isFirst: boolean;
  isLast: boolean;
}

/** One slice of its road's card: the list is virtualised, so no view wraps a road's rows. */
export const SectionRow = memo(function SectionRow({
  identity,
  section,
  isFirst,
  isLast,
}: SectionRowProps): ReactElement {
  const palette = usePalette();
  const i18n = useI18n();
  const { isNarrow, hasLargeText } = useFrameLayout();
  const { muted, note } = useRecord(identity.id);
  const openSection = useOpenSection();

  const { common } = i18n.messages;
  const caption = section
    ? formatSectionCaption(section, i18n)
    : common.formatDirection(identity.direction);
  const warning = section?.active ? null : formatListingStatus(section, i18n);
  const limitLabel =
    section && createSpeedFigure(common.limit, section.limitKmh, i18n).accessibilityLabel;

  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: palette.card, borderColor: palette.border },
      ]}
    >
      <Touchable
        label={formatSectionAccessibilityLabel(identity, [
          caption,
          limitLabel,
          warning,
          muted && common.muted,
          note,
        ])}
        onPress={() => openSection(identity)}
        style={[styles.link, !hasLargeText && styles.inline]}
      >
        <SectionSummary
          section={identity}
          caption={caption}
          badgeSize={isNarrow ? 32 : 40}
          titleVariant={isNarrow ? 'strong' : 'row'}
        >
          {warning !== null && (
            <IconCaption
              icon="remove-circle-outline"
              text={warning}
              color={palette.tones.amber.text}
            />
          )}
          <NotePreview note={note} />
        </SectionSummary>
        <View style={[styles.indicators, (!isNarrow || hasLargeText) && styles.inline]}>
          {muted && <Icon name="volume-mute" size={18} color={palette.secondaryText} />}
          {section && <LimitSign limitKmh={section.limitKmh} size={hasLargeText ? 52 : 34} />}
        </View>
      </Touchable>
      <FavouriteButton section={identity} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderTopWidth: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    marginBottom: SPACING.medium,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  link: { flex: 1, gap: 6, paddingLeft: SPACING.medium, paddingVertical: SPACING.medium },
  inline: { flexDirection: 'row', alignItems: 'center' },
  indicators: { alignItems: 'center', gap: 6 },
});
