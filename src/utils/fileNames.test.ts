import { sanitizeFileName } from './fileNames';

it.each([
  ['Biology 1/2: cells?.pdf', 'Biology 1 2 cells.pdf'],
  ['../../secret.csv', 'secret.csv'],
  ['生物学.pdf', '生物学.pdf'],
  ['???.pdf', 'file.pdf'],
  [`${'a'.repeat(300)}.pdf`, `${'a'.repeat(60)}.pdf`],
])('sanitizes file name %#', (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});
