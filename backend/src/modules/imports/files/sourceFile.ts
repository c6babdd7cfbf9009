import { ImportFileError } from './ImportFileError.js';

/** An uploaded file, or pasted text with an empty name. */
export type SourceFile = { name: string; bytes: Uint8Array };

const ZIP_SIGNATURE = Buffer.from('504b0304', 'hex');

// Binary Office files (.xls, .doc, password-protected .xlsx), PDF and RTF.
const UNSUPPORTED_SIGNATURES = [Buffer.from('d0cf11e0', 'hex'), Buffer.from('%PDF-'), Buffer.from('{\\rtf')];

function hasSignature({ bytes }: SourceFile, signature: Buffer): boolean {
  return signature.equals(bytes.subarray(0, signature.length));
}

export function isZipFile(file: SourceFile): boolean {
  return hasSignature(file, ZIP_SIGNATURE);
}

function createEncodingError(): ImportFileError {
  return new ImportFileError(
    'import_encoding_unsupported',
    'file is not UTF-8 text; save it as UTF-8 (in a spreadsheet: "CSV UTF-8" or .xlsx)',
  );
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createEncodingError();
  }
}

/** Returns the file's text with `\n` line ends. */
export function readText(file: SourceFile): string {
  if (UNSUPPORTED_SIGNATURES.some((signature) => hasSignature(file, signature))) {
    throw new ImportFileError(
      'import_format_unsupported',
      'file is a binary Office, PDF or RTF document; save it as .xlsx without a password, CSV or plain text',
    );
  }
  const text = decodeUtf8(file.bytes);
  // PostgreSQL cannot store U+0000.
  if (text.includes('\0')) throw createEncodingError();
  if (text.trim() === '') throw new ImportFileError('import_file_empty', 'file is empty');
  return text.replace(/\r\n?/g, '\n');
}
