import { DOCUMENT_KINDS, templateSchema } from '@lingban/domain/documents/schemas';
import { TEMPLATE_FIELDS } from '@lingban/domain/documents/templateFields';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, FormSelect, FormTextInput, useSchemaForm } from '../../../components/form';
import { ActionButton, OptionSheet } from '../../../components/ui';
import { useSaveDocumentTemplate } from '../../../services/documentTemplates.service';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';

const BODY_STYLE = { minHeight: 280 };

export function DocumentTemplateFormScreen({ navigation, route }) {
  const { id, name, isBuiltIn, kind = 'other', title = '', body = '' } = route.params?.template ?? {};
  const { t, i18n } = useTranslation();
  const form = useSchemaForm(templateSchema, { kind, title, body });
  const saveTemplate = useSaveDocumentTemplate(id);
  const cursorIndexRef = useRef(null);
  const [isPickingField, setPickingField] = useState(false);

  function trackCursor({ nativeEvent }) {
    cursorIndexRef.current = nativeEvent.selection.end;
  }

  function insertField(fieldName) {
    const text = form.getValues('body');
    const cursorIndex = cursorIndexRef.current ?? text.length;
    const textToCursor = `${text.slice(0, cursorIndex)}{{${fieldName}}}`;
    form.setValue('body', textToCursor + text.slice(cursorIndex), { shouldDirty: true });
    cursorIndexRef.current = textToCursor.length;
  }

  async function submitTemplate(values) {
    await saveTemplate.mutateAsync(values);
    navigation.goBack();
  }

  // On a phone the body input grows with its text, so a button below it could be several screens from the cursor.
  const toolbar = (
    <ActionButton
      variant="secondary"
      icon="plus"
      label={t('documents.templates.insertField')}
      onPress={() => setPickingField(true)}
    />
  );
  return (
    <FormScreen
      title={name ?? t('documents.templates.add')}
      toolbar={toolbar}
      form={form}
      onSubmit={submitTemplate}
    >
      <FormTextInput name="title" label={t('documents.documentTitle')} />
      {!isBuiltIn && (
        <FormSelect
          name="kind"
          label={t('documents.kind')}
          options={buildTranslatedOptions(t, 'documents.kinds', DOCUMENT_KINDS)}
        />
      )}
      <FormTextInput
        name="body"
        label={t('documents.templates.body')}
        hint={t('documents.templates.bodyHint')}
        multiline
        style={BODY_STYLE}
        onSelectionChange={trackCursor}
      />
      {isPickingField && (
        <OptionSheet
          title={t('documents.templates.insertField')}
          options={TEMPLATE_FIELDS.map(field => ({
            value: field[i18n.language],
            label: field[i18n.language],
            description: t(`documents.templates.sources.${field.source}`),
          }))}
          selectedValues={[]}
          onSelect={insertField}
          onClose={() => setPickingField(false)}
        />
      )}
    </FormScreen>
  );
}
