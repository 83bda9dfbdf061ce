import { departmentInvitationSchema } from '@lingban/domain/accounts/schemas';
import { groupBy } from '@lingban/domain/collections';
import { useTranslation } from 'react-i18next';
import { FormDepartmentSelect, FormScreen, useSchemaForm } from '../../../components/form';
import { NavigationItem } from '../../../components/NavigationItem';
import {
  ActionButton,
  ListSection,
  MetricPanel,
  ScreenLayout,
  useConfirmation,
} from '../../../components/ui';
import { useDepartments } from '../../../services/departments.service';
import { useInviteDepartment } from '../../../services/invitations.service';

const MAX_LISTED_EMPLOYEES = 50;

function SkippedSection({ reason, employees }) {
  const { t } = useTranslation();
  const unlistedCount = employees.length - MAX_LISTED_EMPLOYEES;
  return (
    <ListSection
      title={t(`members.department.skipReasons.${reason}`)}
      note={unlistedCount > 0 && t('members.department.unlisted', { unlistedCount })}
    >
      {employees.slice(0, MAX_LISTED_EMPLOYEES).map(({ employeeId, name }) => (
        <NavigationItem key={employeeId} title={name} screen="EmployeeProfile" params={{ employeeId }} />
      ))}
    </ListSection>
  );
}

function InvitationReport({ report, onDone }) {
  const { t } = useTranslation();
  const metrics = [
    { label: t('members.department.invited'), value: report.invitedCount },
    { label: t('members.department.skipped'), value: report.skipped.length },
  ];
  return (
    <ScreenLayout
      title={t('members.inviteDepartment')}
      footer={<ActionButton label={t('common.done')} onPress={onDone} />}
    >
      <MetricPanel metrics={metrics} />
      {[...groupBy(report.skipped, employee => employee.reason)].map(([reason, employees]) => (
        <SkippedSection key={reason} reason={reason} employees={employees} />
      ))}
    </ScreenLayout>
  );
}

export function DepartmentInvitationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const form = useSchemaForm(departmentInvitationSchema, {
    departmentId: route.params?.departmentId ?? null,
  });
  const { data: departments } = useDepartments();
  const requestConfirmation = useConfirmation();
  const inviteDepartment = useInviteDepartment();

  async function submitDepartment({ departmentId }) {
    const department = departments?.find(({ id }) => id === departmentId);
    const isConfirmed = await requestConfirmation({
      title: department?.name ?? t('members.inviteDepartment'),
      message: t('members.department.confirmMessage'),
      confirmLabel: t('members.department.confirm'),
    });
    if (isConfirmed) {
      await inviteDepartment.mutateAsync({ departmentId });
    }
  }

  if (inviteDepartment.isSuccess) {
    return <InvitationReport report={inviteDepartment.data} onDone={navigation.goBack} />;
  }
  return (
    <FormScreen
      title={t('members.inviteDepartment')}
      form={form}
      submitLabel={t('members.department.send')}
      onSubmit={submitDepartment}
    >
      <FormDepartmentSelect
        name="departmentId"
        label={t('members.department.label')}
        hint={t('members.department.hint')}
      />
    </FormScreen>
  );
}
