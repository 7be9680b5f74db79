import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Digits } from '@/components/ui/Digits';
import type { Figure } from '@/i18n/figures';
import { usePalette } from '@/theme/theme.context';
import { useDriveLayout } from '../hooks/drive-layout.context';

const FONT_SIZE = 62;

export function LargeFigure({ label, value, unit, accessibilityLabel }: Figure): ReactElement {
  const palette = usePalette();
  const { scale, isCompact } = useDriveLayout();
  return (
    <View accessible aria-label={accessibilityLabel}>
      <AppText variant="label" isSecondary>
        {label}
      </AppText>
      <View style={styles.value}>
        <Digits value={value} fontSize={FONT_SIZE * scale} color={palette.text} />
        <AppText variant={isCompact ? 'unit' : 'strong'} isSecondary style={styles.unit}>
          {unit}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  unit: { flexShrink: 1 },
});
