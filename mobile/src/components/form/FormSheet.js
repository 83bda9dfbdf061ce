import { useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton, BottomSheet } from '../ui';
import { DiscardSheet } from './DiscardSheet';
import { useFormSubmit } from './useFormSubmit';

/** A form of one to three inputs. It closes once `onSubmit(values)` resolves. */
export function FormSheet({ title, form, onSubmit, onClose, submitLabel, isDestructive = false, children }) {
  const { t } = useTranslation();
  const { dirtyFields, isSubmitting } = useFormState({ control: form.control });
  const [isConfirmingDiscard, setConfirmingDiscard] = useState(false);
  const submitForm = useFormSubmit(form, async values => {
    await onSubmit(values);
    onClose();
  });

  function requestClose() {
    if (Object.keys(dirtyFields).length > 0) {
      setConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  const footer = (
    <ActionButton
      label={submitLabel ?? t('common.save')}
      variant={isDestructive ? 'danger' : 'primary'}
      isLoading={isSubmitting}
      onPress={submitForm}
    />
  );
  return (
    <BottomSheet title={title} footer={footer} onClose={requestClose}>
      <FormProvider {...form}>{children}</FormProvider>
      {isConfirmingDiscard && (
        <DiscardSheet onDiscard={onClose} onClose={() => setConfirmingDiscard(false)} />
      )}
    </BottomSheet>
  );
}
