import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilePreview } from '../../../components/FilePreview';
import { ActionButton, QueryBoundary, ScreenLayout, SwitchItem } from '../../../components/ui';
import { useDownloadedFile } from '../../../services/files.service';

/** `sha256` is a route parameter beside `fileUrl`, so the hash that gets signed is that of the PDF shown. */
export function DocumentReadingScreen({ navigation, route }) {
  const { documentId, title, fileUrl, fileName, sha256 } = route.params;
  const { t } = useTranslation();
  const fileQuery = useDownloadedFile({ url: fileUrl, name: fileName });
  const [agreesToElectronicForm, setAgreement] = useState(false);

  const footer = fileQuery.data && (
    <>
      <SwitchItem
        title={t('documents.signing.agreement')}
        value={agreesToElectronicForm}
        onChange={setAgreement}
      />
      <ActionButton
        label={t('documents.signing.continue')}
        isDisabled={!agreesToElectronicForm}
        onPress={() => navigation.navigate('DocumentSigning', { documentId, sha256, agreesToElectronicForm })}
      />
    </>
  );
  return (
    <ScreenLayout title={title} footer={footer} isScrollable={false}>
      <QueryBoundary query={fileQuery}>{file => <FilePreview file={file} />}</QueryBoundary>
    </ScreenLayout>
  );
}
