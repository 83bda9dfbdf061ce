import { useTranslation } from 'react-i18next';
import { ListItem, ListSection } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';

export const PAID_TIME_FIELDS = [
  'regularMin',
  'workdayOvertimeMin',
  'restDayOvertimeMin',
  'holidayOvertimeMin',
];

/** Lists those `fields` of `record` that are not zero, followed by `children`. */
export function MinutesSection({ record, fields, children, ...sectionProps }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const visibleFields = fields.filter(field => record[field] !== 0);
  if (visibleFields.length === 0 && !children) {
    return null;
  }
  return (
    <ListSection {...sectionProps}>
      {visibleFields.map(field => (
        <ListItem
          key={field}
          title={t(`attendance.minutes.${field}`)}
          value={formatDuration(Math.round(record[field]))}
        />
      ))}
      {children}
    </ListSection>
  );
}
