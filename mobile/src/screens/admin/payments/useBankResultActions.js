import { formatYuan } from '@lingban/domain/money';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../components/ui';
import { useConfirmBankResults, useRecordBankReturn } from '../../../services/bankFiles.service';

/** Returns the MenuSheet actions that record a bank's results by hand. Each asks first. */
export function useBankResultActions(bankFileId) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const confirmResults = useConfirmBankResults(bankFileId);
  const recordReturn = useRecordBankReturn(bankFileId);

  function buildAction({ label, subject, status, recordResult }) {
    const isDestructive = status === 'failed';

    async function confirmResult() {
      const message = t(`payments.bank.resultEffects.${status}`);
      if (await requestConfirmation({ title: subject, message, confirmLabel: label, isDestructive })) {
        recordResult();
      }
    }

    return {
      label,
      icon: isDestructive ? 'x-circle' : 'check-circle',
      isDestructive,
      onPress: confirmResult,
    };
  }

  function listFileActions({ pendingCount, pendingAmount }) {
    const subject = `${t('payments.paymentCount', { count: pendingCount })} · ${formatYuan(pendingAmount)}`;
    return ['sent', 'failed'].map(status =>
      buildAction({
        label: t(`payments.bank.markRemaining.${status}`),
        subject,
        status,
        recordResult: () => confirmResults.mutate({ status }),
      }),
    );
  }

  function listLineActions(line) {
    const subject = `${line.payeeName} · ${formatYuan(line.amount)}`;
    if (line.status === 'sent') {
      const recordResult = () => recordReturn.mutate(line.paymentId);
      return [
        buildAction({ label: t('payments.bank.markReturned'), subject, status: 'failed', recordResult }),
      ];
    }
    return ['sent', 'failed'].map(status =>
      buildAction({
        label: t(`payments.bank.markLine.${status}`),
        subject,
        status,
        recordResult: () => confirmResults.mutate({ status, paymentIds: [line.paymentId] }),
      }),
    );
  }

  return { listFileActions, listLineActions };
}
