import { documentBatchSchema } from '@lingban/domain/documents/schemas';
import { useTranslation } from 'react-i18next';
import {
  FormDepartmentSelect,
  FormEmployeeSelect,
  FormScreen,
  useSchemaForm,
} from '../../../components/form';
import { useCreateDocumentBatch } from '../../../services/documents.service';
import { useDocumentTemplates } from '../../../services/documentTemplates.service';
import { omitUnusedDates, TemplateFields } from './DraftFields';

export function DocumentBatchFormScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useSchemaForm(documentBatchSchema, { employeeIds: [], fields: {} });
  const templatesQuery = useDocumentTemplates();
  const createBatch = useCreateDocumentBatch();

  async function saveBatch(values) {
    const batch = await createBatch.mutateAsync(omitUnusedDates(values, templatesQuery.data));
    navigation.replace('DocumentBatch', { batchId: batch.id });
  }

  return (
    <FormScreen
      title={t('documents.batch.title')}
      form={form}
      submitLabel={t('documents.batch.createDrafts')}
      onSubmit={saveBatch}
    >
      <FormDepartmentSelect
        name="departmentId"
        label={t('documents.batch.department')}
        hint={t('documents.batch.departmentHint')}
        isOptional
      />
      <FormEmployeeSelect
        name="employeeIds"
        label={t('documents.batch.people')}
        filters={{ status: 'current' }}
        isMultiple
        isOptional
      />
      <TemplateFields templatesQuery={templatesQuery} />
    </FormScreen>
  );
}
