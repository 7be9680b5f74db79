import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

type TouchableProps = Omit<PressableProps, 'style'> & {
  /** The accessibility label. */
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: labelled, large enough for a thumb, and dimmed while pressed. */
export function Touchable({
  label,
  role = 'button',
  style,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
