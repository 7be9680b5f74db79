import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { NO_FIGURE } from '@/i18n/format';

interface DigitsProps {
  value: string;
  fontSize: number;
  color: string;
}

/** A figure in tabular digits. Its size does not follow the system font scale. */
export function Digits({ value, fontSize, color }: DigitsProps): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      ellipsizeMode="clip"
      style={[
        styles.digits,
        // iOS clips glyphs in a line shorter than the font's own, so margins remove the leading.
        {
          color,
          fontSize,
          lineHeight: fontSize * 1.2,
          marginVertical: fontSize * -0.08,
          letterSpacing: fontSize * -0.008,
        },
        value === NO_FIGURE && styles.placeholder,
      ]}
    >
      {value}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: { fontWeight: '800', fontVariant: ['tabular-nums'], includeFontPadding: false },
  placeholder: { fontWeight: '400', opacity: 0.6 },
});
