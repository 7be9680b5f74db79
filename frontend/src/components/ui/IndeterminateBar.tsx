import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useReduceMotion } from '@/hooks/use-reduce-motion';
import { usePalette } from '@/theme/theme.context';
import { RADII } from '@/theme/tokens';

const CYCLE_DURATION_MS = 1400;

/** A progress bar for work of unknown size. */
export function IndeterminateBar({ label }: { label: string }): ReactElement {
  const palette = usePalette();
  const isMotionReduced = useReduceMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) return;
    const animation = Animated.loop(
      Animated.timing(phase, { toValue: 1, duration: CYCLE_DURATION_MS, useNativeDriver: false }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, phase]);

  const left = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: ['0%', '65%', '0%'] });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-busy
      style={[styles.track, { backgroundColor: palette.border }]}
    >
      <Animated.View style={[styles.segment, { left, backgroundColor: palette.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, marginVertical: 5, borderRadius: RADII.pill },
  segment: { width: '35%', height: '100%', borderRadius: RADII.pill },
});
