import { useTranslation } from 'react-i18next';
import { FormTextInput } from '../../components/form';

export function IdNumberSuffixInput() {
  const { t } = useTranslation();
  return (
    <FormTextInput
      name="idNumberSuffix"
      label={t('auth.idNumberSuffix')}
      hint={t('auth.idNumberSuffixHint')}
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={6}
    />
  );
}
