import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/joinDetails';
import { ListItem, NameBadge, StatusIndicator } from '../ui';

const STATUS_COLORS = { onboarding: 'accent', active: 'success', leaving: 'warning', left: 'secondary' };

export function EmployeeStatus({ status }) {
  const { t } = useTranslation();
  return <StatusIndicator label={t(`common.employeeStatuses.${status}`)} color={STATUS_COLORS[status]} />;
}

/** Names the worker type and the status only where they differ from full-time and active. */
export function EmployeeItem({ employee, showsDepartment = true, onPress }) {
  const { t } = useTranslation();
  const { name, departmentName, jobTitle, workerType, status } = employee;
  const details = [
    showsDepartment && departmentName,
    jobTitle,
    workerType !== 'fulltime' && t(`common.workerTypes.${workerType}`),
  ];
  return (
    <ListItem
      leading={<NameBadge name={name} />}
      title={name}
      subtitle={joinDetails(...details)}
      status={status !== 'active' && <EmployeeStatus status={status} />}
      onPress={onPress}
    />
  );
}
