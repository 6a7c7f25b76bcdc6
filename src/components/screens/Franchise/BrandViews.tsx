import MapPinned from 'lucide-react-native/icons/map-pinned';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type MapSheetHandle, MapSheetLayout } from '@/components/map/MapSheetLayout';
import { CompetitorLegend } from '@/components/spots/CompetitorLegend';
import { ScanSpotButton } from '@/components/spots/ScanSpotButton';
import { useSpotSelection } from '@/components/spots/useSpotSelection';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { findBrandSites } from '@/domain/franchise/findBrandSites';
import type { Outlet } from '@/domain/franchise/types';

import { CloseUpButton } from './CloseUpButton';
import { PaybackView } from './PaybackView';
import { QuotedRadiusButton } from './QuotedRadiusButton';
import { SitesView } from './SitesView';
import { TerritoryView } from './TerritoryView';
import type { BrandViewProps } from './types';
import { useSweepMap } from './useSweepMap';

const VIEWS = ['territory', 'payback', 'sites'] as const;

type BrandView = (typeof VIEWS)[number];

/** The map and sheet of one brand. A brand without an estimate has only the territory view. */
export function BrandViews(props: BrandViewProps): ReactElement {
  const { t } = useTranslation();
  const { scan, rankedBrand } = props;
  const { brand, idea, territory, estimate } = rankedBrand;
  const sheet = useRef<MapSheetHandle>(null);
  const [view, setView] = useState<BrandView>('territory');
  const isSitesView = view === 'sites';
  const sweepMap = useSweepMap(scan, territory);
  // The search is the screen's slowest work, so it waits for its view.
  const sites = useMemo(
    () => (isSitesView ? findBrandSites(scan, rankedBrand) : []),
    [isSitesView, scan, rankedBrand],
  );
  const selection = useSpotSelection(scan, idea?.category, sites);

  function selectView(nextView: BrandView): void {
    setView(nextView);
    if (nextView === 'payback') sheet.current?.expandSheet();
    else sheet.current?.showMap();
  }

  function showOutlet(outlet: Outlet): void {
    sweepMap.showOutlet(outlet);
    sheet.current?.showMap();
  }

  function renderView(): ReactElement {
    if (isSitesView) return <SitesView {...props} selection={selection} />;
    if (view === 'payback' && estimate) return <PaybackView {...props} estimate={estimate} />;
    return <TerritoryView {...props} onOutletPress={showOutlet} />;
  }

  function renderAction(): ReactElement {
    if (selection.selectedSpot) return <ScanSpotButton scan={scan} spot={selection.selectedSpot} />;
    if (view !== 'payback') return <QuotedRadiusButton rankedBrand={rankedBrand} />;
    return (
      <Button
        icon={MapPinned}
        label={t('franchise.sites.action')}
        onPress={() => selectView('sites')}
      />
    );
  }

  return (
    <MapSheetLayout
      ref={sheet}
      map={isSitesView ? { ...selection.map, circles: sweepMap.circles } : sweepMap.map}
      mapOverlay={
        isSitesView ? (
          <CompetitorLegend selection={selection} />
        ) : (
          <CloseUpButton sweepMap={sweepMap} outlet={territory.outlets.at(0)} />
        )
      }
      sheetHeader={
        estimate && (
          <SegmentedControl
            label={t('franchise.viewsLabel')}
            options={VIEWS.map((value) => ({ value, label: t(`franchise.views.${value}`) }))}
            value={view}
            onChange={selectView}
          />
        )
      }
      bottomBar={brand.individualsAllowed && renderAction()}
    >
      {renderView()}
    </MapSheetLayout>
  );
}
