import { getYear } from '@lingban/domain/dates';
import { formatYuan } from '@lingban/domain/money';
import { payslipAnswerSchema } from '@lingban/domain/payroll/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, FormTextInput, useSchemaForm } from '../../../components/form';
import { NavigationItem } from '../../../components/NavigationItem';
import { PaymentSection } from '../../../components/payments';
import { PayslipBreakdown } from '../../../components/payslips/PayslipBreakdown';
import { PayslipPdfAction } from '../../../components/payslips/PayslipPdfAction';
import { PayslipQuestionList } from '../../../components/payslips/PayslipQuestionList';
import { InlineAlert, ListItem, ListSection, QueryBoundary, ScreenLayout } from '../../../components/ui';
import { usePayLine, useRetryPayLine } from '../../../services/payrollRuns.service';
import { useAnswerPayslipQuestion, usePayslip } from '../../../services/payslips.service';
import { useDraftRefresh } from './useDraftRefresh';

function AnswerSheet({ question, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(payslipAnswerSchema, { answer: '' });
  const answerQuestion = useAnswerPayslipQuestion(question.id);
  return (
    <FormSheet
      title={t('payroll.payslip.answerQuestion')}
      submitLabel={t('payroll.payslip.send')}
      form={form}
      onSubmit={answerQuestion.mutateAsync}
      onClose={onClose}
    >
      <InlineAlert message={question.question} />
      <FormTextInput name="answer" label={t('payroll.payslip.answer')} multiline maxLength={500} />
    </FormSheet>
  );
}

function WorkerResponse({ payLineId }) {
  const { t } = useTranslation();
  const payslipQuery = usePayslip(payLineId);
  const [selectedQuestion, setSelectedQuestion] = useState(null);
  const openQuestion = payslipQuery.data?.questions.find(question => !question.answer);
  return (
    <>
      <QueryBoundary query={payslipQuery}>
        {payslip => (
          <PayslipQuestionList payslip={payslip}>
            {openQuestion && (
              <ListItem
                icon="message-circle"
                color="accent"
                title={t('payroll.payslip.answerQuestion')}
                onPress={() => setSelectedQuestion(openQuestion)}
              />
            )}
          </PayslipQuestionList>
        )}
      </QueryBoundary>
      {selectedQuestion && (
        <AnswerSheet question={selectedQuestion} onClose={() => setSelectedQuestion(null)} />
      )}
    </>
  );
}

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
