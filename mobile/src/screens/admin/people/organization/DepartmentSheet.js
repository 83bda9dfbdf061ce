import { departmentSchema } from '@lingban/domain/employees/schemas';
import { useTranslation } from 'react-i18next';
import { FormSelect, FormSheet, FormTextInput, useSchemaForm } from '../../../../components/form';
import {
  useCreateDepartment,
  useDepartments,
  useUpdateDepartment,
} from '../../../../services/departments.service';
import { buildDepartmentOptions } from '../../../../utils/departmentOptions';

/** Renames or moves `department`, or adds it if it has no `id`. */
export function DepartmentSheet({ department: { id, name = '', parentId }, onSaved, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(departmentSchema, { name, parentId });
  const { data: departments = [] } = useDepartments();
  const createDepartment = useCreateDepartment();
  const updateDepartment = useUpdateDepartment();
  // Leaving the department out also leaves out its subtree.
  const parentOptions = buildDepartmentOptions(departments.filter(candidate => candidate.id !== id));

  async function saveDepartment(fields) {
    onSaved(
      await (id ? updateDepartment.mutateAsync({ id, ...fields }) : createDepartment.mutateAsync(fields)),
    );
  }

  return (
    <FormSheet
      title={id ? t('people.org.edit') : t('people.org.add')}
      form={form}
      onSubmit={saveDepartment}
      onClose={onClose}
    >
      <FormTextInput name="name" label={t('people.org.name')} />
      {parentOptions.length > 0 && (
        <FormSelect
          name="parentId"
          label={t('people.org.parent')}
          placeholder={t('people.org.topLevel')}
          options={parentOptions}
          isOptional
        />
      )}
    </FormSheet>
  );
}
