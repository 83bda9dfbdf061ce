import { signingSchema } from '@lingban/domain/documents/schemas';
import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormSheet, useSchemaForm } from '../../../components/form';
import { OneTimeCodeFields } from '../../../components/OneTimeCodeFields';
import { ActionButton, AppText, ScreenLayout } from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { useSession } from '../../../context/SessionContext';
import { usePrepareSigning, useSendSigningCode, useSignDocument } from '../../../services/documents.service';
import { showSuccessToast } from '../../../utils/toast';

function SigningCodeSheet({ signing: { documentId, ...values }, onSigned, onClose }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const form = useSchemaForm(signingSchema, { ...values, code: '' });
  const sendCode = useSendSigningCode(documentId, values.sha256);
  const signDocument = useSignDocument(documentId);
  return (
    <FormSheet
      title={t('documents.signing.codeTitle')}
      form={form}
      submitLabel={t('documents.signing.sign')}
      onSubmit={signing => signDocument.mutateAsync(signing, { onSuccess: onSigned })}
      onClose={onClose}
    >
      <AppText color="secondary" className="px-1">
        {t('documents.signing.codeSent', { phone: user.phone })}
      </AppText>
      <OneTimeCodeFields onResend={() => sendCode.mutate()} />
    </FormSheet>
  );
}

export function DocumentSigningScreen({ navigation, route }) {
  const { documentId, sha256 } = route.params;
  const { t } = useTranslation();
  const { SignaturePad } = useDevice().components;
  const padRef = useRef(null);
  const [signatureDataUrl, setSignatureDataUrl] = useState(null);
  const [isDrawing, setDrawing] = useState(false);
  const prepareSigning = usePrepareSigning(documentId, sha256);

  // On iOS, a stroke to the right would start the back gesture.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  function showSignedDocument() {
    showSuccessToast(t('documents.signing.done'));
    navigation.popTo('Document', { documentId });
  }

  const footer = (
    <ActionButton
      label={t('documents.signing.getCode')}
      isDisabled={!signatureDataUrl || isDrawing}
      isLoading={prepareSigning.isPending}
      onPress={() => prepareSigning.mutate(signatureDataUrl)}
    />
  );
  return (
    <ScreenLayout title={t('documents.signing.title')} footer={footer} isScrollable={false}>
      <View className="flex-1 gap-3 p-4">
        <AppText color="secondary" className="px-1">
          {t('documents.signing.instruction')}
        </AppText>
        <View className="max-h-64 flex-1 overflow-hidden rounded-xl border border-outline bg-surface">
          <SignaturePad
            ref={padRef}
            accessibilityLabel={t('documents.signing.pad')}
            onChange={setSignatureDataUrl}
            onDrawingChange={setDrawing}
          />
        </View>
        <ActionButton
          variant="text"
          label={t('documents.signing.clear')}
          isDisabled={!signatureDataUrl}
          onPress={() => padRef.current.clear()}
        />
      </View>
      {prepareSigning.isSuccess && (
        <SigningCodeSheet
          signing={{ ...route.params, signatureUrl: prepareSigning.data }}
          onSigned={showSignedDocument}
          onClose={prepareSigning.reset}
        />
      )}
    </ScreenLayout>
  );
}
