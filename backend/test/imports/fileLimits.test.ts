import { Zip, ZipDeflate } from 'fflate';
import { describe, expect, it } from 'vitest';
import { parseQuestionFile } from '../../src/modules/imports/parseQuestionFile.js';

function createArchiveOfZeros(megabyteCount: number): Buffer {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((_error, chunk) => chunks.push(chunk));
  const entry = new ZipDeflate('xl/worksheets/sheet1.xml', { level: 1 });
  archive.add(entry);
  const megabyte = new Uint8Array(1024 * 1024);
  for (let count = 1; count <= megabyteCount; count++) entry.push(megabyte, count === megabyteCount);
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
    ['too many rows', 'bank.csv', Buffer.from(`Question,Answer\n${'Why?,Because\n'.repeat(20_100)}`), 'import_too_many_rows'],
    ['too many columns', 'bank.csv', Buffer.from('x,'.repeat(300)), 'import_too_many_columns'],
    ['deeply nested XML', 'bank.xml', Buffer.from(`<quiz>${'<a>'.repeat(500)}${'</a>'.repeat(500)}</quiz>`), 'import_xml_invalid'],
  ])('is refused when it is %s', async (_name, name, bytes, code) => {
    await expect(parseQuestionFile({ name, bytes })).rejects.toMatchObject({ code });
  });

  it('is refused when it unpacks to more than 200 MB', async () => {
    const file = { name: 'bank.xlsx', bytes: createArchiveOfZeros(201) };

    await expect(parseQuestionFile(file)).rejects.toMatchObject({ code: 'import_unpacked_too_large' });
  });
});
