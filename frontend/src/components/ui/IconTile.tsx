import { use, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/theme/palettes';
import { usePalette } from '@/theme/theme.context';
import { FixedTextScaleContext } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
}

/** The large icon above a message. */
export function IconTile({ icon, size = 72, tone = 'neutral' }: IconTileProps): ReactElement {
  const palette = usePalette();
  const sideLength = size * (use(FixedTextScaleContext) ?? 1);
  return (
    <Card
      tone={tone}
      style={[styles.tile, { width: sideLength, height: sideLength, borderRadius: sideLength / 4 }]}
    >
      <Icon name={icon} size={size / 2} color={palette.tones[tone].icon} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
