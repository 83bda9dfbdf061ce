const MIN_CELL_WIDTH = 44;
const MIN_NAME_WIDTH = 52;
const MAX_NAME_WIDTH = 88;

/** Fits the names and seven days in the window. Larger text widens the columns, which then scroll. */
export function getColumnWidths({ width, fontScale }) {
  const scale = Math.max(1, fontScale);
  const nameWidth = Math.min(MAX_NAME_WIDTH, Math.max(MIN_NAME_WIDTH, width - 7 * MIN_CELL_WIDTH));
  const cellWidth = Math.max(MIN_CELL_WIDTH, (width - nameWidth) / 7);
  return { nameWidth: nameWidth * scale, cellWidth: cellWidth * scale };
}
