import { memo, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useFormatters } from '../../../i18n/useFormatters';
import { PinnedCell } from './PinnedCell';
import { buildRowCells, listMountedCells } from './rowCells';
import { ScheduleCell } from './ScheduleCell';
import { useDragSelection } from './useDragSelection';
import { ColumnRangeContext } from './useGridScroll';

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

function RowCells({ row, dates, cellWidth, getShift, onPressDay }) {
  const { t } = useTranslation();
  const { formatMonthDay } = useFormatters();
  const [emptyLabel, draftLabel] = [t('scheduling.grid.noShift'), t('scheduling.grid.draft')];
  const cells = useMemo(() => buildRowCells(row, dates, getShift, t), [row, dates, getShift, t]);
  const mountedCells = listMountedCells(cells, useContext(ColumnRangeContext));

  function renderCell(cell, index) {
    const { columnIndex, date, lines, leaveLabel, isDraft } = cell;
    const description = [lines.join(' + ') || emptyLabel, leaveLabel, isDraft && draftLabel]
      .filter(Boolean)
      .join(', ');
    const previousColumnIndex = mountedCells[index - 1]?.columnIndex ?? -1;
    return (
      <ScheduleCell
        key={date}
        row={row}
        cell={cell}
        label={`${row.name}, ${formatMonthDay(date)}: ${description}`}
        width={cellWidth}
        marginLeft={(columnIndex - previousColumnIndex - 1) * cellWidth}
        onPressDay={onPressDay}
      />
    );
  }

  return mountedCells.map(renderCell);
}

export const ScheduleRow = memo(function ScheduleRowContent({
  row,
  dates,
  layout,
  onRepeatDay,
  ...cellProps
}) {
  return (
    <View className="flex-row border-b-hairline border-line bg-surface">
      <PinnedCell layout={layout}>{row.name}</PinnedCell>
      <DragArea row={row} dates={dates} layout={layout} onRepeatDay={onRepeatDay}>
        <RowCells row={row} dates={dates} cellWidth={layout.cellWidth} {...cellProps} />
      </DragArea>
    </View>
  );
});
