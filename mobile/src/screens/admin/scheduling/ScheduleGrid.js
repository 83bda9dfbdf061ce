import { listDates } from '@lingban/domain/dates';
import { FlashList } from '@shopify/flash-list';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { AppText } from '../../../components/ui';
import { useRefreshControl } from '../../../components/ui/useRefreshControl';
import { useFormatters } from '../../../i18n/useFormatters';
import { useToday } from '../../../utils/useToday';
import { PinnedCell } from './PinnedCell';
import { ScheduleRow } from './ScheduleRow';
import { ColumnRangeContext, useGridScroll } from './useGridScroll';

const DAY_TYPE_COLORS = { workday: 'primary', rest_day: 'tertiary', statutory_holiday: 'danger' };
const SCROLL_ANCHORING = { disabled: true };

function DateHeader({ days, today, layout }) {
  const { formatWeekday } = useFormatters();
  return (
    <View className="flex-row border-b-hairline border-outline bg-surface">
      <PinnedCell layout={layout} />
      {days.map(({ date, dayType }) => {
        const color = date === today ? 'accent' : DAY_TYPE_COLORS[dayType];
        return (
          <View
            key={date}
            className={`items-center border-b-2 py-1 ${dayType === 'workday' ? '' : 'bg-page'} ${date === today ? 'border-accent' : 'border-transparent'}`}
            style={{ width: layout.cellWidth }}
          >
            <AppText variant="caption" color={color}>
              {formatWeekday(date)}
            </AppText>
            <AppText variant="label" color={color}>
              {Number(date.slice(8))}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

function DailyTotals({ days, layout }) {
  const { t } = useTranslation();
  const { formatMonthDay } = useFormatters();
  return (
    <View className="flex-row border-t-hairline border-outline bg-surface">
      <PinnedCell layout={layout} color="secondary">
        {t('scheduling.grid.total')}
      </PinnedCell>
      {days.map(({ date, employeeCount }) => (
        <AppText
          key={date}
          aria-label={`${formatMonthDay(date)}: ${t('scheduling.peopleCount', { count: employeeCount })}`}
          variant="label"
          className="py-2 text-center"
          style={{ width: layout.cellWidth }}
        >
          {employeeCount}
        </AppText>
      ))}
    </View>
  );
}

// `rowProps` keep their identity, so that an edit renders only its own row.
const GridTable = memo(function GridTableContent({
  rows,
  days,
  dates,
  today,
  layout,
  onEndReached,
  onRefresh,
  ...rowProps
}) {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <View style={{ width: layout.nameWidth + dates.length * layout.cellWidth }}>
      <DateHeader days={days} today={today} layout={layout} />
      <FlashList
        data={rows}
        keyExtractor={row => row.id}
        renderItem={({ item }) => <ScheduleRow row={item} dates={dates} layout={layout} {...rowProps} />}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
      />
      {days[0].employeeCount !== undefined && <DailyTotals days={days} layout={layout} />}
    </View>
  );
});

/** Employees against `days`. */
export function ScheduleGrid({ days, minCellWidth, ...tableProps }) {
  const today = useToday();
  const [from, to] = [days[0].date, days.at(-1).date];
  const dates = useMemo(() => listDates(from, to), [from, to]);
  const { layout, columnRange, scrollViewProps } = useGridScroll({
    columnCount: dates.length,
    minCellWidth,
    initialColumnIndex: Math.max(0, dates.indexOf(today) - 1),
  });
  return (
    <Animated.ScrollView
      testID="schedule-grid"
      horizontal
      bounces={false}
      overScrollMode="never"
      scrollEventThrottle={1}
      {...scrollViewProps}
    >
      <ColumnRangeContext value={columnRange}>
        <GridTable days={days} dates={dates} today={today} layout={layout} {...tableProps} />
      </ColumnRangeContext>
    </Animated.ScrollView>
  );
}
