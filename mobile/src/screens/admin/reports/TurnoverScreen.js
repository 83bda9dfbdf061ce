import { useTranslation } from 'react-i18next';
import { useTurnoverReport } from '../../../services/reports.service';
import { formatPercent } from './formatFigures';
import { MonthTable } from './MonthTable';
import { ReportLayout } from './ReportLayout';
import { TurnoverSection } from './TurnoverSection';

export function TurnoverScreen() {
  const { t } = useTranslation();
  const columns = [
    { label: t('reports.turnover.headcount'), getValue: row => row.headcount },
    { label: t('reports.turnover.joinerCount'), getValue: row => row.joinerCount },
    { label: t('reports.turnover.leaverCount'), getValue: row => row.leaverCount },
    { label: t('reports.turnover.turnoverRate'), getValue: row => formatPercent(row.turnoverRate) },
  ];
  return (
    <ReportLayout
      title={t('dashboard.widgets.turnover')}
      query={useTurnoverReport()}
      Section={TurnoverSection}
      renderTable={report => (
        <MonthTable report={report} columns={columns} note={t('reports.turnover.note')} />
      )}
    />
  );
}
