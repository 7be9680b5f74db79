import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollViewInstance } from 'react-native';

interface KeyboardScroll {
  scrollRef: RefObject<ScrollViewInstance | null>;
  /** The `onLayout` handler of the scroll view, which on Android shrinks after the keyboard opens. */
  handleScrollLayout: () => void;
  /** The `onLayout` handler of the target, a direct child of the scroll view. */
  handleTargetLayout: (event: LayoutChangeEvent) => void;
}

/** Scrolls a target view to the top of its scroll view when the keyboard opens. */
export function useKeyboardScroll(): KeyboardScroll {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const targetY = useRef(0);

  const scrollToTarget = useCallback(() => {
    if (Keyboard.isVisible()) scrollRef.current?.scrollTo({ y: targetY.current });
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToTarget);
    return () => subscription.remove();
  }, [scrollToTarget]);

  return {
    scrollRef,
    handleScrollLayout: scrollToTarget,
    handleTargetLayout: (event) => {
      targetY.current = event.nativeEvent.layout.y;
    },
  };
}
