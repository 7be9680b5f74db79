import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Digits } from '@/components/ui/Digits';
import { Icon } from '@/components/ui/Icon';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { createSpeedFigure } from '@/i18n/figures';
import { useI18n } from '@/i18n/use-i18n';
import { usePalette } from '@/theme/theme.context';
import { SPACING } from '@/theme/tokens';
import { useDriveLayout } from '../hooks/drive-layout.context';
import { useSnapshot } from '../hooks/use-snapshot';
import { calculateGaugeLayout } from '../utils/gauge-layout';
import { selectPrimaryReading } from '../utils/primary-reading';
import { GaugeArc } from './GaugeArc';
import { GaugeControls } from './GaugeControls';

const INITIAL_SIZE = { width: 288, height: 240 };

export function SpeedGauge(): ReactElement {
  const i18n = useI18n();
  const { isCompact, textScale } = useDriveLayout();
  const [size, handleLayout] = useMeasuredSize(INITIAL_SIZE);
  const reading = useSnapshot((snapshot) => selectPrimaryReading(snapshot, i18n.messages.drive));
  const { tones } = usePalette();
  const colors = tones[reading.tone];
  const figure = createSpeedFigure(reading.label, reading.speedKmh, i18n);
  const { arcDiameter, fontSize, paddingTop } = calculateGaugeLayout(size, textScale);

  return (
    <Card tone={reading.tone} onLayout={handleLayout} style={[styles.card, { paddingTop }]}>
      <View accessible aria-label={figure.accessibilityLabel}>
        {arcDiameter !== null && <GaugeArc reading={reading} diameter={arcDiameter} />}
        <View style={[styles.figure, arcDiameter !== null && styles.insideArc]}>
          <AppText variant="label" isSecondary>
            {figure.label}
          </AppText>
          <Digits value={figure.value} fontSize={fontSize} color={tones[reading.figureTone].text} />
          <AppText variant={isCompact ? 'strong' : 'row'} isSecondary>
            {figure.unit}
          </AppText>
        </View>
      </View>
      {reading.statusIcon && (
        <View style={styles.status}>
          <Icon name={reading.statusIcon} size={isCompact ? 18 : 22} color={colors.icon} />
          <AppText
            variant={isCompact ? 'strong' : 'subheading'}
            color={colors.icon}
            style={styles.statusText}
          >
            {reading.statusText}
          </AppText>
        </View>
      )}
      <GaugeControls />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.small },
  figure: { alignItems: 'center', justifyContent: 'center' },
  insideArc: { position: 'absolute', top: '22%', right: 0, bottom: 0, left: 0 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: SPACING.small },
  statusText: { flexShrink: 1 },
});
