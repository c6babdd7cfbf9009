import { createHash } from 'node:crypto';
import { formatImageReference } from '../../content/contentTokens.js';
import { createNotice } from '../notices.js';
import type { ConversionContext } from '../parsedQuestion.js';

/** Base64 content by file name, as attached to a Moodle XML text. */
export type AttachedFiles = ReadonlyMap<string, string>;

export const NO_ATTACHED_FILES: AttachedFiles = new Map();

export const MOODLE_FILE_PREFIX = '@@PLUGINFILE@@/';

const DATA_URI_PATTERN = /data:image\/[\w.+-]+;base64,([A-Za-z0-9+/=\s]+)/g;

function hashContent(content: Uint8Array | string): string {
  return createHash('sha256').update(content).digest('hex');
}

export function getFileName(source: string): string {
  const name =
    source
      .replace(/[?#].*/s, '')
      .split('/')
      .at(-1) ?? '';
  try {
    return decodeURIComponent(name).replaceAll('\0', '');
  } catch {
    return name;
  }
}

/**
 * Returns the text that stands in for an image. It holds a hash of `identity`, because the name itself
 * ("battery.png") can give the answer away, and questions that differ only by image must stay distinct.
 */
export function reportMissingImage(
  source: string,
  { warnings }: Pick<ConversionContext, 'warnings'>,
  identity = source,
): string {
  warnings.push(createNotice('missingImage', source.replace(MOODLE_FILE_PREFIX, '')));
  return `(Missing image ${hashContent(identity).slice(0, 6)})`;
}

/** Returns a reference to the attached file that `source` names, or the text for a missing image. */
export function convertImage(
  source: string,
  altText: string,
  files: AttachedFiles,
  context: ConversionContext,
): string {
  const name = getFileName(source);
  const base64 = files.get(name);
  if (base64 === undefined) return reportMissingImage(source, context);
  const bytes = Buffer.from(base64, 'base64');
  const imageId = hashContent(bytes).slice(0, 32);
  context.images.set(imageId, { name, bytes });
  return formatImageReference(imageId, altText);
}

/** Moves `data:` images out of `markup` into attached files, so that they do not count as its length. */
export function detachDataImages(
  markup: string,
  files: AttachedFiles,
): { markup: string; files: AttachedFiles } {
  if (!markup.includes('data:image/')) return { markup, files };
  const allFiles = new Map(files);
  const shortMarkup = markup.replace(DATA_URI_PATTERN, (_uri, base64: string) => {
    const name = `embedded-${hashContent(base64).slice(0, 12)}`;
    allFiles.set(name, base64);
    return name;
  });
  return { markup: shortMarkup, files: allFiles };
}
