import { useTranslation } from 'react-i18next';
import { StatusIndicator } from '../../../components/ui';

export const STATUS_COLORS = {
  normal: 'success',
  late: 'warning',
  early: 'warning',
  missing: 'danger',
  absent: 'danger',
  leave: 'accent',
  not_clocked_in: 'secondary',
};

export function AttendanceStatus({ status }) {
  const { t } = useTranslation();
  return <StatusIndicator color={STATUS_COLORS[status]} label={t(`attendance.statuses.${status}`)} />;
}
