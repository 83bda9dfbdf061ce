import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton, ScreenLayout } from '../ui';
import { DiscardSheet } from './DiscardSheet';
import { useFormSubmit } from './useFormSubmit';

/** `onSubmit(values)` awaits the mutation, then navigates. Leaving with unsaved input asks first. */
export function FormScreen({ form, onSubmit, submitLabel, children, ...layoutProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const submitForm = useFormSubmit(form, onSubmit);
  const { dirtyFields, isSubmitting } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(Object.keys(dirtyFields).length > 0 && !isSubmitting, ({ data }) =>
    setBlockedAction(data.action),
  );

  return (
    <ScreenLayout
      {...layoutProps}
      footer={
        <ActionButton label={submitLabel ?? t('common.save')} isLoading={isSubmitting} onPress={submitForm} />
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
      {blockedAction && (
        <DiscardSheet
          onDiscard={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </ScreenLayout>
  );
}
