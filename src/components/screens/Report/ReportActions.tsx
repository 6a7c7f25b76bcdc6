import { router } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScanButton } from '@/components/scan/ScanButton';
import { Button } from '@/components/ui/Button';
import type { ScanResult } from '@/domain/scan/types';
import { useIsScanFromStorage } from '@/stores/useScanStore';
import { getIdeasPath } from '@/utils/navigation';

export function ReportActions({ scan }: { scan: ScanResult }): ReactElement {
  const { t } = useTranslation();
  const isFromStorage = useIsScanFromStorage(scan.id);
  const ideasButton = (
    <Button
      label={t('report.seeIdeas')}
      icon={Lightbulb}
      onPress={() => router.push(getIdeasPath(scan.id))}
      className="shrink grow"
    />
  );
  if (!isFromStorage) return ideasButton;
  return (
    <ScanButton
      request={scan}
      label={t('report.scanAgain')}
      variant="secondary"
      navigation="replace"
    >
      {ideasButton}
    </ScanButton>
  );
}
