import { useTranslation } from 'react-i18next';
import { useCreateWechatLinkRequest, useUnlinkWechat, useWechatLink } from '../../services/payees.service';
import { BottomSheet, InlineAlert, ListItem, QueryBoundary, StatusIndicator } from '../ui';
import { useConfirmedAction } from '../useConfirmedAction';
import { useConsentRequest } from '../useConsentRequest';
import { WechatUrlPanel } from './WechatUrlPanel';

/** A row for the signed-in user's own WeChat link. */
export function WechatLinkItem() {
  const { t } = useTranslation();
  const { requestConsent } = useConsentRequest('payout_account');
  const linkRequest = useCreateWechatLinkRequest();
  const unlinkWechat = useUnlinkWechat();
  const linkQuery = useWechatLink({ isLinking: linkRequest.isSuccess });

  async function startLinking() {
    if (await requestConsent()) {
      linkRequest.mutate();
    }
  }

  const unlinkAction = useConfirmedAction(unlinkWechat, {
    title: t('payments.wechat.unlinkTitle'),
    message: t('payments.wechat.unlinkMessage'),
    confirmLabel: t('payments.wechat.unlink'),
    isDestructive: true,
  });

  function renderItem({ isAvailable, isLinked }) {
    const title = t('payments.wechat.title');
    if (!isAvailable) {
      return <ListItem title={title} subtitle={t('payments.wechat.notOffered')} />;
    }
    if (isLinked) {
      const status = <StatusIndicator color="success" label={t('payments.wechat.linked')} />;
      return <ListItem title={title} status={status} onPress={unlinkAction.onPress} />;
    }
    return <ListItem title={title} value={t('payments.wechat.notLinked')} onPress={startLinking} />;
  }

  return (
    <>
      <QueryBoundary query={linkQuery}>{renderItem}</QueryBoundary>
      {linkRequest.isSuccess && (
        <BottomSheet title={t('payments.wechat.link')} onClose={linkRequest.reset}>
          {linkQuery.data.isLinked ? (
            <InlineAlert color="success" message={t('payments.wechat.linkDone')} />
          ) : (
            <WechatUrlPanel url={linkRequest.data.url} caption={t('payments.wechat.linkHint')} />
          )}
        </BottomSheet>
      )}
    </>
  );
}
