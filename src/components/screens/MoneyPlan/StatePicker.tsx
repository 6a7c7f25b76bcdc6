import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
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
            <Pressable
              key={code}
              role="radio"
              aria-checked={code === stateCode}
              onPress={() => chooseState(code)}
              className="min-h-12 flex-row items-center gap-3 py-1 active:opacity-70"
            >
              <Text variant="cardTitle" className="flex-1 font-medium">
                {getStateName(code)}
              </Text>
              <Checkbox isRound isChecked={code === stateCode} />
            </Pressable>
          ))}
        </View>
      </Sheet>
    </Card>
  );
}
