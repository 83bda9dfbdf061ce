import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconAction, useConfirmation } from '../../../components/ui';

/** The header action of an edit form: confirms with `message`, runs `mutation` and leaves the form. */
export function DeleteRecordAction({ form, mutation, title, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  async function confirmDeletion() {
    if (
      await requestConfirmation({ title, message, confirmLabel: t('common.delete'), isDestructive: true })
    ) {
      form.reset();
      mutation.mutate(undefined, { onSuccess: () => navigation.goBack() });
    }
  }

  return (
    <IconAction
      icon="trash-2"
      label={t('common.delete')}
      isDisabled={mutation.isPending}
      onPress={confirmDeletion}
    />
  );
}
