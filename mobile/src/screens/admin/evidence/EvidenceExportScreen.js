import { addDays, getEarlierDate, getLaterDate } from '@lingban/domain/dates';
import { evidenceExportSchema, MAX_EVIDENCE_DAYS } from '@lingban/domain/privacy/schemas';
import { useTranslation } from 'react-i18next';
import { DataExportSection } from '../../../components/DataExportSection';
import { FormDateInput, FormScreen, useSchemaForm } from '../../../components/form';
import { AppText, QueryBoundary } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { useEvidenceExports, useStartEvidenceExport } from '../../../services/dataExports.service';
import { useToday } from '../../../utils/useToday';

function getDefaultPeriod(startDate, today) {
  const earliestDate = addDays(today, 1 - MAX_EVIDENCE_DAYS);
  return { from: getEarlierDate(getLaterDate(startDate, earliestDate), today), to: today };
}

export function EvidenceExportScreen({ route }) {
  const { employeeId, userId, name, startDate } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const form = useSchemaForm(evidenceExportSchema, {
    employeeId,
    userId,
    ...getDefaultPeriod(startDate, useToday()),
  });
  const exportsQuery = useEvidenceExports({ employeeId, userId });
  const startExport = useStartEvidenceExport();

  async function submitPeriod(values) {
    await startExport.mutateAsync(values);
    form.reset(values);
  }

  return (
    <FormScreen
      title={t('privacy.evidence.title')}
      form={form}
      submitLabel={t('privacy.export.start')}
      onSubmit={submitPeriod}
      onRefresh={exportsQuery.refetch}
    >
      <AppText variant="footnote" color="secondary" className="px-1">
        {t(employeeId ? 'privacy.evidence.description' : 'privacy.evidence.gigDescription', { name })}
      </AppText>
      <FormDateInput name="from" label={t('privacy.evidence.from')} />
      <FormDateInput name="to" label={t('privacy.evidence.to')} />
      <QueryBoundary query={exportsQuery}>
        {dataExports =>
          dataExports.map(dataExport => (
            <DataExportSection
              key={dataExport.id}
              dataExport={dataExport}
              title={`${formatDate(dataExport.from)} – ${formatDate(dataExport.to)}`}
            />
          ))
        }
      </QueryBoundary>
    </FormScreen>
  );
}
