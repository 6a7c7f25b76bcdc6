import Info from 'lucide-react-native/icons/info';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { type WorkingStep, WorkingSteps } from '@/components/ui/Working';

interface ExplainedTileProps {
  value: ReactNode;
  label: string;
  detail: string;
  basis: string;
  sheetTitle: string;
  steps: WorkingStep[];
}

/** A half-width figure that opens its working in a sheet. */
export function ExplainedTile({
  value,
  label,
  detail,
  basis,
  sheetTitle,
  steps,
}: ExplainedTileProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PressableCard
        className="flex-1"
        accessibilityHint={t('common.showWorking')}
        onPress={() => setIsOpen(true)}
      >
        <View className="flex-row items-center justify-between">
          {value}
          <Icon icon={Info} size={16} color="muted" />
        </View>
        <Text variant="label">{label}</Text>
        <Text variant="caption" className="mt-2 font-medium text-ink">
          {detail}
        </Text>
        <Text variant="caption">{basis}</Text>
      </PressableCard>
      <Sheet title={sheetTitle} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <WorkingSteps steps={steps} />
      </Sheet>
    </>
  );
}
