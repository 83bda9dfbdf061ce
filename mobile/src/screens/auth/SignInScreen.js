import { codeRequestSchema } from '@lingban/domain/accounts/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import logo from '../../assets/logo.png';
import { FormScreen, FormTextInput, useSchemaForm } from '../../components/form';
import { LanguageSheet } from '../../components/LanguageSheet';
import { ActionButton, AppText, IconAction } from '../../components/ui';
import { useSendSignInCode } from '../../services/auth.service';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useSchemaForm(codeRequestSchema, { phone: '' });
  const sendCode = useSendSignInCode();
  const [isLanguageOpen, setLanguageOpen] = useState(false);

  async function submitPhone({ phone }) {
    await sendCode.mutateAsync(phone);
    navigation.navigate('CodeEntry', { phone });
  }

  return (
    <FormScreen
      title={t('auth.signIn')}
      actions={<IconAction icon="globe" label={t('auth.language')} onPress={() => setLanguageOpen(true)} />}
      form={form}
      submitLabel={t('auth.sendCode')}
      onSubmit={submitPhone}
    >
      <View className="items-center gap-2 py-8">
        <Image source={logo} className="mb-2 h-16 w-16" />
        <AppText variant="display">{t('common.appName')}</AppText>
        <AppText color="secondary" className="text-center">
          {t('auth.tagline')}
        </AppText>
      </View>
      <FormTextInput
        name="phone"
        label={t('auth.phone')}
        hint={t('auth.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
      <ActionButton
        variant="text"
        label={t('privacy.notice.title')}
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
      {isLanguageOpen && <LanguageSheet onClose={() => setLanguageOpen(false)} />}
    </FormScreen>
  );
}
