import { FUNNEL_FIELDS } from '@lingban/domain/reports/fields';
import { useTranslation } from 'react-i18next';
import { formatPercent } from './formatFigures';
import { ReportChart } from './ReportChart';
import { ReportSection } from './ReportSection';

export function RecruitingFunnelSection({ title, data: { totals }, tableScreen = 'RecruitingReport' }) {
  const { t } = useTranslation();
  if (totals.appliedCount === 0) {
    return <ReportSection title={title} emptyMessage={t('reports.recruiting.empty')} />;
  }
  const stages = FUNNEL_FIELDS.map(field => ({
    label: t(`reports.recruiting.${field}`),
    value: totals[field],
    fraction: totals[field] / totals.appliedCount,
  }));
  return (
    <ReportSection title={title} metrics={stages} tableScreen={tableScreen}>
      <ReportChart
        data={stages}
        xKey="label"
        yKey="fraction"
        formatYLabel={formatPercent}
        accessibilityLabel={stages
          .map(({ label, fraction }) => `${label}: ${formatPercent(fraction)}`)
          .join('; ')}
      />
    </ReportSection>
  );
}
