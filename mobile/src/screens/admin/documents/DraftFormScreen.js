import { draftContentSchema } from '@lingban/domain/documents/schemas';
import { FormScreen, useSchemaForm } from '../../../components/form';
import { useFormatters } from '../../../i18n/useFormatters';
import { useUpdateDraft } from '../../../services/documents.service';
import { DraftFields } from './DraftFields';

export function DraftFormScreen({ navigation, route }) {
  const { draft } = route.params;
  const { id, kind, formFields, termStart, termEnd, probationEnd, fields } = draft;
  const { formatDocumentTitle } = useFormatters();
  const form = useSchemaForm(draftContentSchema, { termStart, termEnd, probationEnd, fields });
  const updateDraft = useUpdateDraft(id);

  async function saveDraft(values) {
    await updateDraft.mutateAsync(values);
    navigation.goBack();
  }

  return (
    <FormScreen title={formatDocumentTitle(draft)} form={form} onSubmit={saveDraft}>
      <DraftFields kind={kind} formFields={formFields} />
    </FormScreen>
  );
}
