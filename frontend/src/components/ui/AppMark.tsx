import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { PALETTES } from '@/theme/palettes';

/** The app icon: a gantry over a heading arrow. */
export function AppMark({ size }: { size: number }): ReactElement {
  const { page, border, accent, tones } = PALETTES.night;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect
        x={1}
        y={1}
        width={98}
        height={98}
        rx={24}
        fill={page}
        stroke={border}
        strokeWidth={1.5}
      />
      <Path
        d="M24 76V30a6 6 0 0 1 6-6h40a6 6 0 0 1 6 6v46"
        fill="none"
        stroke={accent}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path d="M50 39 66 77 50 68 34 77Z" fill={tones.green.arc} />
    </Svg>
  );
}
