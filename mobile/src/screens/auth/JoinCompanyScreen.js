import { invitationAcceptanceSchema } from '@lingban/domain/accounts/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, FormTextInput, useSchemaForm } from '../../components/form';
import { QrScannerSheet } from '../../components/QrScannerSheet';
import { ActionButton } from '../../components/ui';
import { useDevice } from '../../context/DeviceContext';
import { useAcceptInvitation } from '../../services/auth.service';
import { parseInvitationUrl, parseReferralPath } from '../../utils/invitationLinks';

export function JoinCompanyScreen({ route }) {
  const { t } = useTranslation();
  const { config, links } = useDevice();
  const form = useSchemaForm(invitationAcceptanceSchema, { code: route.params?.code ?? '' });
  const acceptInvitation = useAcceptInvitation();
  const [isScanning, setScanning] = useState(false);

  function handleScan(text) {
    const code = parseInvitationUrl(text);
    const referralPath = parseReferralPath(text);
    if (code) {
      form.setValue('code', code, { shouldValidate: true });
    } else if (referralPath) {
      links.openUrl(config.apiBaseUrl + referralPath);
    } else {
      form.setError('code', { message: t('auth.notAnInvitation') });
    }
  }

  return (
    <FormScreen
      title={t('auth.joinCompany')}
      form={form}
      submitLabel={t('auth.join')}
      onSubmit={acceptInvitation.mutateAsync}
    >
      <FormTextInput
        name="code"
        label={t('auth.invitationCode')}
        hint={t('auth.invitationCodeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ActionButton
        variant="secondary"
        icon="maximize"
        label={t('auth.scanInvitation')}
        onPress={() => setScanning(true)}
      />
      {isScanning && (
        <QrScannerSheet
          title={t('auth.scanInvitation')}
          onScan={handleScan}
          onClose={() => setScanning(false)}
        />
      )}
    </FormScreen>
  );
}
