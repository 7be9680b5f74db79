import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { useReduceMotion } from '@/hooks/use-reduce-motion';
import { usePalette } from '@/theme/theme.context';
import { RADII } from '@/theme/tokens';

const CYCLE_DURATION_MS = 1400;
const SEGMENT_SIZE = { width: 96, height: 10 };

/** A progress bar for work of unknown size. */
export function IndeterminateBar({ label }: { label: string }): ReactElement {
  const palette = usePalette();
  const isMotionReduced = useReduceMotion();
  const [{ width }, handleLayout] = useMeasuredSize(SEGMENT_SIZE);
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) return;
    const animation = Animated.loop(
      Animated.timing(phase, { toValue: 1, duration: CYCLE_DURATION_MS, useNativeDriver: true }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, phase]);

  const translateX = phase.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [0, width - SEGMENT_SIZE.width, 0],
  });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-busy
      onLayout={handleLayout}
      style={[styles.track, { backgroundColor: palette.border }]}
    >
      <Animated.View
        style={[styles.segment, { backgroundColor: palette.primary, transform: [{ translateX }] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { marginVertical: SEGMENT_SIZE.height / 2, borderRadius: RADII.pill },
  segment: { ...SEGMENT_SIZE, borderRadius: RADII.pill },
});
