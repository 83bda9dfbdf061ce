import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '../../../utils/toast';

/** Returns a FormScreen's `onSubmit`. `closeScreen(navigation, savedRecord)` runs after the save. */
export function useSaveAndClose(mutation, closeScreen = navigation => navigation.goBack()) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return async function saveValues(values) {
    const savedRecord = await mutation.mutateAsync(values);
    showSuccessToast(t('common.saved'));
    closeScreen(navigation, savedRecord);
  };
}
