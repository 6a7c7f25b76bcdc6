import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RadioRow } from '@/components/ui/RadioRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { getStateName, STATE_CODES } from '@/utils/describeLoan';

interface StatePickerProps {
  stateCode: string;
  hasStateSchemes: boolean;
  onChange: (stateCode: string) => void;
}

export function StatePicker({
  stateCode,
  hasStateSchemes,
  onChange,
}: StatePickerProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function chooseState(code: string): void {
    onChange(code);
    setIsOpen(false);
  }

  return (
    <Card className="py-1">
      <ListRow
        leading={<IconTile icon={MapPin} />}
        title={getStateName(stateCode)}
        subtitle={t(hasStateSchemes ? 'loans.stateHint' : 'loans.noStateSchemes')}
        trailing={
          <Text variant="strong" className="underline">
            {t('loans.changeState')}
          </Text>
        }
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('loans.state')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={t('loans.state')}>
          {STATE_CODES.map((code) => (
            <RadioRow
              key={code}
              label={getStateName(code)}
              isSelected={code === stateCode}
              onPress={() => chooseState(code)}
            />
          ))}
        </View>
      </Sheet>
    </Card>
  );
}
