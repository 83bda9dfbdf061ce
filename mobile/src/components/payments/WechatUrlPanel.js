import { useTranslation } from 'react-i18next';
import { useDevice } from '../../context/DeviceContext';
import { QrCodePanel } from '../QrCodePanel';
import { ActionButton } from '../ui';

/** The page at `url` works only in WeChat's own browser, so the user scans or shares it. */
export function WechatUrlPanel({ url, caption }) {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  return (
    <>
      <QrCodePanel value={url} label={t('payments.wechat.qrCode')} caption={caption} />
      <ActionButton icon="share" label={t('payments.wechat.share')} onPress={() => sharing.shareText(url)} />
    </>
  );
}
