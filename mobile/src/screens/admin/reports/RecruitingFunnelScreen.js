import { FUNNEL_FIELDS } from '@lingban/domain/reports/fields';
import { useTranslation } from 'react-i18next';
import { useRecruitingReport } from '../../../services/reports.service';
import { MonthTable } from './MonthTable';
import { RecruitingFunnelSection } from './RecruitingFunnelSection';
import { ReportLayout } from './ReportLayout';

export function RecruitingFunnelScreen() {
  const { t } = useTranslation();
  const columns = FUNNEL_FIELDS.map(field => ({
    label: t(`reports.recruiting.${field}`),
    getValue: row => row[field],
  }));
  return (
    <ReportLayout
      title={t('dashboard.widgets.recruiting')}
      query={useRecruitingReport()}
      Section={RecruitingFunnelSection}
      renderTable={report => (
        <MonthTable report={report} columns={columns} note={t('reports.recruiting.note')} />
      )}
    />
  );
}
