import { useTranslation } from 'react-i18next';
import { useDevice } from '../../context/DeviceContext';
import { useSession } from '../../context/SessionContext';
import { QrCodePanel } from '../QrCodePanel';
import { ActionButton, QueryBoundary } from '../ui';

export function JoiningLinkPanel({ linkQuery, caption }) {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const { company } = useSession();
  return (
    <QueryBoundary query={linkQuery}>
      {({ url }) => (
        <>
          <QrCodePanel value={url} label={t('referrals.qrCode')} caption={caption} />
          <ActionButton
            icon="share"
            variant="secondary"
            label={t('referrals.shareLink')}
            onPress={() => sharing.shareText(t('referrals.shareText', { companyName: company.name, url }))}
          />
        </>
      )}
    </QueryBoundary>
  );
}
