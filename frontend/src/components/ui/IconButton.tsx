import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = ComponentProps<typeof Touchable> & { icon: IconName; color?: string };

export function IconButton({ icon, color, style, ...props }: IconButtonProps): ReactElement {
  return (
    <Touchable style={[styles.button, style, props.disabled && styles.disabled]} {...props}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADII.pill },
  disabled: { opacity: 0.35 },
});
