import { useTranslation } from 'react-i18next';
import { DataExportSection } from '../../components/DataExportSection';
import { ActionButton, AppText, InlineAlert, QueryBoundary, ScreenLayout } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { usePersonalExports, useStartPersonalExport } from '../../services/dataExports.service';

export function PersonalExportScreen() {
  const { t } = useTranslation();
  const { company } = useSession();
  const exportsQuery = usePersonalExports();
  const startExport = useStartPersonalExport();
  const latestExport = exportsQuery.data?.[0];
  const footer = (
    <ActionButton
      label={latestExport ? t('privacy.personal.restart') : t('privacy.export.start')}
      variant={latestExport ? 'secondary' : 'primary'}
      isLoading={startExport.isPending}
      isDisabled={latestExport?.status === 'running'}
      onPress={startExport.mutate}
    />
  );
  return (
    <ScreenLayout title={t('privacy.personal.title')} footer={footer} onRefresh={exportsQuery.refetch}>
      <AppText color="secondary" className="px-1">
        {t('privacy.personal.description', { companyName: company.name })}
      </AppText>
      <InlineAlert color="warning" message={t('privacy.personal.warning')} />
      <QueryBoundary query={exportsQuery}>
        {() =>
          latestExport && (
            <DataExportSection dataExport={latestExport} title={t('privacy.personal.fileTitle')} />
          )
        }
      </QueryBoundary>
    </ScreenLayout>
  );
}
