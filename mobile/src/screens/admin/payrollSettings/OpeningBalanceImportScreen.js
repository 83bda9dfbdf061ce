import { openingBalanceImportSchema } from '@lingban/domain/tax/schemas';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormFileInput, FormScreen, useSchemaForm } from '../../../components/form';
import { ImportErrorItem } from '../../../components/ImportErrorItem';
import { ActionButton, InlineAlert, ListSection, MetricPanel } from '../../../components/ui';
import { useShareDownload } from '../../../services/files.service';
import { useImportOpeningBalances } from '../../../services/paySettings.service';
import { showSuccessToast } from '../../../utils/toast';

function ImportReport({ report }) {
  const { t } = useTranslation();
  const { createdCount, updatedCount, errorCount, errors, unrecognizedColumns, ignoredSheets } = report;
  const unreadNames = [...unrecognizedColumns, ...ignoredSheets].join(t('common.listSeparator'));
  const metrics = [
    { label: t('roster.new'), value: createdCount },
    { label: t('roster.updated'), value: updatedCount },
    { label: t('roster.errors'), value: errorCount, color: errorCount > 0 ? 'danger' : undefined },
  ];
  return (
    <>
      <MetricPanel metrics={metrics} />
      {unreadNames !== '' && (
        <InlineAlert color="warning" message={t('payrollSettings.import.unread', { names: unreadNames })} />
      )}
      {errorCount > 0 && <InlineAlert color="danger" message={t('roster.fixErrors')} />}
      <ListSection>
        {errors.map((error, index) => (
          <ImportErrorItem key={index} error={error} />
        ))}
      </ListSection>
    </>
  );
}

export function OpeningBalanceImportScreen({ navigation, route }) {
  const { taxYear } = route.params;
  const { t } = useTranslation();
  const form = useSchemaForm(openingBalanceImportSchema, { fileUrl: null, taxYear });
  const fileUrl = useWatch({ control: form.control, name: 'fileUrl' });
  const importBalances = useImportOpeningBalances();
  const shareDownload = useShareDownload();
  const report = importBalances.variables?.fileUrl === fileUrl ? importBalances.data : undefined;
  const isChecked = report?.errorCount === 0;
  const template = {
    url: '/opening-balance-imports/template',
    name: `${t('payrollSettings.balances.title')}.xlsx`,
  };

  async function submitFile(values) {
    const { errorCount } = await importBalances.mutateAsync({ ...values, dryRun: !isChecked });
    if (isChecked && errorCount === 0) {
      showSuccessToast(t('common.saved'));
      navigation.goBack();
    }
  }

  const submitLabel = isChecked
    ? t('payrollSettings.import.submit', { count: report.createdCount + report.updatedCount })
    : t('payrollSettings.import.check');
  return (
    <FormScreen
      title={t('payrollSettings.import.title')}
      submitLabel={submitLabel}
      form={form}
      onSubmit={submitFile}
    >
      <InlineAlert message={t('payrollSettings.import.message', { taxYear })} />
      <FormFileInput name="fileUrl" label={t('payrollSettings.import.file')} allowsPhotos={false} />
      {report ? (
        <ImportReport report={report} />
      ) : (
        <ActionButton
          variant="text"
          icon="download"
          label={t('roster.downloadTemplate')}
          isLoading={shareDownload.isPending}
          onPress={() => shareDownload.mutate(template)}
        />
      )}
    </FormScreen>
  );
}
