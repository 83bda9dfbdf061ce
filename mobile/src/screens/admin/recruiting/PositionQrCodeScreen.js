import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../components/NavigationItem';
import { QrCodePanel } from '../../../components/QrCodePanel';
import { ActionButton, InlineAlert, ListItem, ListSection, ScreenLayout } from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { useSession } from '../../../context/SessionContext';
import { describeError } from '../../../utils/describeError';
import { showErrorToast } from '../../../utils/toast';

export function PositionQrCodeScreen({ route }) {
  const { title, status, applicationUrl: url } = route.params.position;
  const { t } = useTranslation();
  const { files, sharing } = useDevice();
  const { company } = useSession();
  const svgRef = useRef(null);

  function shareLink() {
    sharing.shareText(t('recruiting.qrCode.shareText', { companyName: company.name, title, url }));
  }

  function shareImage() {
    svgRef.current.toDataURL(base64 =>
      files
        .saveDataUrl(`data:image/png;base64,${base64}`, `${t('recruiting.qrCode.label')}.png`)
        .then(sharing.shareFile)
        .catch(error => showErrorToast(describeError(t, error))),
    );
  }

  return (
    <ScreenLayout
      title={title}
      footer={<ActionButton icon="share" label={t('recruiting.qrCode.shareImage')} onPress={shareImage} />}
    >
      {status === 'closed' && <InlineAlert color="warning" message={t('recruiting.position.closedNotice')} />}
      <QrCodePanel
        svgRef={svgRef}
        value={url}
        label={t('recruiting.qrCode.label')}
        caption={`${t('recruiting.qrCode.caption')}\n${url}`}
      />
      <ListSection>
        <ListItem icon="link" color="accent" title={t('recruiting.qrCode.shareLink')} onPress={shareLink} />
        <NavigationItem
          icon="smartphone"
          color="accent"
          title={t('recruiting.qrCode.openForm')}
          subtitle={t('recruiting.qrCode.openFormHint')}
          screen="ApplicationForm"
          params={{ url }}
        />
      </ListSection>
    </ScreenLayout>
  );
}
