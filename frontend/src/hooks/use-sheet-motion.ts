import { useEffect, useMemo, useState } from 'react';
import { Animated, PanResponder, type GestureResponderHandlers } from 'react-native';
import { useReduceMotion } from './use-reduce-motion';

const ENTRY_OFFSET = 120;
const DISMISS_DISTANCE = 80;

interface SheetMotion {
  offsetY: Animated.Value;
  dragHandlers: GestureResponderHandlers;
}

function animateToOrigin(offsetY: Animated.Value): void {
  Animated.spring(offsetY, {
    toValue: 0,
    bounciness: 0,
    speed: 20,
    useNativeDriver: true,
  }).start();
}

/** Slides a bottom sheet in, and calls `onDismiss` when it is dragged down. */
export function useSheetMotion(onDismiss: () => void): SheetMotion {
  const isMotionReduced = useReduceMotion();
  const [offsetY] = useState(() => new Animated.Value(ENTRY_OFFSET));

  useEffect(() => {
    if (isMotionReduced) offsetY.setValue(0);
    else animateToOrigin(offsetY);
    return () => offsetY.stopAnimation();
  }, [isMotionReduced, offsetY]);

  const panResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => offsetY.setValue(Math.max(0, dy)),
        onPanResponderEnd: (_event, { dy }) =>
          dy > DISMISS_DISTANCE ? onDismiss() : animateToOrigin(offsetY),
      }),
    [offsetY, onDismiss],
  );

  return { offsetY, dragHandlers: panResponder.panHandlers };
}
