import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { DialogActions } from '@/components/ui/DialogActions';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useServices } from '@/hooks/useServices';
import { clearAllData } from '@/stores/clearAllData';
import { showToast } from '@/stores/useToastStore';

export function ClearDataCard(): ReactElement {
  const { t } = useTranslation();
  const { pdf } = useServices();
  const isPremium = useIsPremium();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);

  const clearData = (): void => {
    closeDialog();
    clearAllData()
      .then(() => pdf.removeFiles())
      .then(
        () => showToast({ tone: 'success', message: t('settings.data.cleared') }),
        () => showToast({ tone: 'error', message: t('settings.data.clearFailed') }),
      );
  };

  return (
    <Card className="gap-3 pb-1">
      <Text>{t('settings.data.privacy')}</Text>
      <Pressable
        role="button"
        onPress={() => setIsConfirming(true)}
        className="min-h-12 flex-row items-center gap-2.5 border-t border-line active:opacity-70"
      >
        <Icon icon={Trash} color="danger" />
        <Text variant="cardTitle" className="font-semibold text-danger">
          {t('settings.data.clear')}
        </Text>
      </Pressable>
      <Dialog title={t('settings.data.confirmTitle')} isOpen={isConfirming} onClose={closeDialog}>
        <Text>{t('settings.data.confirmMessage')}</Text>
        {isPremium && <Text>{t('settings.data.subscriptionNote')}</Text>}
        <DialogActions
          cancel={{ label: t('common.cancel'), onPress: closeDialog }}
          confirm={{
            label: t('settings.data.confirm'),
            variant: 'destructive',
            onPress: clearData,
          }}
        />
      </Dialog>
    </Card>
  );
}
