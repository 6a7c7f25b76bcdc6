import BottomSheet from '@gorhom/bottom-sheet';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
  useDeferredValue,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { type LayoutChangeEvent, useWindowDimensions, View } from 'react-native';

import { BottomBar } from '@/components/ui/Screen';
import { SHADOWS } from '@/constants/shadows';
import { useColors } from '@/hooks/useTheme';

import { AreaMap } from './AreaMap';
import type { AreaMapProps } from './types';

const SNAP_INDEX = { collapsed: 0, half: 1, expanded: 2 };
const COLLAPSED_HEIGHT = 84;
const HALF_SHARE_OF_WINDOW = 0.4;
const SHEET_RADIUS = 20;

export interface MapSheetHandle {
  /** Moves the sheet to its opening height, where the map and the sheet both show. */
  showMap: () => void;
  expandSheet: () => void;
}

interface MapSheetLayoutProps extends PropsWithChildren {
  map: Omit<AreaMapProps, 'padding'>;
  /** Floats over the top of the map. */
  mapOverlay?: ReactNode;
  /** Stays above the sheet's scrolling content. */
  sheetHeader?: ReactNode;
  bottomBar?: ReactNode;
  ref?: Ref<MapSheetHandle>;
}

/** Renders `children` in time slices after the map, so that the two never make one long task. */
function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(children, null);
}

/** A map under a draggable sheet. The child is a `MapSheetScrollView` or a `MapSheetList`. */
export function MapSheetLayout({
  map,
  mapOverlay,
  sheetHeader,
  bottomBar,
  ref,
  children,
}: MapSheetLayoutProps): ReactElement {
  const colors = useColors();
  const sheetRef = useRef<BottomSheet>(null);
  const [snapIndex, setSnapIndex] = useState(SNAP_INDEX.half);
  const isCollapsed = snapIndex === SNAP_INDEX.collapsed;
  // In a hidden screen with no height the sheet loses its stop, so it mounts afresh at `openingIndex`.
  const [openingIndex, setOpeningIndex] = useState<number | null>(SNAP_INDEX.half);
  const halfHeight = Math.round(useWindowDimensions().height * HALF_SHARE_OF_WINDOW);
  const snapPoints = useMemo(() => [COLLAPSED_HEIGHT, halfHeight, '100%'], [halfHeight]);

  useImperativeHandle(ref, () => ({
    showMap: () => sheetRef.current?.snapToIndex(SNAP_INDEX.half),
    expandSheet: () => sheetRef.current?.snapToIndex(SNAP_INDEX.expanded),
  }));

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    setOpeningIndex(nativeEvent.layout.height === 0 ? null : (openingIndex ?? snapIndex));
  }

  return (
    <>
      <View className="flex-1 overflow-hidden" onLayout={handleLayout}>
        <AreaMap
          {...map}
          padding={{ top: 0, bottom: isCollapsed ? COLLAPSED_HEIGHT : halfHeight }}
        />
        <View pointerEvents="box-none" className="absolute inset-x-3 top-3">
          {mapOverlay}
        </View>
        {openingIndex !== null && (
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            index={openingIndex}
            snapPoints={snapPoints}
            enableDynamicSizing={false}
            animateOnMount={false}
            onChange={setSnapIndex}
            backgroundStyle={[
              SHADOWS.sheet,
              {
                backgroundColor: colors.page,
                borderRadius: SHEET_RADIUS,
                borderBottomLeftRadius: 0,
                borderBottomRightRadius: 0,
                borderTopWidth: 1,
                borderColor: colors.line,
              },
            ]}
            handleIndicatorStyle={{ backgroundColor: colors.handle, width: 56, height: 5 }}
          >
            {sheetHeader ? <View className="px-4 pb-3">{sheetHeader}</View> : null}
            <Deferred>{children}</Deferred>
          </BottomSheet>
        )}
      </View>
      {bottomBar ? <BottomBar>{bottomBar}</BottomBar> : null}
    </>
  );
}
