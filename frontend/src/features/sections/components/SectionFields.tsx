import type { Section } from '@tratta/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { useFrameLayout } from '@/hooks/use-frame-layout';
import { useI18n } from '@/i18n/use-i18n';
import { SPACING } from '@/theme/tokens';
import { formatListingStatus } from '../utils/section-text';

interface FieldProps {
  label: string;
  value: string;
  detail?: string;
}

function Field({ label, value, detail }: FieldProps): ReactElement {
  const isRow = !useFrameLayout().hasLargeText;
  return (
    <View accessible style={[styles.field, isRow && styles.row]}>
      <AppText isSecondary>{label}</AppText>
      <View style={isRow && styles.fill}>
        <AppText variant="strong" style={isRow && styles.alignedRight}>
          {value}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" isSecondary style={isRow && styles.alignedRight}>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function SectionFields({ section }: { section: Section }): ReactElement {
  const i18n = useI18n();
  const { sections, common } = i18n.messages;
  const { formatCoordinate, formatDate } = i18n.formatter;
  const formatPosition = (lat: number, lon: number): string =>
    `${formatCoordinate(lat)} · ${formatCoordinate(lon)}`;

  return (
    <ListGroup title={sections.details}>
      <Field label={sections.road} value={section.road} />
      <Field label={sections.direction} value={common.formatDirection(section.direction)} />
      <Field
        label={sections.start}
        value={section.startName}
        detail={formatPosition(section.startLat, section.startLon)}
      />
      <Field
        label={sections.end}
        value={section.endName}
        detail={formatPosition(section.endLat, section.endLon)}
      />
      <Field label={sections.status} value={formatListingStatus(section, i18n)} />
      <Field label={sections.updated} value={formatDate(section.updatedAt)} />
      <Field label={sections.id} value={section.id} />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.medium },
  row: { flexDirection: 'row', gap: SPACING.medium },
  fill: { flex: 1 },
  alignedRight: { textAlign: 'right' },
});
