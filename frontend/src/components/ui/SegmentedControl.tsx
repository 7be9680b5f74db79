import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFrameLayout } from '@/hooks/use-frame-layout';
import { usePalette } from '@/theme/theme.context';
import { RADII, SPACING } from '@/theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  /** The label of each value, in display order. */
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const palette = usePalette();
  const { hasLargeText } = useFrameLayout();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        !hasLargeText && styles.row,
        { backgroundColor: palette.inset, borderColor: palette.border },
      ]}
    >
      {(Object.keys(options) as Value[]).map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            label={options[option]}
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={!hasLargeText && styles.fill}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: palette.primary }]}>
              <AppText
                variant="strong"
                color={isSelected ? palette.onPrimary : palette.secondaryText}
                isCentered
              >
                {options[option]}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderWidth: 1, borderRadius: RADII.input },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    margin: 3,
    padding: SPACING.extraSmall,
    borderRadius: RADII.input - 3,
  },
});
