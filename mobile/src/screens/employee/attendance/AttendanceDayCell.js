import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { colors } from '../../../theme/colors';
import { STATUS_COLORS } from './AttendanceStatus';

export function AttendanceDayCell({ date, status, isToday, onPress }) {
  const { t } = useTranslation();
  const { formatMonthDay } = useFormatters();
  const dateLabel = formatMonthDay(date);
  return (
    <Pressable
      role="button"
      aria-label={status ? `${dateLabel}, ${t(`attendance.statuses.${status}`)}` : dateLabel}
      onPress={onPress}
      className={`min-h-12 items-center justify-center gap-1 rounded-[10px] active:bg-fill ${isToday ? 'bg-accent-soft' : ''}`}
    >
      <AppText variant={isToday ? 'strong' : 'body'} color={isToday ? 'accent' : 'primary'}>
        {Number(date.slice(8))}
      </AppText>
      <View className="h-1.5 w-1.5 rounded-full" style={{ backgroundColor: colors[STATUS_COLORS[status]] }} />
    </Pressable>
  );
}
