import { formatYuan } from '@lingban/domain/money';
import { COST_PARTS } from '@lingban/domain/reports/labourCost';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/useFormatters';
import { MonthlyChart } from './ReportChart';
import { ReportSection } from './ReportSection';

export function LabourCostSection({ title, data: { months, totals }, tableScreen = 'LabourCostReport' }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const latestCost =
    months.findLast(cost => cost.hasRegularRun) ?? months.findLast(({ total }) => Number(total) !== 0);
  if (!latestCost) {
    return <ReportSection title={title} emptyMessage={t('reports.labourCost.empty')} />;
  }
  const metrics = [
    { label: formatMonth(latestCost.month), value: formatYuan(latestCost.total) },
    { label: t('reports.twelveMonths'), value: formatYuan(totals.total) },
  ];
  return (
    <ReportSection title={title} metrics={metrics} tableScreen={tableScreen}>
      <MonthlyChart
        rows={months}
        series={COST_PARTS.map(yKey => ({ yKey, label: t(`reports.labourCost.${yKey}`) }))}
        describeRow={row => formatYuan(row.total)}
      />
    </ReportSection>
  );
}
