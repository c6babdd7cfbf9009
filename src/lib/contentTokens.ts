// Defines what is code, a formula, an image or a blank, for the server and the app alike.
// Edit it in backend/src/modules/content: `npm run generate:api-types` copies it to the app's
// src/lib, so it must have no imports.

export type ContentToken = { source: string } & (
  | { type: 'text' }
  | { type: 'escape'; character: string }
  | { type: 'code'; code: string; isBlock: boolean }
  | { type: 'formula'; tex: string; isBlock: boolean }
  | { type: 'image'; imageId: string; altText: string }
  | { type: 'blank'; blankNumber: number }
);

/** `pattern` is sticky. Each one stops at the next delimiter of its kind, which keeps a scan linear. */
type TokenRule = { pattern: RegExp; createToken: (match: RegExpExecArray) => ContentToken };

function createFormulaRule(pattern: RegExp, isBlock: boolean): TokenRule {
  return { pattern, createToken: ([source, tex = '']) => ({ type: 'formula', source, tex, isBlock }) };
}

function createCodeRule(pattern: RegExp, isBlock: boolean): TokenRule {
  return { pattern, createToken: ([source, code = '']) => ({ type: 'code', source, code, isBlock }) };
}

const BLANK_RULE: TokenRule = {
  pattern: /\[\[(\d{1,2})\]\]/y,
  createToken: ([source, digits]) => ({ type: 'blank', source, blankNumber: Number(digits) }),
};

const CONTENT_RULES: TokenRule[] = [
  createCodeRule(/```[\w+#-]* *\r?\n([^]*?)\s?```/y, true),
  createCodeRule(/`([^`\n]+)`/y, false),
  createFormulaRule(/\$\$((?:\\[^]|[^\\$])+)\$\$/y, true),
  createFormulaRule(/\\\[((?:\\[^[\]]|[^\\])+)\\\]/y, true),
  createFormulaRule(/\\\(((?:\\[^()]|[^\\])+)\\\)/y, false),
  // A space inside a dollar sign or a digit outside it indicates a price, as in "$5 and $10".
  createFormulaRule(/(?<!\d)\$(?!\s)((?:\\.|[^\\$\n])+)(?<!\s)\$(?!\d)/y, false),
  {
    pattern: /!\[([^[\]\n]*)\]\(image:([0-9a-f]{32})\)/y,
    createToken: ([source, altText = '', imageId = '']) => ({ type: 'image', source, imageId, altText }),
  },
  BLANK_RULE,
  {
    pattern: /\\([!-/:-@[-`{-~])/y,
    createToken: ([source, character = '']) => ({ type: 'escape', source, character }),
  },
];

function matchToken(text: string, index: number, rules: TokenRule[]): ContentToken | null {
  for (const { pattern, createToken } of rules) {
    pattern.lastIndex = index;
    const match = pattern.exec(text);
    if (match) return createToken(match);
  }
  return null;
}

function scanWithRules(text: string, rules: TokenRule[]): ContentToken[] {
  const tokens: ContentToken[] = [];
  let scannedLength = 0;
  for (const { index } of text.matchAll(/[`$\\![]/g)) {
    const token = index < scannedLength ? null : matchToken(text, index, rules);
    if (!token) continue;
    if (index > scannedLength) tokens.push({ type: 'text', source: text.slice(scannedLength, index) });
    tokens.push(token);
    scannedLength = index + token.source.length;
  }
  if (scannedLength < text.length) tokens.push({ type: 'text', source: text.slice(scannedLength) });
  return tokens;
}

/** The `source` values of the returned tokens concatenate to `text`. */
export function scanContent(text: string): ContentToken[] {
  return scanWithRules(text, CONTENT_RULES);
}

/** Code contains only text and blanks. */
export function scanCode(code: string): ContentToken[] {
  return scanWithRules(code, [BLANK_RULE]);
}

/** Returns the numbers in order of appearance, including repeated ones. */
export function listBlankNumbers(stem: string): number[] {
  return scanContent(stem)
    .flatMap((token) => (token.type === 'code' ? scanCode(token.code) : [token]))
    .flatMap((token) => (token.type === 'blank' ? [token.blankNumber] : []));
}

/** Uses the bracket delimiters, which are valid next to any character and around any whitespace. */
export function formatFormula(tex: string, isBlock: boolean): string {
  return isBlock ? `\\[${tex}\\]` : `\\(${tex}\\)`;
}

export function formatImageReference(imageId: string, altText: string): string {
  return `![${altText.replace(/[[\]\s]+/g, ' ').trim()}](image:${imageId})`;
}
