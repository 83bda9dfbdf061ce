import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { ListItem, ListSection } from '../ui';

/** The worker's confirmation, questions and HR's answers. `children` are further rows. */
export function PayslipQuestionList({ payslip: { confirmedAt, questions }, children }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  function renderQuestion({ id, question, askedAt, answer, answeredAt }) {
    const questionKey = answer ? 'payroll.payslip.askedAt' : 'payroll.payslip.awaitingAnswer';
    return [
      <ListItem
        key={id}
        icon="help-circle"
        title={question}
        subtitle={t(questionKey, { time: formatDateTime(askedAt) })}
      />,
      answer && (
        <ListItem
          key={`${id}-answer`}
          icon="corner-down-right"
          title={answer}
          subtitle={t('payroll.payslip.answeredAt', { time: formatDateTime(answeredAt) })}
        />
      ),
    ];
  }

  return (
    <ListSection>
      <ListItem
        icon={confirmedAt ? 'check-circle' : 'clock'}
        title={confirmedAt ? t('payroll.payslip.confirmed') : t('payroll.payslip.unconfirmed')}
        subtitle={confirmedAt && formatDateTime(confirmedAt)}
      />
      {questions.flatMap(renderQuestion)}
      {children}
    </ListSection>
  );
}
