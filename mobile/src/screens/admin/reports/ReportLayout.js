import { useTranslation } from 'react-i18next';
import { QueryBoundary, ScreenLayout } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';

/** One report: its `Section` with the chart, then `renderTable(report)`. */
export function ReportLayout({ title, query, Section, renderTable }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();

  function formatPeriod({ months }) {
    return t('reports.period', { from: formatMonth(months[0].month), to: formatMonth(months.at(-1).month) });
  }

  return (
    <ScreenLayout title={title} onRefresh={query.refetch}>
      <QueryBoundary query={query}>
        {report => (
          <>
            <Section title={formatPeriod(report)} data={report} tableScreen={null} />
            {renderTable(report)}
          </>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
