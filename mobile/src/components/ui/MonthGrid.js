import { splitIntoBatches } from '@lingban/domain/collections';
import {
  addDays,
  getMonth,
  getMonthEnd,
  getMonthStart,
  getWeekStart,
  listDates,
} from '@lingban/domain/dates';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText } from './AppText';

/** Lays out `renderDay(date)` for each date of `month`, in weeks that start on Monday. */
export function MonthGrid({ month, renderDay }) {
  const { formatWeekday } = useFormatters();
  const dates = listDates(getWeekStart(getMonthStart(month)), addDays(getWeekStart(getMonthEnd(month)), 6));
  const weeks = splitIntoBatches(dates, 7);
  return (
    <View>
      <View className="flex-row pb-1">
        {weeks[0].map(date => (
          <AppText key={date} variant="caption" color="secondary" className="flex-1 text-center">
            {formatWeekday(date)}
          </AppText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} className="flex-row">
          {week.map(date => (
            <View key={date} className="flex-1">
              {getMonth(date) === month && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
