import { calculateAllowedTimeS, type Section } from '@tratta/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { MetricRow } from '@/components/ui/MetricRow';
import { createDistanceFigure, createDurationFigure, createSpeedFigure } from '@/i18n/figures';
import { useI18n } from '@/i18n/use-i18n';
import { SPACING } from '@/theme/tokens';
import { RoutePreview } from './RoutePreview';

export function RouteCard({ section }: { section: Section }): ReactElement {
  const i18n = useI18n();
  const { common, sections } = i18n.messages;
  // Rounded up, because a shorter time would be over the limit.
  const timeAtLimitS = Math.ceil(calculateAllowedTimeS(section.lengthM, section.limitKmh));

  return (
    <Card style={styles.card}>
      <RoutePreview section={section} />
      <MetricRow
        fontSize={22}
        figures={[
          createDistanceFigure(common.length, section.lengthM, i18n),
          createSpeedFigure(common.limit, section.limitKmh, i18n),
          createDurationFigure(sections.timeAtLimit, timeAtLimitS, i18n),
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.medium, paddingBottom: SPACING.medium },
});
