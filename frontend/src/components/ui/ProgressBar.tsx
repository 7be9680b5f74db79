import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { usePalette } from '@/theme/theme.context';

interface ProgressBarProps {
  label: string;
  /** In [0, 1]. */
  progress: number;
  color: string;
  thickness?: number;
  /** Marks the current position with a dot. */
  hasMarker?: boolean;
}

export function ProgressBar({
  label,
  progress,
  color,
  thickness = 10,
  hasMarker,
}: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const height = thickness * 2;
  const [{ width }, handleLayout] = useMeasuredSize({ width: height, height });
  const bar = { y: thickness / 2, height: thickness, rx: thickness / 2 };
  const markerX = thickness + progress * (width - 2 * thickness);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      onLayout={handleLayout}
    >
      <Svg width="100%" height={height}>
        <Rect {...bar} width={width} fill={palette.border} />
        <Rect {...bar} width={hasMarker ? markerX : progress * width} fill={color} />
        {hasMarker && (
          <Circle
            cx={markerX}
            cy={thickness}
            r={thickness * 0.8}
            fill={palette.text}
            stroke={palette.card}
            strokeWidth={thickness * 0.35}
          />
        )}
      </Svg>
    </View>
  );
}
