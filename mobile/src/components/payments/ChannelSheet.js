import { formatYuan } from '@lingban/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { usePaymentChannels } from '../../services/payments.service';
import {
  BottomSheet,
  ConfirmationSheet,
  ListItem,
  ListSection,
  LoadingIndicator,
  QueryBoundary,
} from '../ui';
import { ExternalPaymentSheet } from './ExternalPaymentSheet';

const ICONS = { alipay: 'zap', wechat: 'message-circle', bank: 'credit-card', bank_file: 'file-text' };

function ChannelItem({ option, onPress }) {
  const { t } = useTranslation();
  const { channel, isAvailable, reason, account, blockedCount } = option;
  const itemProps = { icon: ICONS[channel], title: t(`payments.channels.${channel}`) };
  if (!isAvailable) {
    return <ListItem {...itemProps} subtitle={reason} color="tertiary" />;
  }
  const hint =
    blockedCount > 0 ? t('payments.blocked', { count: blockedCount }) : t(`payments.channelHints.${channel}`);
  return <ListItem {...itemProps} subtitle={account ?? hint} onPress={onPress} />;
}

function ChannelConfirmation({ option, onResult }) {
  const { t } = useTranslation();
  const { channel, amount, payeeCount, account, blockedCount, reason } = option;
  const sentences = [
    t(`payments.channelEffects.${channel}`),
    account && t('payments.toAccount', { account }),
    blockedCount > 0 && t('payments.blockedEffect', { count: blockedCount, reason }),
  ];
  return (
    <ConfirmationSheet
      title={t('payments.confirmTitle', { amount: formatYuan(amount), count: payeeCount })}
      message={sentences.filter(Boolean).join('\n\n')}
      confirmLabel={t('payments.confirmPayment')}
      onResult={onResult}
    />
  );
}

/** Pays the batch's unstarted and failed payments, or only `payment`. `onPay(channel)` returns a promise. */
export function ChannelSheet({ batchId, payment, onPay, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useSession();
  const channelsQuery = usePaymentChannels(batchId, payment?.id);
  const [selectedOption, setSelectedOption] = useState(null);
  const [isExternalOpen, setExternalOpen] = useState(false);
  const [isPaying, setPaying] = useState(false);

  function handleConfirmation(isConfirmed) {
    setSelectedOption(null);
    if (isConfirmed) {
      setPaying(true);
      // The caller's mutation shows its own error.
      onPay(selectedOption.channel).then(onClose, () => setPaying(false));
    }
  }

  function openSettings() {
    onClose();
    navigation.navigate('PaymentSettings');
  }

  function renderOptions(options) {
    return (
      <>
        <ListSection>
          {options.map(option => (
            <ChannelItem key={option.channel} option={option} onPress={() => setSelectedOption(option)} />
          ))}
        </ListSection>
        {!payment && (
          <ListSection>
            <ListItem
              icon="check-square"
              title={t('payments.external.action')}
              onPress={() => setExternalOpen(true)}
            />
            {isAdmin && options.some(option => !option.isAvailable) && (
              <ListItem icon="settings" title={t('menu.paymentSettings')} onPress={openSettings} />
            )}
          </ListSection>
        )}
      </>
    );
  }

  return (
    <BottomSheet title={t('payments.chooseChannel')} onClose={onClose}>
      {isPaying ? <LoadingIndicator /> : <QueryBoundary query={channelsQuery}>{renderOptions}</QueryBoundary>}
      {selectedOption && <ChannelConfirmation option={selectedOption} onResult={handleConfirmation} />}
      {isExternalOpen && <ExternalPaymentSheet batchId={batchId} onClose={onClose} />}
    </BottomSheet>
  );
}
