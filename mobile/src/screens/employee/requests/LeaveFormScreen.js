import { getYear } from '@lingban/domain/dates';
import { LEAVE_PORTIONS, leaveRequestSchema } from '@lingban/domain/leave/schemas';
import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateInput, FormSegmentedControl, FormSelect } from '../../../components/form';
import { QueryBoundary } from '../../../components/ui';
import { useAnnualLeave, useLeaveTypes } from '../../../services/leave.service';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';
import { useToday } from '../../../utils/useToday';
import { describeLeavePay } from './describeLeavePay';
import { RequestForm } from './RequestForm';

function LeaveFields({ leaveTypes }) {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext();
  const [employeeId, leaveTypeId, fromDate] = useWatch({ name: ['employeeId', 'leaveTypeId', 'fromDate'] });
  const { data: balance } = useAnnualLeave(employeeId, getYear(fromDate));

  useEffect(() => {
    if (getValues('toDate') < fromDate) {
      setValue('toDate', fromDate);
    }
  }, [fromDate, getValues, setValue]);

  function describeType({ category, payPercent }) {
    return category === 'annual' && balance
      ? t('approvals.annualLeave.available', {
          count: Math.max(0, balance.remainingDays - balance.pendingDays),
        })
      : describeLeavePay(t, payPercent);
  }

  const options = leaveTypes
    .filter(leaveType => leaveType.isEnabled)
    .map(leaveType => ({ value: leaveType.id, label: leaveType.name, description: describeType(leaveType) }));
  return (
    <>
      <FormSelect
        name="leaveTypeId"
        label={t('approvals.form.leaveType')}
        options={options}
        hint={options.find(option => option.value === leaveTypeId)?.description}
      />
      <FormDateInput name="fromDate" label={t('approvals.form.fromDate')} />
      <FormDateInput
        name="toDate"
        label={t('approvals.form.toDate')}
        hint={t('approvals.form.leaveDaysHint')}
      />
      <FormSegmentedControl
        name="portion"
        label={t('approvals.form.portion')}
        options={buildTranslatedOptions(t, 'approvals.portions', LEAVE_PORTIONS)}
      />
    </>
  );
}

export function LeaveFormScreen() {
  const today = useToday();
  const query = useLeaveTypes();
  return (
    <RequestForm
      kind="leave"
      schema={leaveRequestSchema}
      defaultValues={{ fromDate: today, toDate: today, portion: 'full' }}
    >
      <QueryBoundary query={query}>{leaveTypes => <LeaveFields leaveTypes={leaveTypes} />}</QueryBoundary>
    </RequestForm>
  );
}
