import { payslipAnswerSchema } from '@lingban/domain/payroll/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, FormTextInput, useSchemaForm } from '../../../components/form';
import { PayslipQuestionList } from '../../../components/payslips/PayslipQuestionList';
import { InlineAlert, ListItem, QueryBoundary } from '../../../components/ui';
import { useAnswerPayslipQuestion, usePayslip } from '../../../services/payslips.service';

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

/** The worker's confirmation and questions about a pay line, with HR's answer action. */
export function WorkerResponse({ payLineId }) {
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
