import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { COLORS } from '../ui/colors';
import { BUTTON_STRIP_HEIGHT } from './use-screen-layout';

interface ControlsButtonProps {
  hasSystemInsets: boolean;
  onPress: () => void;
}

/** Sits in the top inset, or in the left one when there is none, so it covers nothing of the app. */
export function ControlsButton({ hasSystemInsets, onPress }: ControlsButtonProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isInTopInset = insets.top > 0;
  const stripHeight = hasSystemInsets ? BUTTON_STRIP_HEIGHT : insets.top;
  const bounds = isInTopInset
    ? { top: insets.top - stripHeight, height: stripHeight }
    : { left: 0, width: insets.left, height: insets.left };

  return (
    <Pressable
      id="simulator-button"
      role="button"
      aria-label="Open simulator controls"
      onPress={onPress}
      style={({ pressed }) => [styles.target, bounds, pressed && styles.pressed]}
    >
      <View style={styles.pill}>
        <Icon name="options" size={14} color={COLORS.onPrimary} />
        {isInTopInset && (
          <AppText variant="strong" style={styles.title}>
            Simulator
          </AppText>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 1,
  },
  pressed: { opacity: 0.6 },
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxHeight: 28,
    paddingHorizontal: 10,
    borderRadius: 14,
    backgroundColor: COLORS.primary,
  },
  title: { color: COLORS.onPrimary, fontSize: 12 },
});
