/** Most answers: printable ASCII words with single spaces, in which only the case can differ. */
const PLAIN_ASCII_WORDS = /^[!-~]+(?: [!-~]+)*$/;
const ZERO_WIDTH_SPACES = /[\u200B\u2060\uFEFF]/g;
const WIDTH_VARIANTS = /[\uFF01-\uFFEE]+/g;
const CURLY_SINGLE_QUOTES = /[\u2018-\u201B\u02BC]/g;
const CURLY_DOUBLE_QUOTES = /[\u201C-\u201F]/g;

/**
 * Returns the form in which fill-in answers are compared. NFKC is applied to width variants only,
 * because on the whole text it would turn `x²` into `x2`.
 */
export function normalizeAnswerText(text: string): string {
  if (PLAIN_ASCII_WORDS.test(text)) return text.toLowerCase();
  return text
    .replace(ZERO_WIDTH_SPACES, '')
    .replace(WIDTH_VARIANTS, (characters) => characters.normalize('NFKC'))
    .replace(CURLY_SINGLE_QUOTES, "'")
    .replace(CURLY_DOUBLE_QUOTES, '"')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase()
    .replaceAll('ς', 'σ')
    .normalize('NFC');
}
