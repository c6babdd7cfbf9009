import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { assertRowCount, ImportFileError } from '../files/ImportFileError.js';
import { MAX_NESTING_DEPTH } from '../limits.js';
import type { SourceText, TextFormat } from '../text/convertText.js';

/** Child elements by tag name, attributes under `@_name`, and the element's own text under `#text`. */
export type XmlElement = { [name: string]: XmlElement[] | string | undefined };

const TEXT_FORMATS = new Map<string, TextFormat>([
  ['html', 'html'],
  ['markdown', 'markdown'],
  ['plain_text', 'plain'],
  ['moodle_auto_format', 'auto'],
]);

const XML_ENTITIES: Record<string, string> = { lt: '<', gt: '>', amp: '&', quot: '"', apos: "'" };
const ENTITY_OR_CDATA_PATTERN =
  /<!\[CDATA\[([^]*?)\]\]>|&(?:(lt|gt|amp|quot|apos)|#(\d{1,7}|x[0-9a-fA-F]{1,6}));/g;

const parser = new XMLParser({
  ignoreAttributes: false,
  parseTagValue: false,
  trimValues: false,
  alwaysCreateTextNode: true,
  captureMetaData: true,
  maxNestedTags: MAX_NESTING_DEPTH,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  // Left unparsed, a `text` element keeps HTML that a generator wrote without escaping it.
  stopNodes: ['*.text'],
  // Entities that a DOCTYPE declares are never expanded.
  processEntities: false,
});

function decodeCodePoint(reference: string): string {
  const codePoint = Number(reference.startsWith('x') ? `0${reference}` : reference);
  const isValid = codePoint > 0 && codePoint <= 0x10ffff && (codePoint < 0xd800 || codePoint > 0xdfff);
  return isValid ? String.fromCodePoint(codePoint) : '';
}

function decodeXmlText(source: string): string {
  return source.replace(
    ENTITY_OR_CDATA_PATTERN,
    (_match, cdata?: string, name?: string, reference?: string) =>
      cdata ?? XML_ENTITIES[name ?? ''] ?? decodeCodePoint(reference ?? ''),
  );
}

export function listChildren(element: XmlElement | undefined, name: string): XmlElement[] {
  const children = element?.[name];
  return Array.isArray(children) ? children : [];
}

export function getAttribute(element: XmlElement | undefined, name: string): string {
  const value = element?.[`@_${name}`];
  return typeof value === 'string' ? decodeXmlText(value).trim() : '';
}

/** Returns the content of the element's `text` child, or else its own text. */
export function getText(element: XmlElement | undefined): string {
  const value = (listChildren(element, 'text')[0] ?? element)?.['#text'];
  return typeof value === 'string' ? decodeXmlText(value).trim() : '';
}

export function getChildText(element: XmlElement, name: string): string {
  return getText(listChildren(element, name)[0]);
}

export function getSourceText(element: XmlElement | undefined, defaultFormat: TextFormat): SourceText {
  const declaredFormat = TEXT_FORMATS.get(getAttribute(element, 'format')) ?? defaultFormat;
  return {
    text: getText(element),
    format: defaultFormat === 'native' && declaredFormat === 'markdown' ? 'native' : declaredFormat,
    files: new Map(listChildren(element, 'file').map((file) => [getAttribute(file, 'name'), getText(file)])),
  };
}

function parseDocument(xml: string): XmlElement {
  const validation = XMLValidator.validate(xml);
  if (validation !== true) {
    const { line, msg } = validation.err;
    throw new ImportFileError('import_xml_invalid', `line ${line}: ${msg.slice(0, 200)}`, line);
  }
  try {
    return parser.parse(xml) as XmlElement;
  } catch (error) {
    throw new ImportFileError('import_xml_invalid', error instanceof Error ? error.message : String(error));
  }
}

/** Returns the `question` elements of a Moodle XML file with the line on which each starts. */
export function readQuestionElements(text: string): { line: number; element: XmlElement }[] {
  // Each question may follow its own category element.
  assertRowCount((text.match(/<question\s/g)?.length ?? 0) / 2);
  // The validator rejects a declaration that follows an empty line, which Moodle accepts.
  const xml = text.replace(/<\?xml\s[^<>\n]*\?>/, '');
  const [quiz] = listChildren(parseDocument(xml), 'quiz');
  if (!quiz) throw new ImportFileError('import_format_unsupported', 'XML file has no <quiz> root element');

  const metadataKey = XMLParser.getMetaDataSymbol() as symbol;
  let line = 1;
  let offset = 0;
  return listChildren(quiz, 'question').map((element) => {
    const startIndex =
      (element as Record<symbol, { startIndex?: number } | undefined>)[metadataKey]?.startIndex ?? 0;
    for (; offset < startIndex; offset++) if (xml[offset] === '\n') line++;
    return { line, element };
  });
}
