import { formatYuan } from '@lingban/domain/money';
import { bankResultImportSchema } from '@lingban/domain/payments/schemas';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormFileInput, FormScreen, useSchemaForm } from '../../../components/form';
import { ImportErrorItem } from '../../../components/ImportErrorItem';
import { InlineAlert, ListItem, ListSection } from '../../../components/ui';
import { useImportBankResults } from '../../../services/bankFiles.service';

const MAX_LISTED_ROW_COUNT = 50;

function ResultErrors({ errors }) {
  const { t } = useTranslation();
  return (
    <>
      <InlineAlert color="danger" message={t('payments.bank.importErrors', { count: errors.length })} />
      <ListSection>
        {errors.slice(0, MAX_LISTED_ROW_COUNT).map((error, index) => (
          <ImportErrorItem key={index} error={error} />
        ))}
      </ListSection>
    </>
  );
}

function ResultPreview({ preview: { sentCount, sentAmount, failedCount, pendingCount, failures } }) {
  const { t } = useTranslation();
  return (
    <>
      <ListSection title={t('payments.bank.preview')}>
        <ListItem title={t('payments.bank.willBeSent')} subtitle={formatYuan(sentAmount)} value={sentCount} />
        <ListItem title={t('payments.bank.willFail')} value={failedCount} />
        <ListItem title={t('payments.bank.willWait')} value={pendingCount} />
      </ListSection>
      {failedCount > 0 && (
        <ListSection
          title={t('payments.failedList', { failedCount })}
          note={t('payments.bank.resultEffects.failed')}
        >
          {failures.slice(0, MAX_LISTED_ROW_COUNT).map(({ paymentId, payeeName, reason, amount }) => (
            <ListItem key={paymentId} title={payeeName} subtitle={reason} value={formatYuan(amount)} />
          ))}
        </ListSection>
      )}
    </>
  );
}

export function BankResultImportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const form = useSchemaForm(bankResultImportSchema, { fileUrl: null, dryRun: true });
  const fileUrl = useWatch({ control: form.control, name: 'fileUrl' });
  const previewResults = useImportBankResults(route.params.bankFileId);
  const importResults = useImportBankResults(route.params.bankFileId);
  const preview = previewResults.variables?.fileUrl === fileUrl ? previewResults.data : undefined;
  const canImport = preview?.errors.length === 0;

  async function submitFile(values) {
    if (canImport) {
      await importResults.mutateAsync({ ...values, dryRun: false });
      navigation.goBack();
    } else {
      await previewResults.mutateAsync(values);
    }
  }

  return (
    <FormScreen
      title={t('payments.bank.import')}
      form={form}
      submitLabel={canImport ? t('payments.bank.confirmImport') : t('payments.bank.preview')}
      onSubmit={submitFile}
    >
      <FormFileInput
        name="fileUrl"
        label={t('payments.bank.resultFile')}
        hint={t('payments.bank.resultFileHint')}
        allowsPhotos={false}
      />
      {preview?.errors.length > 0 && <ResultErrors errors={preview.errors} />}
      {canImport && <ResultPreview preview={preview} />}
    </FormScreen>
  );
}
