import isEmpty from 'lodash/isEmpty';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { FIELD_RULES, type FieldError, type MoneyField } from '@/domain/money/fields';
import type { MoneyForm } from '@/hooks/useMoneyForm';
import { showToast } from '@/stores/useToastStore';

const FIELD_ROWS: MoneyField[][] = [
  ['rent', 'avgTicket'],
  ['staff', 'salary'],
  ['daysOpen', 'margin'],
];

const AFFIXES: Partial<Record<MoneyField, { prefix?: string; suffix?: string }>> = {
  rent: { prefix: '₹' },
  avgTicket: { prefix: '₹' },
  salary: { prefix: '₹' },
  margin: { suffix: '%' },
};

const MAX_TEXT_LENGTH = 40;

function Field({ field, form }: { field: MoneyField; form: MoneyForm }): ReactElement {
  const { t } = useTranslation();
  const { min, max, decimalCount } = FIELD_RULES[field];
  const error = form.errors[field];

  function describeError(code: FieldError): string {
    return code === 'outOfRange' || code === 'tooPrecise'
      ? t(`money.fields.${field}.${code}`, { min, max })
      : t(`money.errors.${code}`, { example: t(`money.fields.${field}.example`) });
  }

  return (
    <TextField
      className="flex-1"
      label={t(`money.fields.${field}.label`)}
      value={form.texts[field]}
      error={error && describeError(error)}
      onChangeText={(text) => form.setEdits({ ...form.edits, [field]: text })}
      inputMode={decimalCount > 0 ? 'decimal' : 'numeric'}
      returnKeyType="done"
      maxLength={MAX_TEXT_LENGTH}
      autoCorrect={false}
      selectTextOnFocus
      {...AFFIXES[field]}
    />
  );
}

interface NumbersFormProps {
  form: MoneyForm;
  isFeeBased: boolean;
}

export function NumbersForm({ form, isFeeBased }: NumbersFormProps): ReactElement {
  const { t } = useTranslation();

  function resetEdits(): void {
    const { edits, setEdits } = form;
    setEdits({});
    showToast({
      tone: 'info',
      message: t('money.form.wasReset'),
      action: { label: t('money.form.undo'), onPress: () => setEdits(edits) },
    });
  }

  return (
    <>
      <SectionHeading title={t('money.form.heading')} />
      {FIELD_ROWS.map((fields) => (
        <View key={fields[0]} className="flex-row gap-3">
          {fields.map((field) => (
            <Field key={field} field={field} form={form} />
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
