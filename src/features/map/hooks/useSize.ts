import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's size. A hidden tab measures as nothing, so the last real size stands. */
export function useSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }
  return { ...size, onLayout };
}
