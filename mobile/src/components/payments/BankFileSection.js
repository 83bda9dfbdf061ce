import { formatYuan } from '@lingban/domain/money';
import { BANK_FILE_LAYOUTS } from '@lingban/domain/payments/channels';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBankFiles, useCreateBankFile, useWithdrawBankPayments } from '../../services/bankFiles.service';
import { ListItem, ListSection, MenuSheet, QueryBoundary, StatusIndicator } from '../ui';

function BankFileItem({ bankFile, onPress }) {
  const { t } = useTranslation();
  const status =
    bankFile.pendingCount > 0 ? (
      <StatusIndicator color="warning" label={t('payments.bank.awaitingResults')} />
    ) : (
      <StatusIndicator color="success" label={t('payments.bank.resultsRecorded')} />
    );
  return (
    <ListItem
      title={t('payments.paymentCount', { count: bankFile.lineCount })}
      subtitle={bankFile.reference}
      value={formatYuan(bankFile.totalAmount)}
      status={status}
      onPress={() => onPress(bankFile)}
    />
  );
}

export function BankFileSection({ batch: { batchId, unexportedCount, unexportedAmount } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bankFilesQuery = useBankFiles(batchId);
  const createBankFile = useCreateBankFile(batchId);
  const withdrawPayments = useWithdrawBankPayments(batchId);
  const [isLayoutOpen, setLayoutOpen] = useState(false);
  const openBankFile = bankFile => navigation.navigate('BankFile', { bankFileId: bankFile.id });

  const layoutActions = BANK_FILE_LAYOUTS.map(layout => ({
    label: t(`payments.bank.layouts.${layout}`),
    icon: 'file-text',
    onPress: () => createBankFile.mutate(layout, { onSuccess: openBankFile }),
  }));

  function renderBankFiles(bankFiles) {
    return (
      bankFiles.length > 0 && (
        <ListSection title={t('payments.bank.files')}>
          {bankFiles.map(bankFile => (
            <BankFileItem key={bankFile.id} bankFile={bankFile} onPress={openBankFile} />
          ))}
        </ListSection>
      )
    );
  }

  return (
    <>
      {unexportedCount > 0 && (
        <ListSection note={t('payments.bank.createNote')}>
          <ListItem
            icon="file-plus"
            color="accent"
            title={t('payments.bank.create')}
            subtitle={t('payments.paymentCount', { count: unexportedCount })}
            value={formatYuan(unexportedAmount)}
            disabled={createBankFile.isPending}
            onPress={() => setLayoutOpen(true)}
          />
          <ListItem
            icon="rotate-ccw"
            color="accent"
            title={t('payments.bank.withdraw')}
            disabled={withdrawPayments.isPending}
            onPress={withdrawPayments.mutate}
          />
        </ListSection>
      )}
      <QueryBoundary query={bankFilesQuery}>{renderBankFiles}</QueryBoundary>
      {isLayoutOpen && (
        <MenuSheet
          title={t('payments.bank.chooseLayout')}
          actions={layoutActions}
          onClose={() => setLayoutOpen(false)}
        />
      )}
    </>
  );
}
