import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's width, 0 until measured, and its `onLayout` handler. A covered screen keeps its last width. */
export function useMeasuredWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
}
