const MIN_CELL_WIDTH = 44;
const MAX_WORD_WIDTH = 80;
const LETTER_WIDTH = 7.25;
const MIN_NAME_WIDTH = 52;
const MAX_NAME_WIDTH = 88;
const OVERSCAN_WIDTH = 90;

/** Returns the width at which no word of `shiftNames` is split. Chinese text can wrap after any character. */
export function getMinCellWidth(shiftNames) {
  const wordWidths = shiftNames
    .flatMap(name => name.match(/[!-~]+/g) ?? [])
    .map(word => word.length * LETTER_WIDTH);
  return Math.min(MAX_WORD_WIDTH, Math.max(MIN_CELL_WIDTH, ...wordWidths));
}

/** Fits the names and a week in the window. Larger text or a larger `minCellWidth` makes the columns scroll. */
export function getColumnWidths({ width, fontScale, columnCount, minCellWidth }) {
  const scale = Math.max(1, fontScale);
  // Half a column at the edge shows that a month continues.
  const visibleCount = columnCount > 7 ? 6.5 : 7;
  const nameWidth = Math.min(MAX_NAME_WIDTH, Math.max(MIN_NAME_WIDTH, width - visibleCount * MIN_CELL_WIDTH));
  const cellWidth = Math.max(minCellWidth, (width - nameWidth) / visibleCount);
  return { nameWidth: nameWidth * scale, cellWidth: cellWidth * scale };
}

/** Returns the columns that are in or near the window at the scroll offsets `minOffset` to `maxOffset`. */
export function getColumnRange({ minOffset, maxOffset }, { windowWidth, nameWidth, cellWidth }, columnCount) {
  const viewportWidth = windowWidth - nameWidth;
  // The scroll view stops before `minOffset` if that is near the last column.
  const left = Math.min(minOffset, columnCount * cellWidth - viewportWidth) - OVERSCAN_WIDTH;
  const right = maxOffset + viewportWidth + OVERSCAN_WIDTH;
  return {
    firstIndex: Math.max(0, Math.floor(left / cellWidth)),
    lastIndex: Math.min(columnCount - 1, Math.floor(right / cellWidth)),
  };
}
