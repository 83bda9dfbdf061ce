import { ruleAssignmentSchema } from '@lingban/domain/employees/schemas';
import { useTranslation } from 'react-i18next';
import {
  FormDateInput,
  FormDepartmentSelect,
  FormEmployeeSelect,
  FormScreen,
  useSchemaForm,
} from '../../../components/form';
import { useAssignAttendanceRule } from '../../../services/employees.service';
import { showSuccessToast } from '../../../utils/toast';
import { useToday } from '../../../utils/useToday';
import { AttendanceRuleField } from './form/recordFields';

export function RuleAssignmentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const form = useSchemaForm(ruleAssignmentSchema, {
    employeeIds: [],
    effectiveFrom: useToday(),
    ...route.params,
  });
  const assignRule = useAssignAttendanceRule();

  async function submitAssignment(assignment) {
    const { assignedCount } = await assignRule.mutateAsync(assignment);
    showSuccessToast(t('people.assignRule.assigned', { count: assignedCount }));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('people.assignRule.title')}
      form={form}
      submitLabel={t('people.assignRule.submit')}
      onSubmit={submitAssignment}
    >
      <AttendanceRuleField />
      <FormDepartmentSelect
        name="departmentId"
        label={t('people.fields.department')}
        hint={t('people.assignRule.departmentHint')}
        isOptional
      />
      <FormEmployeeSelect
        name="employeeIds"
        label={t('people.assignRule.individuals')}
        filters={{ status: 'current' }}
        isMultiple
        isOptional
      />
      <FormDateInput
        name="effectiveFrom"
        label={t('people.fields.effectiveFrom')}
        hint={t('people.assignRule.dateHint')}
      />
    </FormScreen>
  );
}
