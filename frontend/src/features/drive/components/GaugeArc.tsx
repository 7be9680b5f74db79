import { clampValue } from '@tratta/core';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/theme/theme.context';
import { ARC_HEIGHT_RATIO } from '../utils/gauge-layout';
import type { PrimaryReading } from '../utils/primary-reading';

const SWEEP_DEG = 240;
const RADIUS = 46;
const STROKE_WIDTH = 4.6;
const TICK_HALF_LENGTH = 3.6;
const MAX_CURRENT_SPEED_KMH = 160;

/** An average's scale is narrow, so that a few km/h around the limit are visible. */
const AVERAGE_RANGE_KMH = { belowLimit: 60, aboveLimit: 20 };

function calculateFraction(speedKmh: number, { isAverage, limitKmh }: PrimaryReading): number {
  const [minKmh, maxKmh] =
    isAverage && limitKmh !== null
      ? [limitKmh - AVERAGE_RANGE_KMH.belowLimit, limitKmh + AVERAGE_RANGE_KMH.aboveLimit]
      : [0, MAX_CURRENT_SPEED_KMH];
  return clampValue((speedKmh - minKmh) / (maxKmh - minKmh), 0, 1);
}

function formatPoint(fraction: number, radius: number): string {
  const angleRad = ((fraction - 0.5) * SWEEP_DEG * Math.PI) / 180;
  return `${50 + radius * Math.sin(angleRad)} ${50 - radius * Math.cos(angleRad)}`;
}

function createArcPath(fraction: number): string {
  const largeArcFlag = fraction * SWEEP_DEG > 180 ? 1 : 0;
  return `M${formatPoint(0, RADIUS)} A${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${formatPoint(fraction, RADIUS)}`;
}

function createTickPath(fraction: number): string {
  return `M${formatPoint(fraction, RADIUS - TICK_HALF_LENGTH)} L${formatPoint(fraction, RADIUS + TICK_HALF_LENGTH)}`;
}

export function GaugeArc({
  reading,
  diameter,
}: {
  reading: PrimaryReading;
  diameter: number;
}): ReactElement {
  const palette = usePalette();
  const { speedKmh, limitKmh, tone } = reading;
  const stroke = {
    fill: 'none',
    stroke: palette.tones[tone].arc,
    strokeWidth: STROKE_WIDTH,
    strokeLinecap: 'round',
  } as const;

  return (
    <Svg
      width={diameter}
      height={diameter * ARC_HEIGHT_RATIO}
      viewBox={`0 0 100 ${100 * ARC_HEIGHT_RATIO}`}
    >
      <Path {...stroke} d={createArcPath(1)} strokeOpacity={0.2} />
      {speedKmh !== null && (
        <Path {...stroke} d={createArcPath(calculateFraction(speedKmh, reading))} />
      )}
      {limitKmh !== null && (
        <Path
          {...stroke}
          d={createTickPath(calculateFraction(limitKmh, reading))}
          stroke={palette.text}
          strokeWidth={1.3}
        />
      )}
    </Svg>
  );
}
