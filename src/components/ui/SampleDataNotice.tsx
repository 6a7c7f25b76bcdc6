import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanResult } from '@/domain/scan/types';

import { Badge } from './Badge';
import { Notice } from './Notice';

interface SampleDataProps {
  scan: Pick<ScanResult, 'dataSources'>;
}

/** Renders nothing for a scan of real map data. */
export function SampleDataNotice({ scan }: SampleDataProps): ReactElement | null {
  const { t } = useTranslation();
  if (!scan.dataSources.isSample) return null;
  return (
    <Notice
      tone="warning"
      icon={FlaskConical}
      title={t('map.sampleData.title')}
      message={t('map.sampleData.message')}
    />
  );
}

/** Renders nothing for a scan of real map data. */
export function SampleDataBadge({ scan }: SampleDataProps): ReactElement | null {
  const { t } = useTranslation();
  return scan.dataSources.isSample ? (
    <Badge tone="warning" label={t('map.sampleData.title')} />
  ) : null;
}
