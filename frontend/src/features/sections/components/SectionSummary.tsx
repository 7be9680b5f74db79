import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RoadBadge } from '@/components/ui/RoadBadge';
import type { SectionIdentity } from '@/features/records/types/records.types';
import type { TextVariant } from '@/theme/tokens';
import { formatSectionTitle } from '../utils/section-text';

interface SectionSummaryProps {
  section: SectionIdentity;
  caption?: string;
  badgeSize: number;
  titleVariant: TextVariant;
  /** Further lines below the caption. */
  children?: ReactNode;
}

export function SectionSummary({
  section,
  caption,
  badgeSize,
  titleVariant,
  children,
}: SectionSummaryProps): ReactElement {
  return (
    <View style={[styles.summary, { gap: badgeSize / 4 }]}>
      <RoadBadge road={section.road} size={badgeSize} />
      <View style={styles.text}>
        <AppText variant={titleVariant}>{formatSectionTitle(section)}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" isSecondary>
            {caption}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: 1 },
});
