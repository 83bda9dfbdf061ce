import { useTranslation } from 'react-i18next';
import { AppText, QueryBoundary, ScreenLayout } from '../../../components/ui';
import { useReports } from '../../../services/reports.service';
import { LabourCostSection } from './LabourCostSection';
import { OvertimeSection } from './OvertimeSection';
import { RecruitingFunnelSection } from './RecruitingFunnelSection';
import { TurnoverSection } from './TurnoverSection';

export function ReportsScreen() {
  const { t } = useTranslation();
  const reportsQuery = useReports();
  return (
    <ScreenLayout title={t('menu.reports')} onRefresh={reportsQuery.refetch}>
      <QueryBoundary query={reportsQuery}>
        {reports => (
          <>
            <LabourCostSection title={t('dashboard.widgets.labourCost')} data={reports.labourCost} />
            <TurnoverSection title={t('dashboard.widgets.turnover')} data={reports.turnover} />
            <OvertimeSection title={t('dashboard.widgets.overtime')} data={reports.overtime} />
            <RecruitingFunnelSection title={t('dashboard.widgets.recruiting')} data={reports.recruiting} />
            <AppText variant="caption" color="secondary" className="px-1">
              {t('reports.overviewNote')}
            </AppText>
          </>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
