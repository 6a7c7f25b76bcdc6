import isEmpty from 'lodash/isEmpty';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { CATALOGUE, type IdeaId } from '@/domain/ideas/catalogue';
import type { MoneyField } from '@/domain/money/fields';
import type { MoneyForm } from '@/hooks/useMoneyForm';
import { setEdits } from '@/stores/moneyStore';
import { showToast } from '@/stores/useToastStore';

import { NumberField } from './NumberField';

const FIELD_ROWS: MoneyField[][] = [
  ['rent', 'avgTicket'],
  ['staff', 'salary'],
  ['daysOpen', 'margin'],
];

interface NumbersFormProps {
  scanId: string;
  ideaId: IdeaId;
  form: MoneyForm;
}

export function NumbersForm({ scanId, ideaId, form }: NumbersFormProps): ReactElement {
  const { t } = useTranslation();
  const isFeeBased = CATALOGUE[ideaId].monthlyFee !== undefined;

  function resetEdits(): void {
    setEdits(scanId, ideaId, {});
    showToast({
      tone: 'info',
      message: t('money.form.wasReset'),
      action: { label: t('money.form.undo'), onPress: () => setEdits(scanId, ideaId, form.edits) },
    });
  }

  return (
    <>
      <SectionHeading title={t('money.form.heading')} />
      {FIELD_ROWS.map((fields) => (
        <View key={fields[0]} className="flex-row gap-3">
          {fields.map((field) => (
            <NumberField
              key={field}
              scanId={scanId}
              ideaId={ideaId}
              field={field}
              text={form.texts[field]}
              error={form.errors[field]}
            />
          ))}
        </View>
      ))}
      <Text variant="caption" className="px-0.5">
        {t('money.form.note')} {t('money.form.marginHint')}
        {isFeeBased && ` ${t('money.form.feeHint')}`}
      </Text>
      <Button
        variant="secondary"
        isCompact
        icon={RotateCcw}
        label={t('money.form.reset')}
        isDisabled={isEmpty(form.edits)}
        onPress={resetEdits}
      />
    </>
  );
}
