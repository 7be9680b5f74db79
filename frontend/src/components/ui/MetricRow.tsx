import { Fragment, use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFrameLayout } from '@/hooks/use-frame-layout';
import type { Figure } from '@/i18n/figures';
import { usePalette } from '@/theme/theme.context';
import { SPACING } from '@/theme/tokens';
import { AppText, FixedTextScaleContext } from './AppText';
import { Digits } from './Digits';
import { Divider } from './Divider';

export function MetricRow({
  figures,
  fontSize,
}: {
  figures: Figure[];
  fontSize: number;
}): ReactElement {
  const palette = usePalette();
  const { hasLargeText } = useFrameLayout();
  const isColumn = use(FixedTextScaleContext) === null && hasLargeText;

  return (
    <View style={isColumn ? styles.column : styles.row}>
      {figures.map(({ label, value, unit, accessibilityLabel, isOverLimit }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <View
            accessible
            aria-label={accessibilityLabel}
            style={[styles.metric, !isColumn && styles.fill]}
          >
            <View style={styles.value}>
              <Digits
                value={value}
                fontSize={isColumn ? fontSize * 1.5 : fontSize}
                color={isOverLimit ? palette.tones.red.text : palette.text}
              />
              {unit !== null && (
                <AppText variant="unit" isSecondary>
                  {unit}
                </AppText>
              )}
            </View>
            <AppText variant="caption" isSecondary isCentered>
              {label}
            </AppText>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { gap: SPACING.small },
  metric: { alignItems: 'center', gap: 2 },
  fill: { flex: 1 },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
});
