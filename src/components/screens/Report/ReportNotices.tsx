import History from 'lucide-react-native/icons/history';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { SampleDataNotice } from '@/components/ui/SampleDataNotice';
import { hasFewBusinesses } from '@/domain/scan/mappingLevel';
import type { ScanResult } from '@/domain/scan/types';
import { useIsScanFromStorage } from '@/stores/useScanStore';
import { formatDate } from '@/utils/format';

/** What the reader must know before trusting the figures of any view. */
export function ReportNotices({ scan }: { scan: ScanResult }): ReactElement {
  const { t } = useTranslation();
  const isFromStorage = useIsScanFromStorage(scan.id);
  return (
    <>
      <SampleDataNotice scan={scan} />
      {isFromStorage && (
        <Notice icon={History} message={t('report.stored', { date: formatDate(scan.scannedAt) })} />
      )}
      {hasFewBusinesses(scan) && <Notice tone="warning" message={t('common.fewBusinesses')} />}
      {scan.dataSources.mapDataDate === null && (
        <Notice
          icon={MapPinOff}
          title={t('report.regionNotLoaded.title')}
          message={t('report.regionNotLoaded.message')}
        />
      )}
    </>
  );
}
