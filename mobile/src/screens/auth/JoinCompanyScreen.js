import { invitationAcceptanceSchema } from '@lingban/domain/accounts/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, FormTextInput, useSchemaForm } from '../../components/form';
import { QrScannerSheet } from '../../components/QrScannerSheet';
import { ActionButton } from '../../components/ui';
import { useAcceptInvitation } from '../../services/auth.service';
import { parseInvitationUrl } from '../../utils/invitationLinks';

export function JoinCompanyScreen({ route }) {
  const { t } = useTranslation();
  const form = useSchemaForm(invitationAcceptanceSchema, { code: route.params?.code ?? '' });
  const acceptInvitation = useAcceptInvitation();
  const [isScanning, setScanning] = useState(false);

  function fillScannedCode(text) {
    const code = parseInvitationUrl(text);
    if (code) {
      form.setValue('code', code, { shouldValidate: true });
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
          onScan={fillScannedCode}
          onClose={() => setScanning(false)}
        />
      )}
    </FormScreen>
  );
}
