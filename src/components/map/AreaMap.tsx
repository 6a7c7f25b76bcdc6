import { type ReactElement, useCallback, useState } from 'react';

import { useIsOffline } from '@/hooks/useIsOffline';
import { useServices } from '@/hooks/useServices';

import { GridMap } from './grid/GridMap';
import type { AreaMapProps } from './types';

/** Fills its parent with the tile map, or with the grid when tiles are absent or fail to load. */
export function AreaMap(props: AreaMapProps): ReactElement {
  const { TileMap } = useServices();
  const isOffline = useIsOffline();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const handleLoadError = useCallback(() => setHasLoadFailed(true), []);

  // The Scan tab stays mounted, so a failure must not outlive the loss of network that caused it.
  if (isOffline && hasLoadFailed) setHasLoadFailed(false);

  if (!TileMap || isOffline || hasLoadFailed) return <GridMap {...props} />;
  return <TileMap {...props} onLoadError={handleLoadError} />;
}
