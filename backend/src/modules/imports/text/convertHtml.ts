import TurndownService from 'turndown';
import { MAX_NESTING_DEPTH } from '../limits.js';
import { createNotice, SkippedQuestionError } from '../notices.js';
import type { ConversionContext } from '../parsedQuestion.js';
import { convertPlainText } from './convertPlainText.js';
import { convertImage, getFileName, MOODLE_FILE_PREFIX, type AttachedFiles } from './images.js';

/** The part of a DOM element that the rules read; the server compiles without the DOM types. */
type HtmlElement = {
  nodeName: string;
  textContent: string | null;
  getAttribute(name: string): string | null;
  querySelector(selector: string): HtmlElement | null | undefined;
};

const SIMPLE_PARAGRAPH_PATTERN = /^(?:<p(?: [^<>]*)?>([^<&]*)(?:<br ?\/?>)?<\/p>|([^<&]*))$/;
const NESTING_TAG_PATTERN =
  /<(\/?)(?!(?:br|img|hr|p|li|td|th|tr|col|input|meta|source|option|d[dt])\b)[a-z]/gi;
const FORMULA_PATTERN = /\\\((?:\\[^()]|[^\\])+\\\)|\\\[(?:\\[^[\]]|[^\\])+\\\]|\$\$[^$]+\$\$/g;
const FORMULA_LAYOUT_TAG_PATTERN = /<\/?(?:br|span|p|div)\b[^<>]*>/gi;
const MEDIA_TAG_NAMES = ['AUDIO', 'VIDEO', 'IFRAME', 'OBJECT', 'EMBED', 'SVG', 'MATH'];
const CELL_END = '\uF8F1';

function assertNestingDepth(html: string): void {
  let depth = 0;
  for (const [, closingSlash] of html.matchAll(NESTING_TAG_PATTERN)) {
    depth = Math.max(0, depth + (closingSlash ? -1 : 1));
    if (depth > MAX_NESTING_DEPTH) throw new SkippedQuestionError('tooLong');
  }
}

function formatTable(content: string): string {
  const lines = content.split('\n').filter((line) => line.trim() !== '');
  const caption = lines.filter((line) => !line.includes(CELL_END));
  const rows = lines
    .filter((line) => line.includes(CELL_END))
    .map((line) => line.split(CELL_END).slice(0, -1));
  const columnCount = rows.reduce((maximum, cells) => Math.max(maximum, cells.length), 0);
  const [header = [], ...body] = rows;
  const paddedHeader = Array.from({ length: columnCount }, (_, index) => header[index] ?? '');
  const tableRows = rows.length === 0 ? [] : [paddedHeader, paddedHeader.map(() => '---'), ...body];
  return `\n\n${caption.join('\n')}\n\n${tableRows.map((cells) => `| ${cells.join(' | ')} |`).join('\n')}\n\n`;
}

function createConverter(files: AttachedFiles, context: ConversionContext): TurndownService {
  const converter = new TurndownService({
    headingStyle: 'atx',
    bulletListMarker: '-',
    codeBlockStyle: 'fenced',
    emDelimiter: '*',
    hr: '---',
    br: '',
    blankReplacement: (_content, node) => {
      if (MEDIA_TAG_NAMES.includes(node.nodeName.toUpperCase())) return reportMedia(node);
      return 'isBlock' in node && node.isBlock ? '\n\n' : '';
    },
  });
  converter.escape = convertPlainText;
  converter.remove(['script', 'style', 'title']);

  function reportMedia(element: HtmlElement): string {
    const source = (element.querySelector('source') ?? element).getAttribute('src');
    context.warnings.push(
      createNotice('missingMedia', getFileName(source ?? element.nodeName.toLowerCase())),
    );
    return '';
  }

  function addRule(tagNames: string[], replacement: (content: string, element: HtmlElement) => string): void {
    converter.addRule(tagNames.join(), {
      filter: (element: HtmlElement) => tagNames.includes(element.nodeName.toUpperCase()),
      replacement,
    });
  }

  addRule(MEDIA_TAG_NAMES, (_content, element) => reportMedia(element));
  addRule(['SUB'], (content) => `<sub>${content}</sub>`);
  addRule(['SUP'], (content) => `<sup>${content}</sup>`);
  // The dialect has no underline, and "the underlined word" must remain visible.
  addRule(['U'], (content) => (content.trim() === '' || content.includes('*') ? content : `**${content}**`));
  addRule(['PRE'], (_content, element) => `\n\n\`\`\`\n${element.textContent?.trimEnd()}\n\`\`\`\n\n`);
  addRule(['TD', 'TH'], (content) => content.replace(/\s+/g, ' ').trim() + CELL_END);
  addRule(['TR'], (content) => `\n${content.replaceAll('\n', '')}\n`);
  addRule(['TABLE'], formatTable);
  addRule(['IMG'], (_content, element) =>
    convertImage(element.getAttribute('src') ?? '', element.getAttribute('alt') ?? '', files, context),
  );
  addRule(['A'], (content, element) => {
    const address = element.getAttribute('href') ?? '';
    if (address.startsWith(MOODLE_FILE_PREFIX)) {
      context.warnings.push(createNotice('missingMedia', getFileName(address)));
    }
    return /^https?:\/\/[^\s()]+$/.test(address) && content.trim() !== ''
      ? `[${content}](${address})`
      : content;
  });
  return converter;
}

export function convertHtml(html: string, files: AttachedFiles, context: ConversionContext): string {
  // Most texts of a bank are one plain paragraph, and building a DOM for each would dominate the import's time.
  const simpleMatch = SIMPLE_PARAGRAPH_PATTERN.exec(html.trim());
  if (simpleMatch)
    return convertPlainText((simpleMatch[1] ?? simpleMatch[2] ?? '').replace(/\s+/g, ' ').trim());

  assertNestingDepth(html);
  // Editors put line breaks inside formulas, which would split a formula across text nodes.
  const source = html
    .replace(FORMULA_PATTERN, (formula) => formula.replace(FORMULA_LAYOUT_TAG_PATTERN, ' '))
    .replace(/<pre\b[^<>]*>|<\/pre>|<br\s*\/?>/gi, createPreformattedBreakReplacer())
    .replace(/&nbsp;|\u00a0/g, ' ');
  return createConverter(files, context)
    .turndown(source)
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** A `pre` element is read through `textContent`, which omits `br` elements. */
function createPreformattedBreakReplacer(): (tag: string) => string {
  let isPreformatted = false;
  return (tag) => {
    if (/^<br/i.test(tag)) return isPreformatted ? '\n' : tag;
    isPreformatted = !tag.startsWith('</');
    return tag;
  };
}
