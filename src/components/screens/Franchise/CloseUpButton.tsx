import Maximize from 'lucide-react-native/icons/maximize';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { SWEEP_RADIUS_M } from '@/domain/franchise/territory';
import type { Outlet } from '@/domain/franchise/types';
import { useFormatDistance } from '@/hooks/useFormatDistance';

import type { SweepMap } from './useSweepMap';

interface CloseUpButtonProps {
  sweepMap: SweepMap;
  outlet: Outlet | undefined;
}

/** Switches between the whole sweep and the pin with `outlet`. Renders nothing without one. */
export function CloseUpButton({ sweepMap, outlet }: CloseUpButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const { isCloseUp, showOutlet } = sweepMap;
  if (!outlet) return null;
  return (
    <Button
      isCompact
      variant="secondary"
      className="self-start rounded-full"
      icon={isCloseUp ? Maximize : ScanSearch}
      label={
        isCloseUp
          ? t('franchise.territory.zoomOut', { distance: formatDistance(SWEEP_RADIUS_M) })
          : t('franchise.territory.zoomIn')
      }
      onPress={() => showOutlet(isCloseUp ? null : outlet)}
    />
  );
}
