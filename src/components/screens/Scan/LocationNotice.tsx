import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { LocationStatus } from '@/hooks/useDeviceLocation';
import { useServices } from '@/hooks/useServices';

const APPEARANCES = {
  undetermined: { tone: 'neutral', icon: LocateFixed },
  slow: { tone: 'neutral', icon: LocateFixed },
  denied: { tone: 'neutral', icon: LocateOff },
  servicesOff: { tone: 'neutral', icon: LocateOff },
  unavailable: { tone: 'warning', icon: LocateOff },
  coarse: { tone: 'warning', icon: LocateFixed },
  lastKnown: { tone: 'warning', icon: LocateFixed },
} as const;

export function hasLocationNotice(status: LocationStatus): status is keyof typeof APPEARANCES {
  return status in APPEARANCES;
}

interface LocationNoticeProps {
  status: LocationStatus;
  onLocate: () => void;
}

export function LocationNotice({ status, onLocate }: LocationNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { location } = useServices();
  if (!hasLocationNotice(status)) return null;

  function getAction(): { label: string; onPress: () => void } | undefined {
    if (status === 'undetermined') return { label: t('scan.location.allow'), onPress: onLocate };
    if (status === 'unavailable') return { label: t('common.retry'), onPress: onLocate };
    if (status !== 'denied' && status !== 'servicesOff') return undefined;
    return {
      label: t('scan.location.openSettings'),
      onPress: () => void location.openSettings(status === 'denied' ? 'permission' : 'services'),
    };
  }

  return (
    <Notice
      {...APPEARANCES[status]}
      title={t(`scan.location.${status}.title`)}
      message={t(`scan.location.${status}.message`)}
      action={getAction()}
    />
  );
}
