import Ionicons from '@expo/vector-icons/Ionicons';
import { use, type ComponentProps, type ReactElement } from 'react';
import { usePalette } from '@/theme/theme.context';
import { FixedTextScaleContext } from './AppText';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the surrounding control or text carries the accessibility label. */
export function Icon({ name, size = 20, color }: IconProps): ReactElement {
  const palette = usePalette();
  const scale = use(FixedTextScaleContext) ?? 1;
  return <Ionicons aria-hidden name={name} size={size * scale} color={color ?? palette.accent} />;
}
