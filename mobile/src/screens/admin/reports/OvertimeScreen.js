import { formatYuan } from '@lingban/domain/money';
import { useTranslation } from 'react-i18next';
import { useOvertimeReport } from '../../../services/reports.service';
import { toHours } from '../../../utils/workHours';
import { MonthTable } from './MonthTable';
import { OvertimeSection } from './OvertimeSection';
import { ReportLayout } from './ReportLayout';

export function OvertimeScreen() {
  const { t } = useTranslation();
  const columns = [
    { label: '150%', getValue: row => toHours(row.workdayOvertimeMin) },
    { label: '200%', getValue: row => toHours(row.restDayOvertimeMin) },
    { label: '300%', getValue: row => toHours(row.holidayOvertimeMin) },
    { label: t('reports.overtime.pay'), getValue: row => formatYuan(row.overtimePay) },
  ];
  return (
    <ReportLayout
      title={t('dashboard.widgets.overtime')}
      query={useOvertimeReport()}
      Section={OvertimeSection}
      renderTable={report => (
        <MonthTable report={report} columns={columns} note={t('reports.overtime.note')} />
      )}
    />
  );
}
