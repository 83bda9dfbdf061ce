import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { PinnedCell } from './PinnedCell';
import { buildRowCells } from './rowCells';
import { LONG_PRESS_MS, useDragSelection } from './useDragSelection';

export const CELL_STYLES = {
  assigned: { className: 'bg-accent-soft', color: 'accent' },
  draft: { className: 'border border-dashed border-warning bg-warning-soft', color: 'warning' },
  rest: { className: 'bg-page', color: 'secondary' },
  default: { className: '', color: 'tertiary' },
  empty: { className: 'border-hairline border-line' },
  unemployed: { className: 'bg-fill' },
};

// Pressable skips onPress after a long press, so the touch that starts a drag is never also a tap.
const LONG_PRESS_PROPS = { delayLongPress: LONG_PRESS_MS - 50, onLongPress: () => {} };

function getSelectedRange({ startIndex, endIndex }) {
  return { firstIndex: Math.min(startIndex, endIndex), columnCount: Math.abs(endIndex - startIndex) + 1 };
}

// The selection is state of this component, so a drag does not render the cells in `children` again.
function DragArea({ row, dates, layout, onRepeatDay, children }) {
  const { gesture, selection } = useDragSelection({
    testID: `repeat-${row.id}`,
    layout,
    columnCount: dates.length,
    onSelect: finalSelection => {
      const { firstIndex, columnCount } = getSelectedRange(finalSelection);
      onRepeatDay(row, dates[finalSelection.startIndex], dates.slice(firstIndex, firstIndex + columnCount));
    },
  });
  const range = selection && getSelectedRange(selection);
  return (
    <GestureDetector gesture={gesture}>
      <View className="flex-row">
        {children}
        {range && (
          <View
            testID="drag-selection"
            className="pointer-events-none absolute bottom-0 top-0 rounded-lg border-2 border-accent bg-accent/10"
            style={{ left: range.firstIndex * layout.cellWidth, width: range.columnCount * layout.cellWidth }}
          />
        )}
      </View>
    </GestureDetector>
  );
}

export const ScheduleRow = memo(function ScheduleRowContent({
  row,
  dates,
  layout,
  getShift,
  onPressDay,
  onRepeatDay,
}) {
  const { t } = useTranslation();
  const { formatMonthDay } = useFormatters();
  const [emptyLabel, draftLabel] = [t('scheduling.grid.noShift'), t('scheduling.grid.draft')];
  const cellStyle = { width: layout.cellWidth };

  function renderCell({ date, kind, lines, leaveLabel, isDraft }) {
    const { className, color } = CELL_STYLES[isDraft ? 'draft' : kind];
    const description = [lines.join(' + ') || emptyLabel, leaveLabel, isDraft && draftLabel]
      .filter(Boolean)
      .join(', ');
    return (
      <Pressable
        key={date}
        role="button"
        aria-label={`${row.name}, ${formatMonthDay(date)}: ${description}`}
        disabled={kind === 'unemployed'}
        onPress={() => onPressDay(row, date)}
        className="min-h-[52px] px-px py-1 active:opacity-60"
        style={cellStyle}
        {...LONG_PRESS_PROPS}
      >
        <View className={`grow justify-center rounded-md ${className}`}>
          {lines.map((line, index) => (
            <AppText key={index} variant="caption" color={color} numberOfLines={3} className="text-center">
              {line}
            </AppText>
          ))}
          {leaveLabel && (
            <AppText variant="caption" color="danger" className="text-center">
              {leaveLabel}
            </AppText>
          )}
        </View>
      </Pressable>
    );
  }

  return (
    <View className="flex-row border-b-hairline border-line bg-surface">
      <PinnedCell layout={layout}>{row.name}</PinnedCell>
      <DragArea row={row} dates={dates} layout={layout} onRepeatDay={onRepeatDay}>
        {buildRowCells(row, dates, getShift, t).map(renderCell)}
      </DragArea>
    </View>
  );
});
