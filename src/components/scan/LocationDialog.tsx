import { useMutation } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { DialogActions } from '@/components/ui/DialogActions';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { locationDetailsSchema, MAX_LENGTHS } from '@/domain/saved/locationDetails';
import type { LocationDetails } from '@/domain/saved/types';
import { showToast } from '@/stores/useToastStore';

import { describeSaveFailure } from './savedActions';

interface LocationDialogProps {
  initialDetails: LocationDetails;
  isSaved: boolean;
  onSave: (details: LocationDetails) => Promise<void>;
  onDelete?: () => void;
  onClose: () => void;
}

/** The form for a location's name and note. A failed save keeps it open with what was typed. */
export function LocationDialog({
  initialDetails,
  isSaved,
  onSave,
  onDelete,
  onClose,
}: LocationDialogProps): ReactElement {
  const { t } = useTranslation();
  const [details, setDetails] = useState(initialDetails);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { mutate, isPending, error } = useMutation({ mutationFn: onSave });
  const validation = locationDetailsSchema.safeParse(details);

  const getFieldError = (field: keyof LocationDetails): string | undefined => {
    const issue = validation.error?.issues.find(({ path }) => path[0] === field);
    if (!issue) return undefined;
    return issue.code === 'too_big'
      ? t('saved.form.errors.tooLong', { limit: MAX_LENGTHS[field] })
      : t('saved.form.errors.required');
  };

  const submitForm = (): void => {
    if (!validation.success) return;
    const message = t(isSaved ? 'saved.form.updated' : 'saved.form.saved');
    mutate(validation.data, {
      onSuccess: () => {
        onClose();
        showToast({ tone: 'success', message });
      },
    });
  };

  if (isConfirmingDiscard) {
    const keepEditing = (): void => setIsConfirmingDiscard(false);
    return (
      <Dialog isOpen title={t('saved.form.discard.title')} onClose={keepEditing}>
        <DialogActions
          cancel={{ label: t('saved.form.discard.keep'), onPress: keepEditing }}
          confirm={{
            label: t('saved.form.discard.confirm'),
            variant: 'destructive',
            onPress: onClose,
          }}
        />
      </Dialog>
    );
  }
  return (
    <Dialog
      isOpen
      title={t(isSaved ? 'saved.form.editTitle' : 'saved.form.saveTitle')}
      onClose={isEqual(details, initialDetails) ? onClose : () => setIsConfirmingDiscard(true)}
    >
      <TextField
        label={t('saved.form.label')}
        value={details.label}
        error={getFieldError('label')}
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={(label) => setDetails({ ...details, label })}
      />
      <TextField
        multiline
        label={t('saved.form.note')}
        placeholder={t('saved.form.notePlaceholder')}
        value={details.note}
        error={getFieldError('note')}
        textAlignVertical="top"
        style={{ height: 96 }}
        onChangeText={(note) => setDetails({ ...details, note })}
      />
      {error && <Notice tone="danger" message={describeSaveFailure(error)} />}
      <DialogActions
        cancel={{ label: t('common.cancel'), onPress: onClose }}
        confirm={{ label: t('saved.save'), isBusy: isPending, onPress: submitForm }}
      />
      {onDelete && (
        <Button
          isCompact
          variant="text"
          className="-my-2"
          icon={Trash}
          label={t('saved.form.delete')}
          onPress={onDelete}
        />
      )}
    </Dialog>
  );
}
