import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { BottomBar } from '@/components/ui/Screen';
import { useIsPremium } from '@/hooks/useIsPremium';
import { usePdfExport } from '@/hooks/usePdfExport';
import type { PlanContent } from '@/services/planPdf/types';
import { requirePremium } from '@/stores/premiumGate';

/** `content` is null while a field is invalid. */
export function ExportBar({ content }: { content: PlanContent | null }): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const { status, exportPlan } = usePdfExport();

  function startExport(): void {
    if (content) requirePremium('pdf', () => void exportPlan(content));
  }

  return (
    <BottomBar>
      {status === 'failed' && content && (
        <Notice
          tone="danger"
          message={t('money.export.failed')}
          action={{ label: t('common.retry'), onPress: startExport }}
        />
      )}
      <Button
        icon={isPremium ? Share : Lock}
        label={t(status === 'exporting' ? 'money.export.busy' : 'money.export.action')}
        isBusy={status === 'exporting'}
        isDisabled={!content}
        onPress={startExport}
      />
    </BottomBar>
  );
}
