import Ruler from 'lucide-react-native/icons/ruler';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { DialogActions } from '@/components/ui/DialogActions';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import {
  MIN_QUOTED_RADIUS_M,
  parseQuotedRadius,
  type RadiusError,
} from '@/domain/franchise/quotedRadius';
import type { RankedBrand } from '@/domain/franchise/rankBrands';
import { SWEEP_RADIUS_M } from '@/domain/franchise/territory';
import { METRES_PER_UNIT } from '@/domain/geo/units';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import { setQuotedRadius } from '@/stores/useQuotedRadiusStore';
import { useSettingsStore } from '@/stores/useSettingsStore';
import { formatLength } from '@/utils/format';
import { formatInteger } from '@/utils/numbers';

const EXAMPLE_RADII = { metres: 1000, feet: 3000 };

interface QuotedRadiusProps {
  rankedBrand: RankedBrand;
}

function QuotedRadiusDialog({
  rankedBrand,
  onClose,
}: QuotedRadiusProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const unitSystem = useSettingsStore((state) => state.unitSystem);
  const { brand, territory } = rankedBrand;
  const quotedRadiusM = territory.isRadiusQuoted ? territory.radiusM : null;
  const [text, setText] = useState(
    quotedRadiusM === null ? '' : formatInteger(quotedRadiusM / METRES_PER_UNIT[unitSystem]),
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { radiusM, error } = parseQuotedRadius(text, unitSystem);
  const limits = {
    example: formatInteger(EXAMPLE_RADII[unitSystem]),
    min: formatLength(MIN_QUOTED_RADIUS_M, unitSystem),
    max: formatDistance(SWEEP_RADIUS_M),
  };

  function describeError(code: RadiusError): string {
    return code === 'tooSmall' || code === 'tooLarge'
      ? t(`franchise.quote.errors.${code}`, limits)
      : t(`common.numberErrors.${code}`, limits);
  }

  function saveRadius(value: number | null): void {
    setQuotedRadius(brand.id, value);
    onClose();
  }

  const submitForm = (): void => (error ? setIsSubmitted(true) : saveRadius(radiusM));
  return (
    <Dialog isOpen title={t('franchise.quote.title')} onClose={onClose}>
      <Text>{t('franchise.quote.message', { brand: brand.name })}</Text>
      <TextField
        autoFocus
        label={t('franchise.quote.label')}
        inputMode="decimal"
        suffix={t(`franchise.quote.units.${unitSystem}`)}
        value={text}
        error={isSubmitted && error ? describeError(error) : undefined}
        onChangeText={setText}
        onSubmitEditing={submitForm}
      />
      <DialogActions
        cancel={{ label: t('common.cancel'), onPress: onClose }}
        confirm={{ label: t('franchise.quote.save'), onPress: submitForm }}
      />
      {quotedRadiusM !== null && (
        <Button
          isCompact
          variant="text"
          className="-my-2"
          label={t('franchise.quote.remove')}
          onPress={() => saveRadius(null)}
        />
      )}
    </Dialog>
  );
}

/** Opens the form for the protected radius that the brand quoted. */
export function QuotedRadiusButton({ rankedBrand }: QuotedRadiusProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { radiusM, isRadiusQuoted } = rankedBrand.territory;
  return (
    <>
      <Button
        icon={Ruler}
        variant={radiusM === null ? 'primary' : 'secondary'}
        label={t(isRadiusQuoted ? 'franchise.quote.edit' : 'franchise.quote.add')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <QuotedRadiusDialog rankedBrand={rankedBrand} onClose={() => setIsOpen(false)} />}
    </>
  );
}
