import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { COLORS } from './colors';

interface ControlButtonProps {
  title: string;
  icon: IconName;
  onPress: () => void;
  /** When given, the button is one option of a radio group. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ControlButton(props: ControlButtonProps): ReactElement {
  const { title, icon, onPress, isSelected, style } = props;
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      hitSlop={4}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isSelected && styles.selected,
        pressed && styles.pressed,
        style,
      ]}
    >
      <Icon name={icon} size={16} color={isSelected ? COLORS.onPrimary : COLORS.accent} />
      <AppText variant="strong" style={isSelected && styles.selectedTitle}>
        {title}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    minHeight: 36,
    paddingHorizontal: 11,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.inset,
  },
  selected: { borderColor: COLORS.primary, backgroundColor: COLORS.primary },
  selectedTitle: { color: COLORS.onPrimary },
  pressed: { opacity: 0.6 },
});
