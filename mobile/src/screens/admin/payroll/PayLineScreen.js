import { getYear } from '@lingban/domain/dates';
import { formatYuan } from '@lingban/domain/money';
import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../components/NavigationItem';
import { PaymentSection } from '../../../components/payments';
import { PayslipBreakdown } from '../../../components/payslips/PayslipBreakdown';
import { PayslipPdfAction } from '../../../components/payslips/PayslipPdfAction';
import { InlineAlert, ListItem, ListSection, QueryBoundary, ScreenLayout } from '../../../components/ui';
import { usePayLine, useRetryPayLine } from '../../../services/payrollRuns.service';
import { useDraftRefresh } from './useDraftRefresh';
import { WorkerResponse } from './WorkerResponse';

function DraftLineActions({ line: { id, employeeId, month, payDate } }) {
  const { t } = useTranslation();
  return (
    <ListSection title={t('payroll.lines.adjust')}>
      <NavigationItem
        icon="plus-circle"
        title={t('payrollSettings.items.add')}
        screen="PayItemForm"
        params={{ employeeId, month }}
      />
      <NavigationItem
        icon="edit-2"
        title={t('payroll.override.title')}
        screen="ContributionOverride"
        params={{ payLineId: id }}
      />
      <NavigationItem
        icon="percent"
        title={t('payrollSettings.employee.title')}
        screen="EmployeePaySettings"
        params={{ employeeId, taxYear: getYear(payDate) }}
      />
    </ListSection>
  );
}

export function PayLineScreen({ route }) {
  const { payLineId } = route.params;
  const { t } = useTranslation();
  const lineQuery = usePayLine(payLineId);
  const retryPayLine = useRetryPayLine();
  const line = lineQuery.data;
  const isApproved = line?.runState === 'approved';
  const isDraft = line?.runState === 'draft';
  useDraftRefresh(isDraft && line.runId);

  function renderLine({ blockers, flags, hasPayment, payStatus }) {
    const notes = [...blockers, ...flags].map(code => t(`payroll.flags.${code}`));
    const payment = hasPayment && <PaymentSection paymentId={payLineId} onRetry={retryPayLine} />;
    return (
      <>
        <PayslipBreakdown line={line}>
          {line.runState === 'voided' && (
            <InlineAlert color="warning" message={t('payroll.statuses.voided')} />
          )}
          {isDraft && notes.length > 0 && <InlineAlert color="warning" message={notes.join(' · ')} />}
          {payStatus !== 'sent' && payment}
          {isApproved && <WorkerResponse payLineId={payLineId} />}
        </PayslipBreakdown>
        <ListSection title={t('payroll.lines.employerShare')}>
          <ListItem title={t('payroll.fields.siEmployer')} value={formatYuan(line.siEmployer)} />
          <ListItem title={t('payroll.fields.hfEmployer')} value={formatYuan(line.hfEmployer)} />
        </ListSection>
        {payStatus === 'sent' && payment}
        {isDraft && <DraftLineActions line={line} />}
      </>
    );
  }

  return (
    <ScreenLayout
      title={line?.employeeName ?? t('payroll.payslip.title')}
      actions={isApproved && <PayslipPdfAction payslip={line} />}
      onRefresh={lineQuery.refetch}
    >
      <QueryBoundary query={lineQuery}>{renderLine}</QueryBoundary>
    </ScreenLayout>
  );
}
