export const MAX_ROW_COUNT = 20_000;

// 20,000 rows of 40 columns take about 40 MB of XML.
export const MAX_UNPACKED_BYTES = 64 * 1024 * 1024;

// Every row and cell has a distinct reference, so a real sheet compresses far less than this.
export const MAX_COMPRESSION_RATIO = 200;

// Formatting whole columns or whole rows declares a range far below this one.
export const MAX_DECLARED_CELL_COUNT = 250_000_000;

// Counts each row and cell up to the last one with a value, and each merged cell, in all sheets.
export const MAX_VISITED_CELL_COUNT = 5_000_000;

// The parser's heap grows with the file, so a small file that expands is stopped early.
export const PARSER_HEAP_MB = { min: 48, perFileMb: 256, max: 256 };

export const PARSER_TIMEOUT_MS = 30_000;

export class SizeLimitError extends Error {}
