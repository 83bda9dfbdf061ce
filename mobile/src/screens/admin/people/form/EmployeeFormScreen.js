import { employeeChangesSchema, newEmployeeSchema } from '@lingban/domain/employees/schemas';
import { TERMS_FIELDS } from '@lingban/domain/employees/workerTypes';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FormMonthInput, FormScreen, FormTextInput, useSchemaForm } from '../../../../components/form';
import { QueryScreen } from '../../../../components/QueryScreen';
import { useCreateEmployee, useEmployee, useUpdateEmployee } from '../../../../services/employees.service';
import { showSuccessToast } from '../../../../utils/toast';
import { useToday } from '../../../../utils/useToday';
import { DetailFields, PayFields, PayoutFields, PositionFields, TermsFields } from './employeeFields';
import { buildJobValues } from './storedValues';

function NewEmployeeForm({ departmentId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createEmployee = useCreateEmployee();
  const form = useSchemaForm(newEmployeeSchema, {
    name: '',
    departmentId,
    workerType: 'fulltime',
    hireDate: useToday(),
    payBasis: 'monthly',
    baseSalary: '',
    taxCity: '',
    idType: 'resident_id',
  });

  async function submitEmployee(fields) {
    const { id: employeeId } = await createEmployee.mutateAsync(fields);
    navigation.replace('EmployeeProfile', { employeeId });
  }

  return (
    <FormScreen title={t('people.addEmployee')} form={form} onSubmit={submitEmployee}>
      <FormTextInput name="name" label={t('people.fields.name')} />
      <PositionFields phoneHint={t('people.form.newPhoneHint')} />
      <TermsFields />
      <PayFields />
      <DetailFields />
      <PayoutFields />
    </FormScreen>
  );
}

function EditEmployeeForm({ employee }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const updateEmployee = useUpdateEmployee(employee.id);
  const {
    name,
    attendanceRuleId,
    idType,
    careerStartDate,
    address,
    emergencyContactName,
    emergencyContactPhone,
  } = employee;
  const form = useSchemaForm(employeeChangesSchema, {
    ...buildJobValues(employee, i18n.language),
    name,
    attendanceRuleId,
    idType,
    careerStartDate,
    address,
    emergencyContactName,
    emergencyContactPhone,
  });
  const { dirtyFields } = form.formState;

  // Only edited fields are sent, so that a colleague's change to another field survives.
  async function submitChanges(values) {
    const changes = Object.fromEntries(Object.keys(dirtyFields).map(field => [field, values[field]]));
    if (changes.workerType) {
      changes.payrollTreatment = values.payrollTreatment;
    }
    await updateEmployee.mutateAsync({ ...changes, idNumber: values.idNumber ?? undefined });
    showSuccessToast(t('common.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen title={t('people.editEmployee')} form={form} onSubmit={submitChanges}>
      <FormTextInput name="name" label={t('people.fields.name')} />
      <PositionFields phoneHint={t('people.form.editPhoneHint')} />
      <TermsFields />
      {TERMS_FIELDS.some(field => dirtyFields[field]) && (
        <FormMonthInput
          name="effectiveMonth"
          label={t('people.form.effectiveMonth')}
          placeholder={t('people.form.effectiveMonthDefault')}
          hint={t('people.form.effectiveMonthHint')}
          isOptional
        />
      )}
      <DetailFields maskedIdNumber={employee.idNumber} />
    </FormScreen>
  );
}

export function EmployeeFormScreen({ route }) {
  const { t } = useTranslation();
  const { employeeId, departmentId } = route.params ?? {};
  const employeeQuery = useEmployee(employeeId);
  if (!employeeId) {
    return <NewEmployeeForm departmentId={departmentId} />;
  }
  return (
    <QueryScreen title={t('people.editEmployee')} query={employeeQuery}>
      {employee => <EditEmployeeForm employee={employee} />}
    </QueryScreen>
  );
}
