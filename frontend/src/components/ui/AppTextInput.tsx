import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '@/theme/theme.context';
import { TYPOGRAPHY } from '@/theme/tokens';

const MAX_FONT_SCALE = 2;

export function AppTextInput({
  label,
  style,
  ...props
}: TextInputProps & { label: string }): ReactElement {
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      // In landscape, Android would replace the screen with the keyboard's own editor.
      disableFullscreenUI
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={palette.secondaryText}
      style={[styles.input, { color: palette.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, fontSize: TYPOGRAPHY.row.fontSize },
});
