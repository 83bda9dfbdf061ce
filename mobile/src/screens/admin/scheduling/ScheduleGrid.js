import { listDates } from '@lingban/domain/dates';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/ui';
import { useRefreshControl } from '../../../components/ui/useRefreshControl';
import { useFormatters } from '../../../i18n/useFormatters';
import { useToday } from '../../../utils/useToday';
import { getColumnWidths } from './gridLayout';
import { PinnedCell } from './PinnedCell';
import { ScheduleRow } from './ScheduleRow';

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

/** Returns the props of the horizontal scroll view, and the `layout` that its rows share. */
function useGridScroll({ columnCount, minCellWidth, initialColumnIndex }) {
  const { width, fontScale } = useWindowDimensions();
  const scrollViewRef = useRef(null);
  const offsetRef = useRef(0);
  const [scrollX] = useState(() => new Animated.Value(0));

  const layout = useMemo(() => {
    const { nameWidth, cellWidth } = getColumnWidths({ width, fontScale, columnCount, minCellWidth });
    const scrollByColumns = step =>
      scrollViewRef.current.scrollTo({ x: offsetRef.current + step * cellWidth, animated: false });
    return { nameWidth, cellWidth, windowWidth: width, scrollX, scrollByColumns };
  }, [width, fontScale, columnCount, minCellWidth, scrollX]);

  const onScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
        listener: event => {
          offsetRef.current = event.nativeEvent.contentOffset.x;
        },
      }),
    [scrollX],
  );

  // The content's height changes with the footer, which must not move the grid.
  const hasScrolledRef = useRef(false);
  function scrollToInitialColumn() {
    if (!hasScrolledRef.current) {
      hasScrolledRef.current = true;
      layout.scrollByColumns(initialColumnIndex);
    }
  }

  return {
    layout,
    scrollViewProps: { ref: scrollViewRef, onScroll, onContentSizeChange: scrollToInitialColumn },
  };
}

/** Employees against `days`. `rowProps` keep their identity, so that an edit renders only its own row. */
export function ScheduleGrid({ rows, days, minCellWidth, onEndReached, onRefresh, ...rowProps }) {
  const today = useToday();
  const [from, to] = [days[0].date, days.at(-1).date];
  const dates = useMemo(() => listDates(from, to), [from, to]);
  const { layout, scrollViewProps } = useGridScroll({
    columnCount: dates.length,
    minCellWidth,
    initialColumnIndex: Math.max(0, dates.indexOf(today) - 1),
  });
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      overScrollMode="never"
      scrollEventThrottle={1}
      {...scrollViewProps}
    >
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
    </Animated.ScrollView>
  );
}
