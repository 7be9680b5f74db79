import { createContext, use, type ReactElement } from 'react';
import { Text, useWindowDimensions, type TextProps } from 'react-native';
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

/** Applies the font scale itself, because Android does not limit a scaled `lineHeight`. */
export function AppText({
  variant = 'body',
  color,
  isSecondary,
  isCentered,
  maxFontSizeMultiplier,
  style,
  ...props
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const typography = TYPOGRAPHY[variant];
  const maxScale = maxFontSizeMultiplier ?? MAX_SCALED_FONT_SIZE / typography.fontSize;
  const scale = use(FixedTextScaleContext) ?? Math.min(fontScale, maxScale);

  return (
    <Text
      allowFontScaling={false}
      style={[
        typography,
        {
          color: color ?? (isSecondary ? palette.secondaryText : palette.text),
          fontSize: typography.fontSize * scale,
          lineHeight: typography.lineHeight * scale,
        },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
