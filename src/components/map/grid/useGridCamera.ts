import { useState } from 'react';
import {
  type ComposedGesture,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  type Camera,
  CAMERA_ANIMATION_MS,
  fromScreenPoint,
  getMetresPerPoint,
  getPaddedCentre,
  isDistantCamera,
  MAX_RESOLUTION,
  NO_PADDING,
  panCamera,
  type Point,
  type Size,
  toLatLng,
  toWorldPoint,
  zoomCamera,
} from '../camera';
import { handleMapPress } from '../layers';
import type { AreaMapProps } from '../types';
import { useFocusFit } from '../useFocusFit';
import { isRedrawDue } from './canvas';

const MAX_TAP_DISTANCE = 8;
const FLING_DURATION_S = 0.1;
const TIMING = { duration: CAMERA_ANIMATION_MS, easing: Easing.out(Easing.cubic) };

interface GridCamera {
  /** Changes on the UI thread, every frame of a gesture or animation. */
  liveCamera: SharedValue<Camera>;
  /** The camera that React last rendered for; null before the first fit. */
  drawnCamera: Camera | null;
  gesture: ComposedGesture;
  zoomBy: (factor: number) => void;
}

/** Drives the grid's camera from the map's `focus`, the zoom buttons and touch gestures. */
export function useGridCamera(props: AreaMapProps, size: Size | null): GridCamera {
  const { focus, padding = NO_PADDING, isInteractive = true, onCameraIdle } = props;
  const [drawnCamera, setDrawnCamera] = useState<Camera | null>(null);
  const liveCamera = useSharedValue(
    drawnCamera ?? { ...toWorldPoint(focus), resolution: MAX_RESOLUTION },
  );
  const requestedCamera = useSharedValue<Camera | null>(null);
  const centre = { x: (size?.width ?? 0) / 2, y: (size?.height ?? 0) / 2 };

  function handleIdle(camera: Camera): void {
    requestedCamera.set(camera);
    setDrawnCamera(camera);
    onCameraIdle?.(toLatLng(fromScreenPoint(camera, getPaddedCentre(padding))));
  }

  function handleTap(camera: Camera, screenPoint: Point): void {
    const position = toLatLng(fromScreenPoint(camera, screenPoint));
    handleMapPress(props, position, getMetresPerPoint(camera));
  }

  function animateCamera(target: Camera): void {
    'worklet';
    liveCamera.set(
      withTiming(target, TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(handleIdle, target);
      }),
    );
  }

  const markUserMove = useFocusFit(props, size, (target) => {
    if (drawnCamera && size && !isDistantCamera(drawnCamera, target, size)) {
      animateCamera(target);
    } else {
      liveCamera.set(target);
      handleIdle(target);
    }
  });

  useAnimatedReaction(
    () => liveCamera.get(),
    (camera) => {
      const requested = requestedCamera.get();
      if (!requested || !isRedrawDue(requested, camera)) return;
      requestedCamera.set(camera);
      scheduleOnRN(setDrawnCamera, camera);
    },
  );

  function startMove(): void {
    'worklet';
    cancelAnimation(liveCamera);
    scheduleOnRN(markUserMove);
  }

  const pan = usePanGesture({
    testID: 'map-pan',
    enabled: isInteractive,
    minDistance: MAX_TAP_DISTANCE,
    averageTouches: true,
    onActivate: startMove,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      liveCamera.set(panCamera(liveCamera.get(), { x: changeX, y: changeY }));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      const fling = { x: velocityX * FLING_DURATION_S, y: velocityY * FLING_DURATION_S };
      animateCamera(panCamera(liveCamera.get(), fling));
    },
  });
  const pinch = usePinchGesture({
    testID: 'map-pinch',
    enabled: isInteractive,
    onActivate: startMove,
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const anchor = { x: focalX - centre.x, y: focalY - centre.y };
      liveCamera.set(zoomCamera(liveCamera.get(), scaleChange, anchor));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(handleIdle, liveCamera.get());
    },
  });
  const tap = useTapGesture({
    testID: 'map-tap',
    enabled: isInteractive,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(handleTap, liveCamera.get(), { x: x - centre.x, y: y - centre.y });
    },
  });
  const gesture = useCompetingGestures(useSimultaneousGestures(pan, pinch), tap);

  function zoomBy(factor: number): void {
    markUserMove();
    animateCamera(zoomCamera(liveCamera.get(), factor, getPaddedCentre(padding)));
  }

  return { liveCamera, drawnCamera, gesture, zoomBy };
}
