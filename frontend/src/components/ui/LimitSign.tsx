import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import { createSpeedFigure } from '@/i18n/figures';
import { useI18n } from '@/i18n/use-i18n';
import { SIGN_COLORS } from '@/theme/palettes';
import { RoadSign } from './RoadSign';

export function LimitSign({
  limitKmh,
  size,
}: {
  limitKmh: number | null;
  size: number;
}): ReactElement {
  const i18n = useI18n();
  const { value, accessibilityLabel } = createSpeedFigure(
    i18n.messages.common.limit,
    limitKmh,
    i18n,
  );
  return (
    <RoadSign
      label={accessibilityLabel}
      text={value}
      textColor={SIGN_COLORS.black}
      size={size}
      fontRatio={value.length > 2 ? 0.345 : 0.42}
    >
      <Circle
        cx={50}
        cy={50}
        r={44.5}
        fill={SIGN_COLORS.white}
        stroke={SIGN_COLORS.red}
        strokeWidth={11}
      />
    </RoadSign>
  );
}
