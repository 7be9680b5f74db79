import type { ReactElement } from 'react';
import { Polygon } from 'react-native-svg';
import { SIGN_COLORS } from '@/theme/palettes';
import { RoadSign } from './RoadSign';

/** A road code in the green octagon of Italian motorway signs. */
export function RoadBadge({ road, size }: { road: string; size: number }): ReactElement {
  const fontRatio = Math.min(0.38, 0.93 / road.length);
  return (
    <RoadSign
      label={road}
      text={road}
      textColor={SIGN_COLORS.white}
      size={size}
      fontRatio={fontRatio}
    >
      <Polygon
        points="29.3,0 70.7,0 100,29.3 100,70.7 70.7,100 29.3,100 0,70.7 0,29.3"
        fill={SIGN_COLORS.green}
      />
      <Polygon
        points="32.2,7 67.8,7 93,32.2 93,67.8 67.8,93 32.2,93 7,67.8 7,32.2"
        fill="none"
        stroke={SIGN_COLORS.white}
        strokeWidth={3.5}
      />
    </RoadSign>
  );
}
