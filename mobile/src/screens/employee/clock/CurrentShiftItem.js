import { useTranslation } from 'react-i18next';
import { ListItem, StatusIndicator } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { PlanItem } from './PlanItem';

/** Shows the current shift. Clocking in never depends on it, so a failed `query` takes only this row. */
export function CurrentShiftItem({ clockState, query }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { plan, clockedInAt } = clockState;
  const status = clockedInAt && (
    <StatusIndicator
      color="success"
      label={t('attendance.clock.workingSince', { time: formatTime(clockedInAt) })}
    />
  );

  if (plan) {
    return <PlanItem plan={plan} status={status} />;
  }
  if (query.isFetching) {
    return <ListItem icon="clock" title={t('common.loading')} />;
  }
  return (
    <ListItem
      icon="refresh-cw"
      title={t('attendance.clock.shiftUnavailable')}
      subtitle={t('attendance.clock.shiftUnavailableHint')}
      status={status}
      hasChevron={false}
      onPress={query.refetch}
    />
  );
}
