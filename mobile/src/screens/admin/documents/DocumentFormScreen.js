import { newDraftSchema } from '@lingban/domain/documents/schemas';
import { useTranslation } from 'react-i18next';
import { FormEmployeeSelect, FormScreen, useSchemaForm } from '../../../components/form';
import { ListItem, ListSection } from '../../../components/ui';
import { useCreateDraft } from '../../../services/documents.service';
import { useDocumentTemplates } from '../../../services/documentTemplates.service';
import { omitUnusedDates, TemplateFields } from './DraftFields';

/** `userId` and `recipientName` name a signer who is not on the staff. */
export function DocumentFormScreen({ navigation, route }) {
  const { employeeId, userId, recipientName, templateId } = route.params ?? {};
  const { t } = useTranslation();
  const form = useSchemaForm(newDraftSchema, { employeeId, userId, templateId, fields: {} });
  const templatesQuery = useDocumentTemplates();
  const createDraft = useCreateDraft();

  async function saveDraft(values) {
    const draft = await createDraft.mutateAsync(omitUnusedDates(values, templatesQuery.data));
    navigation.replace('Document', { documentId: draft.id });
  }

  return (
    <FormScreen
      title={t('documents.newDocument')}
      form={form}
      submitLabel={t('documents.createDraft')}
      onSubmit={saveDraft}
    >
      {userId ? (
        <ListSection>
          <ListItem title={t('documents.signer')} value={recipientName} />
        </ListSection>
      ) : (
        <FormEmployeeSelect name="employeeId" label={t('documents.signer')} />
      )}
      <TemplateFields templatesQuery={templatesQuery} />
    </FormScreen>
  );
}
