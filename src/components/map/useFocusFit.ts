import { useEffect, useEffectEvent, useRef } from 'react';

import { type Camera, fitCamera, NO_PADDING, type Size } from './camera';
import { CONTROL_SIZES } from './MapControls';
import type { AreaMapProps } from './types';

/**
 * Calls `moveCamera` to fit `focus` whenever it changes. A change of size or padding fits it again
 * only until the user moves the camera, which the caller reports through the returned function.
 */
export function useFocusFit(
  { focus, focusKey, padding = NO_PADDING, accessory }: AreaMapProps,
  size: Size | null,
  moveCamera: (camera: Camera) => void,
): () => void {
  const hasUserMoved = useRef(false);
  const fitFocus = useEffectEvent(() => {
    if (!size || hasUserMoved.current) return;
    const bottom = padding.bottom + (accessory ? CONTROL_SIZES.accessory.height : 0);
    moveCamera(fitCamera(focus, size, { top: padding.top, bottom }));
  });

  useEffect(() => {
    hasUserMoved.current = false;
  }, [focus.lat, focus.lng, focus.radiusM, focusKey]);

  useEffect(() => {
    fitFocus();
  }, [focus.lat, focus.lng, focus.radiusM, focusKey, size, padding.top, padding.bottom]);

  return () => {
    hasUserMoved.current = true;
  };
}
