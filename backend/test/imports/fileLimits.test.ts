import { constants, deflateRawSync } from 'node:zlib';
import { strToU8, Zip, zipSync, type ZipInputFile } from 'fflate';
import { describe, expect, it } from 'vitest';
import { parseQuestionFile } from '../../src/modules/imports/parseQuestionFile.js';

/** Repeats one deflated megabyte. The entry declares no size, as in an archive written as a stream. */
function createArchiveOfZeros(megabyteCount: number): Buffer {
  const megabyte = deflateRawSync(Buffer.alloc(1024 * 1024), { finishFlush: constants.Z_FULL_FLUSH });
  const blocks = [...Array<Buffer>(megabyteCount).fill(megabyte), deflateRawSync('')];
  const chunks: Uint8Array[] = [];
  const archive = new Zip((_error, chunk) => chunks.push(chunk));
  const entry: ZipInputFile = { filename: 'xl/worksheets/sheet1.xml', compression: 8, size: 0, crc: 0 };
  archive.add(entry);
  entry.ondata?.(null, Buffer.concat(blocks), true);
  archive.end();
  return Buffer.concat(chunks);
}

describe('an unreadable file', () => {
  it.each([
    ['Latin-1 text', 'bank.csv', Buffer.from('Question\nCafé?', 'latin1'), 'import_encoding_unsupported'],
    ['UTF-16 text', 'bank.csv', Buffer.from('Question,A,B', 'utf16le'), 'import_encoding_unsupported'],
    ['an empty file', 'bank.csv', Buffer.from(' \n'), 'import_file_empty'],
    ['an old Excel file', 'bank.xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'import_format_unsupported'],
    ['prose', 'notes.txt', Buffer.from('Dear parents,\nterm starts soon.'), 'import_format_unsupported'],
    ['an archive that is no workbook', 'bank.xlsx', createArchiveOfZeros(1), 'import_workbook_invalid'],
    [
      'too many rows',
      'bank.csv',
      Buffer.from(`Question,Answer\n${'Why?,Because\n'.repeat(20_100)}`),
      'import_too_many_rows',
    ],
    ['too many columns', 'bank.csv', Buffer.from('x,'.repeat(300)), 'import_too_many_columns'],
    [
      'deeply nested XML',
      'bank.xml',
      Buffer.from(`<quiz>${'<a>'.repeat(500)}${'</a>'.repeat(500)}</quiz>`),
      'import_xml_invalid',
    ],
  ])('is refused when it is %s', async (_name, name, bytes, code) => {
    await expect(parseQuestionFile({ name, bytes })).rejects.toMatchObject({ code });
  });

  it('is refused when a cell lies far outside the table', async () => {
    const sheet = strToU8('<c r="XFD1048576"><v>1</v></c>');
    const file = { name: 'bank.xlsx', bytes: zipSync({ 'xl/worksheets/sheet1.xml': sheet }) };

    await expect(parseQuestionFile(file)).rejects.toMatchObject({ code: 'import_too_many_columns' });
  });

  it('is refused when it unpacks to more than 200 MB', async () => {
    const file = { name: 'bank.xlsx', bytes: createArchiveOfZeros(201) };

    await expect(parseQuestionFile(file)).rejects.toMatchObject({ code: 'import_unpacked_too_large' });
  });
});
