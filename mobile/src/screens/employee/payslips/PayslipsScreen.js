import { formatYuan } from '@lingban/domain/money';
import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../components/NavigationItem';
import { PayLineStatus } from '../../../components/payslips/PayLineStatus';
import { EmptyPlaceholder, PagedList, ScreenLayout } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { usePayslips } from '../../../services/payslips.service';
import { joinDetails } from '../../../utils/joinDetails';
import { UnlinkedAccountScreen } from './UnlinkedAccountScreen';

/** The user's own payslips. With `employeeId`, HR's list of that employee's. */
export function PayslipsScreen({ route }) {
  const { employeeId } = route.params ?? {};
  const { t } = useTranslation();
  const { formatMonth, formatMonthDay } = useFormatters();
  const payslipsQuery = usePayslips(employeeId);

  function renderPayslip(payslip) {
    const details = [
      payslip.runKind === 'off_cycle' &&
        t('payroll.offCycleThrough', { date: formatMonthDay(payslip.throughDate) }),
      payslip.confirmedAt ? t('payroll.payslip.confirmed') : t('payroll.payslip.unconfirmed'),
    ];
    const target = employeeId
      ? { screen: 'PayLine', params: { payLineId: payslip.id } }
      : { screen: 'Payslip', params: { payslipId: payslip.id } };
    return (
      <NavigationItem
        title={formatMonth(payslip.month)}
        subtitle={joinDetails(...details)}
        value={formatYuan(payslip.transferAmount)}
        status={<PayLineStatus line={payslip} />}
        {...target}
      />
    );
  }

  if (payslipsQuery.error?.status === 403) {
    return <UnlinkedAccountScreen title={t('menu.payslips')} />;
  }
  return (
    <ScreenLayout title={t('menu.payslips')} isScrollable={false}>
      <PagedList
        query={payslipsQuery}
        renderItem={renderPayslip}
        empty={
          <EmptyPlaceholder
            icon="credit-card"
            title={t('payroll.payslip.emptyTitle')}
            message={t('payroll.payslip.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}
