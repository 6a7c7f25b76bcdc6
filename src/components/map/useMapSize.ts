import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from './camera';

/** Returns the map view's size, null before its first layout, and its `onLayout` handler. */
export function useMapSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen can report an empty layout, which must not reset the camera.
    const isEmpty = width === 0 || height === 0;
    if (!isEmpty && (width !== size?.width || height !== size.height)) setSize({ width, height });
  }

  return [size, handleLayout];
}
