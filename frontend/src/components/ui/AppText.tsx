import { createContext, use, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { usePalette } from '@/theme/theme.context';
import { TYPOGRAPHY, type TextVariant } from '@/theme/tokens';

/** Titles stop growing here, so that one word still fits the narrowest phone. */
const MAX_SCALED_FONT_SIZE = 40;

/** On a screen that never scrolls, this multiplier replaces the system font scale. */
export const FixedTextScaleContext = createContext<number | null>(null);

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: string;
  isSecondary?: boolean;
  isCentered?: boolean;
};

export function AppText({
  variant = 'body',
  color,
  isSecondary,
  isCentered,
  style,
  ...props
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const fixedScale = use(FixedTextScaleContext);
  const typography = TYPOGRAPHY[variant];

  return (
    <Text
      allowFontScaling={fixedScale === null}
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / typography.fontSize}
      style={[
        typography,
        { color: color ?? (isSecondary ? palette.secondaryText : palette.text) },
        fixedScale !== null && {
          fontSize: typography.fontSize * fixedScale,
          lineHeight: typography.lineHeight * fixedScale,
        },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
