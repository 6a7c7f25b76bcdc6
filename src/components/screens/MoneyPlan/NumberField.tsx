import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';
import type { IdeaId } from '@/domain/ideas/catalogue';
import { FIELD_RULES, type FieldError, type MoneyField } from '@/domain/money/fields';
import { editField } from '@/stores/moneyStore';

const AFFIXES: Partial<Record<MoneyField, { prefix?: string; suffix?: string }>> = {
  rent: { prefix: '₹' },
  avgTicket: { prefix: '₹' },
  salary: { prefix: '₹' },
  margin: { suffix: '%' },
};

const MAX_TEXT_LENGTH = 40;

interface NumberFieldProps {
  scanId: string;
  ideaId: IdeaId;
  field: MoneyField;
  text: string;
  error?: FieldError;
}

/** Memoised, so that a keystroke renders only its own field. */
export const NumberField = memo(function NumberField({
  scanId,
  ideaId,
  field,
  text,
  error,
}: NumberFieldProps): ReactElement {
  const { t } = useTranslation();
  const { min, max, decimalCount } = FIELD_RULES[field];

  function describeError(code: FieldError): string {
    return code === 'outOfRange' || code === 'tooPrecise'
      ? t(`money.fields.${field}.${code}`, { min, max })
      : t(`common.numberErrors.${code}`, { example: t(`money.fields.${field}.example`) });
  }

  return (
    <TextField
      className="flex-1"
      label={t(`money.fields.${field}.label`)}
      value={text}
      error={error && describeError(error)}
      onChangeText={(newText) => editField(scanId, ideaId, field, newText)}
      inputMode={decimalCount > 0 ? 'decimal' : 'numeric'}
      returnKeyType="done"
      maxLength={MAX_TEXT_LENGTH}
      autoCorrect={false}
      selectTextOnFocus
      {...AFFIXES[field]}
    />
  );
});
