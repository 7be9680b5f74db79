import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Palette } from '@/theme/palettes';
import { usePalette } from '@/theme/theme.context';
import { RADII, SPACING } from '@/theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

interface ButtonProps {
  label: string;
  onPress?: () => void;
  variant?: ButtonVariant;
  isBusy?: boolean;
  isDisabled?: boolean;
}

function getButtonColors(variant: ButtonVariant, palette: Palette): { fill: string; text: string } {
  switch (variant) {
    case 'primary':
      return { fill: palette.primary, text: palette.onPrimary };
    case 'secondary':
      return { fill: palette.border, text: palette.text };
    case 'destructive':
      return { fill: palette.tones.red.text, text: palette.page };
    case 'text':
      return { fill: 'transparent', text: palette.accent };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isBusy = false,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const colors = getButtonColors(variant, usePalette());
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isBusy || isDisabled}
      aria-busy={isBusy}
      style={[
        styles.button,
        variant !== 'text' && styles.filled,
        { backgroundColor: colors.fill },
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors.text} />}
      <AppText variant="row" color={colors.text} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.small,
    borderRadius: RADII.button,
  },
  filled: { minHeight: 52 },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
