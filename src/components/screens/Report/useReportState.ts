import { type RefObject, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapSheetHandle } from '@/components/map/MapSheetLayout';
import { toShopDot } from '@/components/map/shopDots';
import type { AreaMapProps, Circle } from '@/components/map/types';
import { CATCHMENT_RADIUS_M } from '@/domain/ideas/people';
import { type BusyZone, findBusiestZones } from '@/domain/scan/busiestZones';
import type { Competitor, ScanResult } from '@/domain/scan/types';

import type { ShopFilter } from './ShopsView';

export const REPORT_VIEWS = ['competitors', 'people', 'heatmap'] as const;

type ReportView = (typeof REPORT_VIEWS)[number];

const CLOSE_UP_RADIUS_M = 300;
const NO_SHOP = { shop: undefined, closeUp: undefined };

interface Selection {
  view: ReportView;
  filter?: ShopFilter | null;
  shop?: Competitor;
  zoneRank?: number;
  /** Replaces the whole scan as the camera's focus. */
  closeUp?: Circle;
}

interface ReportState extends Selection {
  zones: BusyZone[];
  map: AreaMapProps;
  selectView: (view: ReportView) => void;
  selectFilter: (filter: ShopFilter | null) => void;
  zoomToShop: (shop: Competitor) => void;
  closeShop: () => void;
  selectZone: (rank: number) => void;
}

/** Holds what the reader has selected in the report, and derives the map's layers from it. */
export function useReportState(
  scan: ScanResult,
  sheet: RefObject<MapSheetHandle | null>,
): ReportState {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<Selection>({ view: 'competitors' });
  const { view, filter, shop, zoneRank, closeUp } = selection;
  const isHeatmap = view === 'heatmap';
  const shops = (filter?.category ?? filter?.sector ?? scan).competitors;
  const dots = useMemo(() => shops.map(toShopDot), [shops]);
  const heat = useMemo(() => ({ cells: scan.heatCells, cellSizeM: scan.heatCellSizeM }), [scan]);
  const zones = useMemo(() => (isHeatmap ? findBusiestZones(scan) : []), [scan, isHeatmap]);
  const walkingRing = useMemo(
    () => ({ lat: scan.lat, lng: scan.lng, radiusM: CATCHMENT_RADIUS_M }),
    [scan],
  );

  // The sheet's rows render late, so a tap on one must merge into the latest selection.
  function updateSelection(changes: Partial<Selection>): void {
    setSelection((current) => ({ ...current, ...changes }));
  }

  function selectOnMap(changes: Partial<Selection>): void {
    updateSelection(changes);
    sheet.current?.showMap();
  }

  function selectView(nextView: ReportView): void {
    setSelection({ view: nextView });
    if (nextView === 'people') sheet.current?.expandSheet();
    else sheet.current?.showMap();
  }

  function selectDot(id: string | null): void {
    if (id === null) updateSelection({ shop: undefined });
    else selectOnMap({ shop: shops.find(({ placeId }) => placeId === id) });
  }

  const selectFilter = (nextFilter: ShopFilter | null): void =>
    selectOnMap({ ...NO_SHOP, filter: nextFilter });
  const closeShop = (): void => updateSelection(NO_SHOP);
  const selectZone = (rank: number): void =>
    selectOnMap({ zoneRank: rank === zoneRank ? undefined : rank });
  const zoomToShop = (nextShop: Competitor): void =>
    selectOnMap({ shop: nextShop, closeUp: { ...nextShop, radiusM: CLOSE_UP_RADIUS_M } });

  const selectedZone = zones.find(({ rank }) => rank === zoneRank);
  const zoneFocus = selectedZone && {
    ...selectedZone,
    radiusM: Math.max(CLOSE_UP_RADIUS_M, scan.radiusM / 2),
  };
  const layers: Partial<AreaMapProps> = isHeatmap
    ? {
        heat,
        markers: zones.map((zone) => ({
          ...zone,
          label: t('report.heatmap.markerLabel', { rank: zone.rank }),
        })),
        selectedMarkerRank: zoneRank,
        onMarkerPress: selectZone,
      }
    : { dots, selectedDotId: shop?.placeId, onDotPress: selectDot };
  const map = {
    label: t('report.mapLabel'),
    focus: zoneFocus ?? closeUp ?? scan,
    focusKey: view,
    pin: scan,
    radiusCircle: scan,
    walkingRing,
    areaNames: scan.localities,
    ...layers,
  };

  return { ...selection, zones, map, selectView, selectFilter, zoomToShop, closeShop, selectZone };
}
