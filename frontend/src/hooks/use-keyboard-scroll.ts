import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollViewInstance } from 'react-native';

interface KeyboardScroll {
  scrollRef: RefObject<ScrollViewInstance | null>;
  /** The `onLayout` handler of the target, a direct child of the scroll view. */
  handleTargetLayout: (event: LayoutChangeEvent) => void;
}

/** Scrolls a target view to the top of its scroll view when the keyboard opens. */
export function useKeyboardScroll(): KeyboardScroll {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const targetY = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollTo({ y: targetY.current }),
    );
    return () => subscription.remove();
  }, []);

  return {
    scrollRef,
    handleTargetLayout: (event) => {
      targetY.current = event.nativeEvent.layout.y;
    },
  };
}
