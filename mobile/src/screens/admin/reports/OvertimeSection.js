import { formatYuan } from '@lingban/domain/money';
import { OVERTIME_FIELDS } from '@lingban/domain/reports/fields';
import { useTranslation } from 'react-i18next';
import { sumOvertimeMin, toHours } from '../../../utils/workHours';
import { MonthlyChart } from './ReportChart';
import { ReportSection } from './ReportSection';

export function OvertimeSection({ title, data: { months, totals }, tableScreen = 'OvertimeReport' }) {
  const { t } = useTranslation();
  if (sumOvertimeMin(totals) === 0) {
    return <ReportSection title={title} emptyMessage={t('reports.overtime.empty')} />;
  }
  const formatHours = row => t('reports.overtime.hours', { hours: toHours(sumOvertimeMin(row)) });
  const metrics = [
    { label: t('reports.twelveMonths'), value: formatHours(totals) },
    { label: t('reports.overtime.approvedPay'), value: formatYuan(totals.overtimePay) },
  ];
  return (
    <ReportSection title={title} metrics={metrics} tableScreen={tableScreen}>
      <MonthlyChart
        rows={months}
        series={OVERTIME_FIELDS.map(yKey => ({ yKey, label: t(`reports.overtime.${yKey}`) }))}
        toValue={toHours}
        describeRow={formatHours}
      />
    </ReportSection>
  );
}
