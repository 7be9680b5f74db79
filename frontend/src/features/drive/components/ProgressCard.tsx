import type { DriveSnapshot } from '@tratta/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { MetricRow } from '@/components/ui/MetricRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import {
  createDistanceFigure,
  createDurationFigure,
  createSpeedFigure,
  type Figure,
} from '@/i18n/figures';
import { useI18n, type I18n } from '@/i18n/use-i18n';
import { usePalette } from '@/theme/theme.context';
import { SPACING } from '@/theme/tokens';
import { useDriveLayout } from '../hooks/drive-layout.context';
import { useSnapshot } from '../hooks/use-snapshot';
import { selectCurrentSection, selectIsSpeeding, selectTone } from '../utils/snapshot-selectors';
import { DetailCard } from './DetailCard';

const BAR_THICKNESS = 10;
const METRIC_FONT_SIZE = 28;

function createMetrics(snapshot: DriveSnapshot, i18n: I18n): Figure[] {
  const { drive, common } = i18n.messages;
  switch (snapshot.state) {
    case 'inSection':
      return [
        createDistanceFigure(drive.remaining, snapshot.remainingM, i18n),
        createDurationFigure(drive.elapsed, snapshot.elapsedS, i18n),
        {
          ...createSpeedFigure(drive.current, snapshot.currentSpeedKmh, i18n),
          isOverLimit: selectIsSpeeding(snapshot),
        },
      ];
    case 'joined':
      return [
        createDistanceFigure(drive.remaining, snapshot.remainingM, i18n),
        createDistanceFigure(common.length, snapshot.section.lengthM, i18n),
      ];
    case 'exited':
      return [
        createDistanceFigure(common.length, snapshot.result.section.lengthM, i18n),
        createDurationFigure(drive.elapsed, snapshot.result.elapsedS, i18n),
        createSpeedFigure(common.limit, snapshot.result.limit.limitKmh, i18n),
      ];
    default:
      return [];
  }
}

export function ProgressCard(): ReactElement | null {
  const palette = usePalette();
  const i18n = useI18n();
  const { scale, isCompact, cardPadding } = useDriveLayout();
  // The bar moves with every fix, so a narrower selection would save no render.
  const snapshot = useSnapshot((current) => current);
  const section = selectCurrentSection(snapshot);
  if (!section) return null;

  const tone = selectTone(snapshot);
  const progress = 'progress' in snapshot ? snapshot.progress : 1;
  return (
    <DetailCard style={{ paddingVertical: cardPadding * 0.9, gap: cardPadding * 0.6 }}>
      <View style={{ paddingHorizontal: cardPadding }}>
        <ProgressBar
          label={i18n.messages.drive.progress}
          progress={progress}
          color={palette.tones[tone].arc}
          thickness={BAR_THICKNESS * scale}
          hasMarker
        />
        {!isCompact && (
          <View aria-hidden style={styles.names}>
            <AppText variant="caption" isSecondary numberOfLines={1} style={styles.name}>
              {section.startName}
            </AppText>
            <AppText variant="caption" isSecondary numberOfLines={1} style={styles.name}>
              {section.endName}
            </AppText>
          </View>
        )}
      </View>
      <MetricRow figures={createMetrics(snapshot, i18n)} fontSize={METRIC_FONT_SIZE * scale} />
    </DetailCard>
  );
}

const styles = StyleSheet.create({
  names: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.medium,
    marginTop: SPACING.extraSmall,
  },
  name: { flexShrink: 1 },
});
