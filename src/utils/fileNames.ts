const RESERVED_CHARACTERS = /[\\/:*?"<>|#%[\]{}^`\s]+/g;
// 60 characters of 4 bytes each stay under the 255-byte limit of both file systems.
const MAX_CHARACTER_COUNT = 60;

/** Makes user text, such as an exam title with an extension, usable as one path segment. */
export function sanitizeFileName(fileName: string): string {
  const extension = /\.\w{1,5}$/.exec(fileName)?.[0] ?? '';
  const baseName = fileName
    .slice(0, fileName.length - extension.length)
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/^[. ]+/, '');
  const shortName = Array.from(baseName).slice(0, MAX_CHARACTER_COUNT).join('').trim();
  return `${shortName || 'file'}${extension}`;
}
