import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../components/NavigationItem';
import { StatusIndicator } from '../../../components/ui';
import { useRequestText } from './useRequestText';

const STATUS_COLORS = { pending: 'warning', approved: 'success', rejected: 'danger', cancelled: 'secondary' };

export function RequestStatus({ status }) {
  const { t } = useTranslation();
  return <StatusIndicator color={STATUS_COLORS[status]} label={t(`approvals.statuses.${status}`)} />;
}

export function RequestItem({ request }) {
  const { getTitle, getSummary } = useRequestText();
  return (
    <NavigationItem
      title={getTitle(request)}
      subtitle={getSummary(request)}
      status={<RequestStatus status={request.status} />}
      screen="AttendanceRequest"
      params={{ requestId: request.id }}
    />
  );
}
