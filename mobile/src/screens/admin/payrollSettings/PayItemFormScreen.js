import { getMonth } from '@lingban/domain/dates';
import { formatYuan } from '@lingban/domain/money';
import { payItemSchema } from '@lingban/domain/payroll/schemas';
import { useTranslation } from 'react-i18next';
import { FormMonthInput, FormScreen, useSchemaForm } from '../../../components/form';
import { ListItem, ListSection, ScreenLayout } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { useDeletePayItem, useSavePayItem } from '../../../services/payItems.service';
import { useToday } from '../../../utils/useToday';
import { DeleteRecordAction } from './DeleteRecordAction';
import { FinalMonthField } from './FinalMonthField';
import { PayItemFields } from './PayItemFields';
import { useSaveAndClose } from './useSaveAndClose';

function PayItemSummary({ payItem, note }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  return (
    <ListSection note={note}>
      <ListItem title={t('payrollSettings.items.employee')} value={payItem.employeeName} />
      <ListItem
        title={t('payrollSettings.items.kind')}
        value={t(`payrollSettings.items.kinds.${payItem.kind}`)}
      />
      <ListItem title={payItem.name} value={formatYuan(payItem.amount)} />
      <ListItem title={t('payrollSettings.items.month')} value={formatMonth(payItem.month)} />
    </ListSection>
  );
}

/** Takes `payItem` to edit, or optionally `employeeId` and `month` for a new one. */
export function PayItemFormScreen({ route }) {
  const today = useToday();
  const { payItem, employeeId = null, month = getMonth(today) } = route.params ?? {};
  const { t } = useTranslation();
  const form = useSchemaForm(
    payItemSchema,
    payItem ?? {
      employeeId,
      month,
      kind: 'bonus',
      name: '',
      amount: '',
      isRecurring: false,
      toMonth: null,
      taxExemptAmount: null,
    },
  );
  const savePayItem = useSaveAndClose(useSavePayItem(payItem?.id));
  const deletePayItem = useDeletePayItem(payItem?.id);
  const title = payItem ? t('payrollSettings.items.title') : t('payrollSettings.items.add');
  const formProps = { title, form, onSubmit: savePayItem };

  if (payItem && payItem.status !== 'pending') {
    return payItem.isRecurring ? (
      <FormScreen {...formProps}>
        <PayItemSummary payItem={payItem} note={t('payrollSettings.items.recurringNote')} />
        <FinalMonthField />
      </FormScreen>
    ) : (
      <ScreenLayout title={title}>
        <PayItemSummary payItem={payItem} note={t('payrollSettings.items.approvedNote')} />
      </ScreenLayout>
    );
  }
  if (payItem?.sourceReference) {
    return (
      <FormScreen {...formProps}>
        <PayItemSummary payItem={payItem} note={t('payrollSettings.items.sourceNote')} />
        <FormMonthInput name="month" label={t('payrollSettings.items.month')} />
      </FormScreen>
    );
  }
  const deleteAction = payItem && (
    <DeleteRecordAction
      form={form}
      mutation={deletePayItem}
      title={payItem.name}
      message={t('payrollSettings.items.deleteMessage', {
        name: payItem.employeeName,
        amount: formatYuan(payItem.amount),
      })}
    />
  );
  return (
    <FormScreen {...formProps} actions={deleteAction}>
      <PayItemFields />
    </FormScreen>
  );
}
