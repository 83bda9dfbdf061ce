import { useTranslation } from 'react-i18next';
import { ListItem } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';

/** One row that states a day plan's shifts, flexible hours or day off. */
export function PlanItem({ plan, status }) {
  const { t } = useTranslation();
  const { formatDuration, formatShiftHours } = useFormatters();
  const { shifts, rule, scheduledMin, dayType } = plan;

  if (shifts.length > 0) {
    return (
      <ListItem
        icon="clock"
        title={shifts.map(formatShiftHours).join('\n')}
        subtitle={t('attendance.plan.shift', { names: shifts.map(shift => shift.name).join(' + ') })}
        status={status}
      />
    );
  }
  if (scheduledMin > 0) {
    return (
      <ListItem
        icon="clock"
        title={t('attendance.plan.flexible', { duration: formatDuration(scheduledMin) })}
        subtitle={rule.coreStart && t('attendance.plan.core', { start: rule.coreStart, end: rule.coreEnd })}
        status={status}
      />
    );
  }
  return <ListItem icon="coffee" title={t(`attendance.plan.noWork.${dayType}`)} status={status} />;
}
