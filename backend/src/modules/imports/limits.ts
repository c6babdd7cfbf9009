export const MAX_FILE_BYTES = 25 * 1024 * 1024;
export const MAX_UNPACKED_BYTES = 200 * 1024 * 1024;
export const MAX_ROW_COUNT = 20_000;
export const MAX_COLUMN_COUNT = 256;
export const MAX_NESTING_DEPTH = 100;

/** Markup of one text, without its embedded images. HTML conversion is superlinear, so this bounds its cost. */
export const MAX_MARKUP_LENGTH = 200_000;

/** Titles and instructions may precede the header within this many non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;
