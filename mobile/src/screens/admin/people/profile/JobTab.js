import { useTranslation } from 'react-i18next';
import { JobSection } from '../../../../components/employees/JobSection';
import { NavigationItem } from '../../../../components/NavigationItem';
import { ListSection } from '../../../../components/ui';
import { useAttendanceRules } from '../../../../services/attendanceRules.service';
import { EmployeeDeletion } from './EmployeeDeletion';
import { EmploymentActions } from './EmploymentActions';
import { EmploymentHistory } from './EmploymentHistory';
import { PayHistory } from './PayHistory';

export function JobTab({ employee }) {
  const { t } = useTranslation();
  const { data: rules } = useAttendanceRules();
  const { id: employeeId, attendanceRuleId, payrollTreatment } = employee;
  const ruleName = attendanceRuleId
    ? rules?.find(rule => rule.id === attendanceRuleId)?.name
    : t('people.noRule');
  return (
    <>
      <JobSection employee={employee} />
      <ListSection>
        <NavigationItem
          icon="clock"
          title={t('people.attendance')}
          subtitle={ruleName}
          screen="EmployeeAttendance"
          params={{ employeeId }}
        />
        <NavigationItem
          icon="percent"
          title={t('payrollSettings.employee.title')}
          subtitle={t(`people.payrollTreatments.${payrollTreatment}`)}
          screen="EmployeePaySettings"
          params={{ employeeId }}
        />
      </ListSection>
      <PayHistory employee={employee} />
      <EmploymentHistory employeeId={employeeId} />
      {employee.status === 'onboarding' && (
        <ListSection>
          <NavigationItem
            icon="user-check"
            title={t('onboarding.checklist')}
            screen="Onboarding"
            params={{ employeeId }}
          />
        </ListSection>
      )}
      {employee.exitReason && (
        <ListSection>
          <NavigationItem icon="check-square" title={t('exits.open')} screen="Exit" params={{ employeeId }} />
        </ListSection>
      )}
      <EmploymentActions employee={employee} />
      <EmployeeDeletion employee={employee} />
    </>
  );
}
