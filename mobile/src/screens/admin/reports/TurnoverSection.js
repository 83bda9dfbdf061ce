import { useTranslation } from 'react-i18next';
import { formatPercent } from './formatFigures';
import { MonthlyChart } from './ReportChart';
import { ReportSection } from './ReportSection';

export function TurnoverSection({ title, data: { months, totals }, tableScreen = 'TurnoverReport' }) {
  const { t } = useTranslation();
  if (totals.headcount + totals.leaverCount === 0) {
    return <ReportSection title={title} emptyMessage={t('reports.turnover.empty')} />;
  }
  const metrics = [
    { label: t('reports.turnover.headcount'), value: totals.headcount },
    { label: t('reports.turnover.joinerCount'), value: totals.joinerCount },
    { label: t('reports.turnover.leaverCount'), value: totals.leaverCount },
    { label: t('reports.turnover.turnoverRate'), value: formatPercent(totals.turnoverRate) },
  ];
  return (
    <ReportSection title={title} metrics={metrics} tableScreen={tableScreen}>
      <MonthlyChart
        rows={months}
        series={[{ yKey: 'headcount', label: t('reports.turnover.closingHeadcount') }]}
        describeRow={row => row.headcount}
      />
    </ReportSection>
  );
}
