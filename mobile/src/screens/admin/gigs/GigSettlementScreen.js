import { countAssignments, UNFINISHED_STATUSES } from '@lingban/domain/gigs/statuses';
import { settlementSchema } from '@lingban/domain/invoices/schemas';
import { formatYuan } from '@lingban/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FormScreen, useSchemaForm } from '../../../components/form';
import { QueryScreen } from '../../../components/QueryScreen';
import { InlineAlert, ListItem, ListSection, useConfirmation } from '../../../components/ui';
import { useGigTask, useSettleGigTask } from '../../../services/gigTasks.service';
import { InvoiceFields } from './InvoiceFields';

function SettlementForm({ task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const form = useSchemaForm(settlementSchema, { invoiceNo: '', issuer: task.partnerName });
  const settleTask = useSettleGigTask(task.id);
  const { invoiceableAmount, payrollAmount, unpaidCount } = task.feeTotals;
  const unfinishedCount = countAssignments(task.assignmentCounts, UNFINISHED_STATUSES);

  function confirmSettlement(invoiceNo) {
    const effects = [
      t('gigs.settlement.effect', { invoiceNo, amount: formatYuan(invoiceableAmount) }),
      unfinishedCount > 0 && t('gigs.settlement.unfinishedEffect', { count: unfinishedCount }),
    ];
    return requestConfirmation({
      title: t('gigs.settlement.confirmTitle', { title: task.title }),
      message: effects.filter(Boolean).join('\n\n'),
      confirmLabel: t('common.confirm'),
    });
  }

  async function submitInvoice(invoice) {
    // Without a number there is nothing to confirm, and the server's refusal asks for it at the field.
    if (!invoice.invoiceNo || (await confirmSettlement(invoice.invoiceNo))) {
      await settleTask.mutateAsync(invoice);
      navigation.goBack();
    }
  }

  return (
    <FormScreen
      title={t('gigs.settlement.title')}
      form={form}
      submitLabel={t('gigs.settlement.submit')}
      onSubmit={submitInvoice}
    >
      <ListSection
        note={
          Number(payrollAmount) > 0 && t('gigs.settlement.payrollNote', { amount: formatYuan(payrollAmount) })
        }
      >
        <ListItem
          title={t('gigs.settlement.amountToCover')}
          subtitle={task.title}
          value={formatYuan(invoiceableAmount)}
        />
      </ListSection>
      {unpaidCount > 0 && (
        <InlineAlert
          color="warning"
          message={t('gigs.settlement.unpaid')}
          action={{
            label: t('gigs.fees.pay'),
            onPress: () => navigation.navigate('FeePayment', { batchId: task.id }),
          }}
        />
      )}
      <InvoiceFields amountHint={t('gigs.settlement.amountHint')} />
    </FormScreen>
  );
}

export function GigSettlementScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('gigs.settlement.title')} query={useGigTask(route.params.taskId)}>
      {task => <SettlementForm task={task} />}
    </QueryScreen>
  );
}
