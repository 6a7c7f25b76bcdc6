import Footprints from 'lucide-react-native/icons/footprints';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { hasFewBusinesses } from '@/domain/scan/mappingLevel';
import type { ScanResult } from '@/domain/scan/types';
import { MAX_SPOT_COUNT, type SpotCandidate } from '@/domain/spots/findBestSpots';
import { WALKING_DISTANCE_M } from '@/domain/spots/sites';
import { useFormatDistance } from '@/hooks/useFormatDistance';

import { SpotEvidence } from './SpotEvidence';
import { SpotSummary } from './SpotSummary';

interface SpotDetailsProps extends PropsWithChildren {
  scan: ScanResult;
  spots: readonly SpotCandidate[];
  spot: SpotCandidate;
}

/** The sheet's content for one spot. Children follow the scores. */
export function SpotDetails({ scan, spots, spot, children }: SpotDetailsProps): ReactElement {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  return (
    <>
      {hasFewBusinesses(scan) && <Notice tone="warning" message={t('spots.fewBusinesses')} />}
      <SpotSummary scan={scan} spots={spots} spot={spot} />
      {spots.length < MAX_SPOT_COUNT && (
        <Notice message={t('spots.fewer', { count: spots.length })} />
      )}
      {children}
      <SpotEvidence scan={scan} spot={spot} />
      <Text variant="caption">
        {t('spots.ringKey', { distance: formatDistance(WALKING_DISTANCE_M) })}
      </Text>
      <Notice icon={Footprints} message={t('spots.visit')} />
    </>
  );
}
