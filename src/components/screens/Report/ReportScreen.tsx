import compact from 'lodash/compact';
import { memo, type ReactElement, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { type MapSheetHandle, MapSheetLayout } from '@/components/map/MapSheetLayout';
import { SaveScanButton } from '@/components/scan/SaveScanButton';
import { ScanLoader } from '@/components/scan/ScanLoader';
import { BackInterceptor } from '@/components/ui/BackInterceptor';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { splitAddress } from '@/domain/scan/address';
import { summariseCompetitors } from '@/domain/scan/competitorSummary';
import type { ScanResult } from '@/domain/scan/types';
import { useFormatDistance } from '@/hooks/useFormatDistance';

import { HeatmapView } from './HeatmapView';
import { PeopleView } from './PeopleView';
import { ReportActions } from './ReportActions';
import { SectorsView } from './SectorsView';
import { ShopCard } from './ShopCard';
import { ShopsView } from './ShopsView';
import { REPORT_VIEWS, useReportState } from './useReportState';

// Memoised because the loader renders again on every navigation.
const Report = memo(function Report({ scan }: { scan: ScanResult }): ReactElement {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const sheet = useRef<MapSheetHandle>(null);
  const state = useReportState(scan, sheet);
  const summaries = useMemo(() => summariseCompetitors(scan.competitors), [scan]);
  const { area, region } = splitAddress(scan.address);
  const subtitle = compact([region, t('report.within', { radius: formatDistance(scan.radiusM) })]);

  function renderView(): ReactElement {
    if (state.view === 'people') return <PeopleView scan={scan} />;
    if (state.view === 'heatmap') {
      return (
        <HeatmapView
          scan={scan}
          zones={state.zones}
          selectedRank={state.zoneRank ?? null}
          onSelect={state.selectZone}
        />
      );
    }
    if (state.filter) {
      return (
        <ShopsView
          scan={scan}
          filter={state.filter}
          onFilterChange={state.selectFilter}
          onSelect={state.zoomToShop}
        />
      );
    }
    return (
      <SectorsView
        scan={scan}
        summaries={summaries}
        onSelect={(sector) => state.selectFilter({ sector, category: null })}
      />
    );
  }

  return (
    <Screen>
      {(state.shop ?? state.filter) && (
        <BackInterceptor onBack={state.shop ? state.closeShop : () => state.selectFilter(null)} />
      )}
      <Header
        title={area}
        subtitle={subtitle.join(' · ')}
        trailing={<SaveScanButton scan={scan} />}
      />
      <MapSheetLayout
        ref={sheet}
        map={state.map}
        sheetHeader={
          state.shop ? (
            <ShopCard shop={state.shop} pin={scan} onClose={state.closeShop} />
          ) : (
            <SegmentedControl
              label={t('report.viewsLabel')}
              options={REPORT_VIEWS.map((value) => ({ value, label: t(`report.views.${value}`) }))}
              value={state.view}
              onChange={state.selectView}
            />
          )
        }
        bottomBar={<ReportActions scan={scan} />}
      >
        {renderView()}
      </MapSheetLayout>
    </Screen>
  );
});

export function ReportScreen(): ReactElement {
  return <ScanLoader>{(scan) => <Report key={scan.id} scan={scan} />}</ScanLoader>;
}
