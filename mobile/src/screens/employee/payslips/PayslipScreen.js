import { formatYuan } from '@lingban/domain/money';
import { payslipQuestionSchema } from '@lingban/domain/payroll/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, FormTextInput, useSchemaForm } from '../../../components/form';
import { PaymentSection } from '../../../components/payments';
import { PayslipBreakdown } from '../../../components/payslips/PayslipBreakdown';
import { PayslipPdfAction } from '../../../components/payslips/PayslipPdfAction';
import { PayslipQuestionList } from '../../../components/payslips/PayslipQuestionList';
import { ActionButton, ListItem, QueryBoundary, ScreenLayout } from '../../../components/ui';
import { useConfirmedAction } from '../../../components/useConfirmedAction';
import { useFormatters } from '../../../i18n/useFormatters';
import { useConfirmPayslip, useCreatePayslipQuestion, usePayslip } from '../../../services/payslips.service';
import { showSuccessToast } from '../../../utils/toast';
import { UnlinkedAccountScreen } from './UnlinkedAccountScreen';

function QuestionSheet({ payslipId, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(payslipQuestionSchema, { question: '' });
  const createQuestion = useCreatePayslipQuestion(payslipId);
  return (
    <FormSheet
      title={t('payroll.payslip.raiseQuestion')}
      submitLabel={t('payroll.payslip.send')}
      form={form}
      onSubmit={createQuestion.mutateAsync}
      onClose={onClose}
    >
      <FormTextInput name="question" label={t('payroll.payslip.question')} multiline maxLength={500} />
    </FormSheet>
  );
}

function ConfirmAction({ payslip: { id, month, transferAmount } }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const confirmation = useConfirmedAction(
    useConfirmPayslip(id),
    {
      title: t('payroll.payslip.confirmTitle', { month: formatMonth(month) }),
      message: t('payroll.payslip.confirmMessage', { amount: formatYuan(transferAmount) }),
      confirmLabel: t('common.confirm'),
    },
    () => showSuccessToast(t('payroll.payslip.confirmed')),
  );
  return <ActionButton label={t('payroll.payslip.confirm')} {...confirmation} />;
}

export function PayslipScreen({ route }) {
  const { payslipId } = route.params;
  const { t } = useTranslation();
  const payslipQuery = usePayslip(payslipId);
  const [isQuestionOpen, setQuestionOpen] = useState(false);
  const payslip = payslipQuery.data;
  const payment = payslip?.hasPayment && <PaymentSection paymentId={payslipId} />;

  if (payslipQuery.error?.status === 403) {
    return <UnlinkedAccountScreen title={t('payroll.payslip.title')} />;
  }
  return (
    <ScreenLayout
      title={t('payroll.payslip.title')}
      actions={payslip && <PayslipPdfAction payslip={payslip} />}
      footer={payslip && !payslip.confirmedAt && <ConfirmAction payslip={payslip} />}
      onRefresh={payslipQuery.refetch}
    >
      <QueryBoundary query={payslipQuery}>
        {({ payStatus, questions }) => (
          <>
            <PayslipBreakdown line={payslip}>{payStatus !== 'sent' && payment}</PayslipBreakdown>
            <PayslipQuestionList payslip={payslip}>
              {questions.every(question => question.answer) && (
                <ListItem
                  icon="message-circle"
                  color="accent"
                  title={t('payroll.payslip.raiseQuestion')}
                  onPress={() => setQuestionOpen(true)}
                />
              )}
            </PayslipQuestionList>
            {payStatus === 'sent' && payment}
          </>
        )}
      </QueryBoundary>
      {isQuestionOpen && <QuestionSheet payslipId={payslipId} onClose={() => setQuestionOpen(false)} />}
    </ScreenLayout>
  );
}
