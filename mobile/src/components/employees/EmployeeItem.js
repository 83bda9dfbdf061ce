import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/joinDetails';
import { ListItem, NameBadge, StatusIndicator } from '../ui';

const STATUS_COLORS = { onboarding: 'accent', active: 'success', leaving: 'warning', left: 'secondary' };

export function EmployeeStatus({ status }) {
  const { t } = useTranslation();
  return <StatusIndicator label={t(`common.employeeStatuses.${status}`)} color={STATUS_COLORS[status]} />;
}

/**
 * Names the worker type and the status only where they differ from full-time and active. A row that
 * `isNested` under its department is narrower, so its status is part of the subtitle.
 */
export function EmployeeItem({ employee, isNested = false, onPress }) {
  const { t } = useTranslation();
  const { name, departmentName, jobTitle, workerType, status } = employee;
  const details = [
    !isNested && departmentName,
    jobTitle,
    workerType !== 'fulltime' && t(`common.workerTypes.${workerType}`),
    isNested && status !== 'active' && t(`common.employeeStatuses.${status}`),
  ];
  return (
    <ListItem
      leading={<NameBadge name={name} />}
      title={name}
      subtitle={joinDetails(...details)}
      status={!isNested && status !== 'active' && <EmployeeStatus status={status} />}
      onPress={onPress}
    />
  );
}
