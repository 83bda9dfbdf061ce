import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineAlert, ListItem, ListSection } from '../ui';
import { ChannelSheet } from './ChannelSheet';
import { ExternalPaymentSheet } from './ExternalPaymentSheet';

export function FailedPaymentActions({ payment, onRetry, onActionDone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);
  const sheetProps = { batchId: payment.batchId, payment, onClose: () => setOpenSheet(null) };

  function openAccount() {
    onActionDone?.();
    if (payment.employeeId) {
      navigation.navigate('PayoutAccounts', { employeeId: payment.employeeId });
    } else {
      navigation.navigate('Partners');
    }
  }

  async function retryPayment(channel) {
    await onRetry(payment.id, channel);
    onActionDone?.();
  }

  return (
    <>
      {payment.isUnresolved && <InlineAlert color="warning" message={t('payments.unresolved')} />}
      <ListSection note={payment.userId && t('payments.payeeCorrectsAccount')}>
        <ListItem
          icon="refresh-cw"
          color="accent"
          title={t('payments.retry')}
          onPress={() => setOpenSheet('channel')}
        />
        {!payment.userId && (
          <ListItem icon="edit-2" color="accent" title={t('payments.correctAccount')} onPress={openAccount} />
        )}
        {!payment.isUnresolved && (
          <ListItem
            icon="check-square"
            color="accent"
            title={t('payments.external.action')}
            onPress={() => setOpenSheet('external')}
          />
        )}
      </ListSection>
      {openSheet === 'channel' && <ChannelSheet {...sheetProps} onPay={retryPayment} />}
      {openSheet === 'external' && <ExternalPaymentSheet {...sheetProps} />}
    </>
  );
}
