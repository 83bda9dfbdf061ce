import { rehireSchema } from '@lingban/domain/employees/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FormScreen, useSchemaForm } from '../../../../components/form';
import { QueryScreen } from '../../../../components/QueryScreen';
import { InlineAlert } from '../../../../components/ui';
import { useEmployee } from '../../../../services/employees.service';
import { useRehireEmployee } from '../../../../services/employment.service';
import { useToday } from '../../../../utils/useToday';
import { OpenExitAlert } from '../../exits/OpenExitAlert';
import { PayFields, PositionFields, TermsFields } from './employeeFields';
import { buildJobValues } from './storedValues';

function RehireForm({ employee }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const rehireEmployee = useRehireEmployee(employee.id);
  const { name, payBasis, baseSalary } = employee;
  const form = useSchemaForm(rehireSchema, {
    ...buildJobValues(employee, i18n.language),
    hireDate: useToday(),
    payBasis,
    baseSalary,
  });

  async function submitRehire(rehire) {
    await rehireEmployee.mutateAsync(rehire);
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('people.rehire')}
      form={form}
      submitLabel={t('people.rehire')}
      onSubmit={submitRehire}
    >
      <InlineAlert message={t('people.rehireNotice', { name })} />
      {employee.exitReason && <OpenExitAlert employeeId={employee.id} />}
      <PositionFields />
      <TermsFields />
      <PayFields />
    </FormScreen>
  );
}

export function RehireScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('people.rehire')} query={useEmployee(route.params.employeeId)}>
      {employee => <RehireForm employee={employee} />}
    </QueryScreen>
  );
}
