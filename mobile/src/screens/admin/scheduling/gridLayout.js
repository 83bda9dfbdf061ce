const MIN_CELL_WIDTH = 44;
const MIN_NAME_WIDTH = 52;
const MAX_NAME_WIDTH = 88;

/** Fits the names and a week in the window. Larger text widens the columns, which then scroll. */
export function getColumnWidths({ width, fontScale, columnCount }) {
  const scale = Math.max(1, fontScale);
  // Half a column at the edge shows that a month continues.
  const visibleCount = columnCount > 7 ? 6.5 : 7;
  const nameWidth = Math.min(MAX_NAME_WIDTH, Math.max(MIN_NAME_WIDTH, width - visibleCount * MIN_CELL_WIDTH));
  const cellWidth = Math.max(MIN_CELL_WIDTH, (width - nameWidth) / visibleCount);
  return { nameWidth: nameWidth * scale, cellWidth: cellWidth * scale };
}
