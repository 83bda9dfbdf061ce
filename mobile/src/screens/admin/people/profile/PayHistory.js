import { getLaterDate } from '@lingban/domain/dates';
import { payRateSchema } from '@lingban/domain/employees/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPayRate } from '../../../../components/employees/formatPayRate';
import { FormDateInput, FormSheet, useSchemaForm } from '../../../../components/form';
import {
  AppText,
  IconAction,
  ListItem,
  ListSection,
  QueryBoundary,
  StatusIndicator,
  useConfirmation,
} from '../../../../components/ui';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useDeletePayRate, usePayRates, useSetPayRate } from '../../../../services/employment.service';
import { useToday } from '../../../../utils/useToday';
import { PayFields } from '../form/employeeFields';

/** The date identifies a stored rate, so only a new one can choose it. */
function PayRateSheet({ employeeId, payRate: { isNew, effectiveFrom, payBasis, baseSalary }, onClose }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const form = useSchemaForm(payRateSchema, { effectiveFrom, payBasis, baseSalary });
  const setPayRate = useSetPayRate(employeeId);
  const title = isNew ? t('people.pay.change') : t('people.pay.correct', { date: formatDate(effectiveFrom) });
  return (
    <FormSheet title={title} form={form} onSubmit={setPayRate.mutateAsync} onClose={onClose}>
      <PayFields />
      {isNew && <FormDateInput name="effectiveFrom" label={t('people.fields.effectiveFrom')} />}
      <AppText variant="caption" color="secondary" className="px-1">
        {t('people.pay.backdateHint')}
      </AppText>
    </FormSheet>
  );
}

export function PayHistory({ employee }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const requestConfirmation = useConfirmation();
  const payRatesQuery = usePayRates(employee.id);
  const deletePayRate = useDeletePayRate(employee.id);
  const [editedRate, setEditedRate] = useState(null);
  const newRate = {
    isNew: true,
    effectiveFrom: getLaterDate(today, employee.hireDate),
    payBasis: employee.payBasis,
    baseSalary: '',
  };

  async function confirmDeletion({ effectiveFrom }) {
    const isConfirmed = await requestConfirmation({
      title: t('people.pay.deleteTitle', { date: formatDate(effectiveFrom) }),
      message: t('people.pay.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletePayRate.mutate(effectiveFrom);
    }
  }

  function renderRate(payRate) {
    return (
      <ListItem
        key={payRate.effectiveFrom}
        title={formatPayRate(t, payRate)}
        subtitle={t('people.fromDate', { date: formatDate(payRate.effectiveFrom) })}
        status={
          payRate.effectiveFrom > today && <StatusIndicator label={t('people.pay.upcoming')} color="accent" />
        }
        accessory={
          !payRate.isStartingRate && (
            <IconAction
              icon="trash-2"
              color="tertiary"
              label={t('people.pay.delete')}
              onPress={() => confirmDeletion(payRate)}
            />
          )
        }
        onPress={() => setEditedRate(payRate)}
      />
    );
  }

  const changeAction = employee.status !== 'left' && {
    label: t('people.pay.change'),
    onPress: () => setEditedRate(newRate),
  };
  return (
    <>
      <QueryBoundary query={payRatesQuery}>
        {payRates => (
          <ListSection title={t('people.pay.history')} action={changeAction}>
            {payRates.map(renderRate)}
          </ListSection>
        )}
      </QueryBoundary>
      {editedRate && (
        <PayRateSheet employeeId={employee.id} payRate={editedRate} onClose={() => setEditedRate(null)} />
      )}
    </>
  );
}
