import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size and its `onLayout` handler. `initialSize` applies until the first layout. */
export function useMeasuredSize(initialSize: Size): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(initialSize);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A view in a hidden screen measures 0 × 0.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return [size, handleLayout];
}
