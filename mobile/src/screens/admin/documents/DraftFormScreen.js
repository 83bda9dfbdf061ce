import { draftContentSchema } from '@lingban/domain/documents/schemas';
import { FormScreen, useSchemaForm } from '../../../components/form';
import { useUpdateDraft } from '../../../services/documents.service';
import { DraftFields } from './DraftFields';

export function DraftFormScreen({ navigation, route }) {
  const { id, title, kind, formFields, termStart, termEnd, probationEnd, fields } = route.params.draft;
  const form = useSchemaForm(draftContentSchema, { termStart, termEnd, probationEnd, fields });
  const updateDraft = useUpdateDraft(id);

  async function saveDraft(values) {
    await updateDraft.mutateAsync(values);
    navigation.goBack();
  }

  return (
    <FormScreen title={title} form={form} onSubmit={saveDraft}>
      <DraftFields kind={kind} formFields={formFields} />
    </FormScreen>
  );
}
