import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Tone } from '@/theme/palettes';
import { usePalette } from '@/theme/theme.context';
import { RADII } from '@/theme/tokens';

export function Card({ tone, style, ...props }: ViewProps & { tone?: Tone }): ReactElement {
  const palette = usePalette();
  const { fill, border } = tone
    ? palette.tones[tone]
    : { fill: palette.card, border: palette.border };
  return (
    <View style={[styles.card, { backgroundColor: fill, borderColor: border }, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADII.card, overflow: 'hidden' },
});
