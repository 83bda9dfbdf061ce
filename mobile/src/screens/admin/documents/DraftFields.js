import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateInput, FormSelect, FormTextInput } from '../../../components/form';
import { AppText, QueryBoundary } from '../../../components/ui';

function DraftField({ kind, field: { key, source, label, isOptional, hasDefault } }) {
  const { t } = useTranslation();
  if (source === 'term') {
    const startsOnHireDate = key === 'termStart' && kind === 'contract';
    return (
      <FormDateInput
        name={key}
        label={label}
        isOptional={isOptional || startsOnHireDate}
        hint={startsOnHireDate && t('documents.termStartHint')}
      />
    );
  }
  return (
    <FormTextInput
      name={`fields.${key}`}
      label={label}
      isOptional={isOptional || hasDefault}
      hint={hasDefault && t('documents.defaultValueHint')}
      multiline={!isOptional && !hasDefault}
    />
  );
}

/** The inputs for the dates and texts that a template needs besides the record. */
export function DraftFields({ kind, formFields }) {
  const { t } = useTranslation();
  return (
    <>
      {formFields.map(field => (
        <DraftField key={field.key} kind={kind} field={field} />
      ))}
      <AppText variant="footnote" color="secondary" className="px-1">
        {t('documents.filledFromRecord')}
      </AppText>
    </>
  );
}

/** The template picker, followed by the chosen template's inputs. */
export function TemplateFields({ templatesQuery }) {
  const { t } = useTranslation();
  const templateId = useWatch({ name: 'templateId' });
  const template = templatesQuery.data?.find(({ id }) => id === templateId);
  return (
    <QueryBoundary query={templatesQuery}>
      {templates => (
        <>
          <FormSelect
            name="templateId"
            label={t('documents.template')}
            options={templates.map(({ id, name }) => ({ value: id, label: name }))}
          />
          {template && <DraftFields kind={template.kind} formFields={template.formFields} />}
        </>
      )}
    </QueryBoundary>
  );
}

/** Drops the dates that were picked for a template which is no longer the chosen one. */
export function omitUnusedDates(values, templates = []) {
  const formFields = templates.find(({ id }) => id === values.templateId)?.formFields ?? [];
  const getDate = key => (formFields.some(field => field.key === key) ? values[key] : undefined);
  return {
    ...values,
    termStart: getDate('termStart'),
    termEnd: getDate('termEnd'),
    probationEnd: getDate('probationEnd'),
  };
}
