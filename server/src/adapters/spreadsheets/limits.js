export const MAX_ROW_COUNT = 20_000;

// 20,000 rows of 40 columns take about 40 MB of XML.
export const MAX_UNPACKED_BYTES = 64 * 1024 * 1024;

// Formatting whole columns or whole rows declares a range far below this one.
export const MAX_DECLARED_CELL_COUNT = 250_000_000;

export const PARSER_HEAP_MB = 256;

export const PARSER_TIMEOUT_MS = 30_000;
