import { DOCUMENT_KINDS, paperDocumentSchema } from '@lingban/domain/documents/schemas';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormDateInput,
  FormEmployeeSelect,
  FormFileInput,
  FormScreen,
  FormSelect,
  FormTextInput,
  useSchemaForm,
} from '../../../components/form';
import { useConfirmation } from '../../../components/ui';
import { useFilePaperDocument } from '../../../services/documents.service';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';

export function PaperDocumentFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const form = useSchemaForm(paperDocumentSchema, {
    employeeId: route.params?.employeeId,
    kind: 'contract',
    title: '',
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const filePaperDocument = useFilePaperDocument();

  async function saveDocument(values) {
    const isConfirmed = await requestConfirmation({
      title: values.title,
      message: t('documents.paper.confirmMessage'),
      confirmLabel: t('documents.paper.confirm'),
    });
    if (isConfirmed) {
      await filePaperDocument.mutateAsync(values);
      navigation.goBack();
    }
  }

  return (
    <FormScreen title={t('documents.paper.title')} form={form} onSubmit={saveDocument}>
      <FormEmployeeSelect name="employeeId" label={t('documents.paper.employee')} />
      <FormSelect
        name="kind"
        label={t('documents.kind')}
        options={buildTranslatedOptions(t, 'documents.kinds', DOCUMENT_KINDS)}
      />
      <FormTextInput name="title" label={t('documents.documentTitle')} />
      <FormFileInput name="fileUrl" label={t('documents.paper.file')} />
      <FormDateInput name="signedDate" label={t('documents.signedAt')} isOptional />
      {kind === 'contract' && (
        <>
          <FormDateInput
            name="termStart"
            label={t('documents.termStart')}
            hint={t('documents.termStartHint')}
            isOptional
          />
          <FormDateInput
            name="termEnd"
            label={t('documents.termEnd')}
            hint={t('documents.paper.termEndHint')}
            isOptional
          />
          <FormDateInput name="probationEnd" label={t('documents.probationEnd')} isOptional />
        </>
      )}
    </FormScreen>
  );
}
