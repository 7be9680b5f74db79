import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/palettes';
import { usePalette } from '@/theme/theme.context';
import { RADII, SPACING } from '@/theme/tokens';

export interface RoadIllustrationProps {
  icon: IconName;
  tone?: Tone;
}

/** A gantry with one camera per lane. Its origin is the middle of the road below it. */
function Gantry({ transform, color }: { transform: string; color: string }): ReactElement {
  return (
    <G transform={transform} fill={color}>
      <Path
        d="M-96 0V-104a12 12 0 0 1 12-12H84a12 12 0 0 1 12 12V0"
        fill="none"
        stroke={color}
        strokeWidth={7}
        strokeLinecap="round"
      />
      {[-52, 0, 52].map((x) => (
        <Rect key={x} x={x - 9} y={-116} width={18} height={17} rx={4} />
      ))}
    </G>
  );
}

/** A motorway section between two gantries, with the step's icon in a corner. */
export function RoadIllustration({ icon, tone = 'neutral' }: RoadIllustrationProps): ReactElement {
  const palette = usePalette();
  const colors = palette.tones[tone];
  const routeColor = tone === 'neutral' ? palette.tones.green.arc : palette.switchTrack;

  return (
    <Card aria-hidden tone={tone} style={styles.card}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 340 190"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d="M0 84 34 66l26 14 32-22 44 26 34 4 40-8 34-26 30 18 28-20 38 26V190H0Z"
          fill={colors.border}
          fillOpacity={0.4}
        />
        <Rect y={88} width={340} height={102} fill={colors.border} fillOpacity={0.45} />
        <Path d="M164 88h12L306 190H34Z" fill={palette.page} />
        <Path d="M142 105h56l58 46H84Z" fill={routeColor} fillOpacity={0.2} />
        <Path
          d="M125 190 168 88M215 190 172 88"
          stroke={palette.switchTrack}
          strokeWidth={2}
          strokeDasharray="22 14 16 11 11 8 7 6 4 20"
        />
        <Gantry transform="translate(170 105) scale(0.32)" color={colors.arc} />
        <Gantry transform="translate(170 151)" color={colors.arc} />
        <Path
          d="M170 138l19 42-19-10-19 10Z"
          fill={routeColor}
          stroke={palette.page}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[styles.badge, { backgroundColor: palette.card, borderColor: colors.border }]}>
        <Icon name={icon} size={22} color={colors.icon} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', aspectRatio: 340 / 190 },
  badge: {
    width: 44,
    height: 44,
    margin: SPACING.medium,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.input,
  },
});
