import { useTranslation } from 'react-i18next';
import { EmployeeBasics } from '../../../../components/employees/EmployeeBasics';
import { EmployeeItem } from '../../../../components/employees/EmployeeItem';
import { NavigationItem } from '../../../../components/NavigationItem';
import { ListSection } from '../../../../components/ui';
import { EvidenceExportSection } from '../../evidence/EvidenceExportSection';

export function BasicsTab({ employee }) {
  const { t } = useTranslation();
  const { id: employeeId, name, phone, hireDate, hasUser, status } = employee;
  return (
    <>
      <ListSection>
        <EmployeeItem employee={employee} />
        {!hasUser && status !== 'left' && (
          <NavigationItem
            icon="send"
            color="accent"
            title={t('people.invite')}
            subtitle={t('people.inviteHint')}
            screen="InvitationForm"
            params={{ employeeId, phone }}
          />
        )}
      </ListSection>
      <EmployeeBasics employee={employee} />
      <EvidenceExportSection employeeId={employeeId} name={name} startDate={hireDate} />
    </>
  );
}
