import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useReduceMotion } from '@/hooks/use-reduce-motion';
import { usePalette } from '@/theme/theme.context';
import { RADII } from '@/theme/tokens';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;
const ANIMATION_DURATION_MS = 140;

/** The state of a `SwitchRow`. It is drawn here because Android's `Switch` is too small for a glance. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const palette = usePalette();
  const duration = useReduceMotion() ? 0 : ANIMATION_DURATION_MS;
  const toValue = isOn ? THUMB_TRAVEL : 0;
  const [offset] = useState(() => new Animated.Value(toValue));

  useEffect(() => {
    Animated.timing(offset, { toValue, duration, useNativeDriver: true }).start();
    return () => offset.stopAnimation();
  }, [offset, toValue, duration]);

  const backgroundColor = offset.interpolate({
    inputRange: [0, THUMB_TRAVEL],
    outputRange: [palette.switchTrack, palette.primary],
  });
  return (
    <Animated.View style={[styles.track, { backgroundColor }]}>
      <Animated.View
        style={[
          styles.thumb,
          { transform: [{ translateX: offset }], backgroundColor: palette.onPrimary },
        ]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.pill },
});
