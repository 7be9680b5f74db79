import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, FixedTextScaleContext } from '@/components/ui/AppText';
import { Digits } from '@/components/ui/Digits';
import { Icon, type IconName } from '@/components/ui/Icon';
import { LimitSign } from '@/components/ui/LimitSign';
import type { PrimaryReading } from '@/features/drive/utils/primary-reading';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { createSpeedFigure, type Figure } from '@/i18n/figures';
import { useI18n } from '@/i18n/use-i18n';
import { HUD_COLORS, PALETTES } from '@/theme/palettes';
import { SPACING, THREE_DIGIT_WIDTH_EM } from '@/theme/tokens';
import { calculateHudLayout } from '../utils/hud-layout';

const INITIAL_SIZE = { width: 280, height: 130 };

interface HudFigureProps {
  figure: Figure;
  fontSize: number;
  color: string;
  icon?: IconName;
}

function HudFigure({ figure, fontSize, color, icon }: HudFigureProps): ReactElement {
  return (
    <View
      accessible
      aria-label={figure.accessibilityLabel}
      style={[styles.figure, { minWidth: fontSize * THREE_DIGIT_WIDTH_EM }]}
    >
      <View style={styles.label}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <AppText variant="label" color={color}>
          {figure.label}
        </AppText>
      </View>
      <Digits value={figure.value} fontSize={fontSize} color={color} />
    </View>
  );
}

interface HudFiguresProps {
  reading: PrimaryReading;
  currentSpeedKmh: number | null;
  isSpeeding?: boolean;
}

/** Average, current speed and limit, as large as the parent allows. It does not mirror them. */
export function HudFigures({
  reading,
  currentSpeedKmh,
  isSpeeding,
}: HudFiguresProps): ReactElement {
  const i18n = useI18n();
  const [size, handleLayout] = useMeasuredSize(INITIAL_SIZE);
  const layout = calculateHudLayout(size);
  const primaryFigure = createSpeedFigure(reading.label, reading.speedKmh, i18n);
  const secondaryFigure = reading.isAverage
    ? createSpeedFigure(i18n.messages.drive.current, currentSpeedKmh, i18n)
    : createSpeedFigure(i18n.messages.drive.average, null, i18n);

  return (
    <View onLayout={handleLayout} style={[styles.figures, layout.isLandscape && styles.row]}>
      <FixedTextScaleContext value={layout.textScale}>
        <HudFigure
          figure={primaryFigure}
          fontSize={layout.primaryFontSize}
          color={PALETTES.night.tones[reading.figureTone].text}
          icon={reading.statusIcon}
        />
        <View style={[styles.figure, { gap: layout.gap }]}>
          <HudFigure
            figure={secondaryFigure}
            fontSize={layout.secondaryFontSize}
            color={
              reading.isAverage && isSpeeding ? PALETTES.night.tones.red.text : HUD_COLORS.text
            }
          />
          <View style={reading.limitKmh === null && styles.dimmed}>
            <LimitSign limitKmh={reading.limitKmh} size={layout.signSize} />
          </View>
        </View>
      </FixedTextScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly' },
  dimmed: { opacity: 0.25 },
  row: { flexDirection: 'row' },
  figure: { alignItems: 'center' },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
});
