import { scanContent } from '../../content/contentTokens.js';
import { MAX_MARKUP_LENGTH } from '../limits.js';
import { SkippedQuestionError } from '../notices.js';
import type { ConversionContext } from '../parsedQuestion.js';
import { convertHtml } from './convertHtml.js';
import { convertPlainText } from './convertPlainText.js';
import { convertImage, detachDataImages, NO_ATTACHED_FILES, type AttachedFiles } from './images.js';

/** `auto` is Moodle's default: plain text that may contain HTML. `native` is this app's own Markdown. */
export type TextFormat = 'plain' | 'html' | 'markdown' | 'auto' | 'native';

export type SourceText = { text: string; format: TextFormat; files?: AttachedFiles };

const HTML_PATTERN =
  /<\/[a-z][a-z0-9]*>|<(?:br|img)\b[^<>]*>|&(?:#\d+|#x[0-9a-f]+|[a-z]{2,8}(?:acute|grave)?);/i;
const MARKDOWN_IMAGE_PATTERN = /!\[([^[\]\n]*)\]\((?!image:)([^\s()]+)(?: "[^"\n]*")?\)/g;
const NATIVE_IMAGE_PATTERN = /!\[([^[\]\n]*)\]\((@@PLUGINFILE@@\/[^\s()]+)\)/g;
const HTML_IMAGE_PATTERN = /<img\b[^<>]*>/gi;

function convertMarkdown(markdown: string, files: AttachedFiles, context: ConversionContext): string {
  return scanContent(markdown.replace(/\\\\([()[\]])/g, '\\$1'))
    .map(({ type, source }) => (type === 'text' ? source.replace(/<br\s*\/?>/gi, '\n') : source))
    .join('')
    .replace(MARKDOWN_IMAGE_PATTERN, (_match, altText: string, source: string) =>
      convertImage(source, altText, files, context),
    )
    .replace(HTML_IMAGE_PATTERN, (tag) => convertHtml(tag, files, context));
}

/** Converts one text of a question to this app's Markdown, and records its images and losses in `context`. */
export function convertText(source: SourceText, context: ConversionContext): string {
  const { markup, files } =
    source.format === 'plain' || source.format === 'native'
      ? { markup: source.text, files: source.files ?? NO_ATTACHED_FILES }
      : detachDataImages(source.text, source.files ?? NO_ATTACHED_FILES);
  if (markup.length > MAX_MARKUP_LENGTH) throw new SkippedQuestionError('tooLong');
  const text = markup.trim();

  switch (source.format) {
    case 'plain':
      return convertPlainText(text);
    case 'html':
      return convertHtml(text, files, context);
    case 'auto':
      return HTML_PATTERN.test(text) ? convertHtml(text, files, context) : convertPlainText(text);
    case 'markdown':
      return convertMarkdown(text, files, context);
    case 'native':
      return text.replace(NATIVE_IMAGE_PATTERN, (_match, altText: string, address: string) =>
        convertImage(address, altText, files, context),
      );
  }
}

/** Removes tags for an excerpt. The result is never stored as content. */
export function stripTags(markup: string): string {
  return markup.slice(0, 4000).replace(/<!--[^]*?-->|<[^<>]*>|&nbsp;/g, ' ');
}
