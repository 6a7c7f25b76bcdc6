import { act, fireEvent, screen } from '@testing-library/react-native';
// Mocks Reanimated, which must happen before the gesture handler loads.
import 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  fitCamera,
  NO_PADDING,
  type Point,
  toScreenPoint,
  toWorldPoint,
} from '@/components/map/camera';
import type { Circle, MapPadding } from '@/components/map/types';
import type { LatLng } from '@/domain/geo/distance';

const MAP_SIZE = { width: 390, height: 700 };

/** Gives a map its size, which Jest's renderer never reports. */
export async function layOutMap(testId = 'grid-map'): Promise<void> {
  await fireEvent(await screen.findByTestId(testId), 'layout', {
    nativeEvent: { layout: MAP_SIZE },
  });
}

/** Taps the grid map at `point`, measured from its top left corner. */
export async function tapMap(point: Point): Promise<void> {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('map-tap'), [{ ...point, state: State.ACTIVE }]),
  );
}

/** Returns where a map that has fitted `focus` draws `position`. */
export function getMapPoint(
  position: LatLng,
  focus: Circle,
  padding: MapPadding = NO_PADDING,
): Point {
  const { x, y } = toScreenPoint(fitCamera(focus, MAP_SIZE, padding), toWorldPoint(position));
  return { x: x + MAP_SIZE.width / 2, y: y + MAP_SIZE.height / 2 };
}
