import { importOptionsSchema } from '@lingban/domain/employees/schemas';
import { WORKER_TYPES } from '@lingban/domain/employees/workerTypes';
import { useTranslation } from 'react-i18next';
import {
  FormDepartmentSelect,
  FormMonthInput,
  FormSelect,
  FormSheet,
  useSchemaForm,
} from '../../../components/form';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';
import { CityField } from '../people/form/recordFields';

export function ImportOptionsSheet({ report: { blankFields, hasDatedChanges }, options, onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(importOptionsSchema, options);
  return (
    <FormSheet
      title={t('roster.options')}
      form={form}
      submitLabel={t('roster.previewAgain')}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      {blankFields.includes('departmentId') && (
        <FormDepartmentSelect
          name="defaults.departmentId"
          label={t('people.fields.department')}
          emptyMessage={t('roster.noDepartments')}
          hint={t('roster.defaultHint')}
        />
      )}
      {blankFields.includes('workerType') && (
        <FormSelect
          name="defaults.workerType"
          label={t('people.fields.workerType')}
          options={buildTranslatedOptions(t, 'common.workerTypes', WORKER_TYPES)}
          hint={t('roster.defaultHint')}
        />
      )}
      {blankFields.includes('taxCity') && (
        <CityField name="defaults.taxCity" hint={t('roster.defaultHint')} />
      )}
      {hasDatedChanges && (
        <FormMonthInput
          name="effectiveMonth"
          label={t('people.form.effectiveMonth')}
          placeholder={t('people.form.effectiveMonthDefault')}
          hint={t('people.form.effectiveMonthHint')}
          isOptional
        />
      )}
    </FormSheet>
  );
}
