import { ImageManipulator } from 'expo-image-manipulator';

import { createTestDevice } from '../../test/createTestDevice';
import { buildPhotos, mockPickedFiles } from '../../test/pagePickers';
import { pickPages } from './pagePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const MEGABYTE = 1024 * 1024;

it('converts a HEIC photo to a JPEG of 2400 pixels', async () => {
  mockPickedFiles([{ name: 'IMG_1.HEIC', mimeType: 'image/heic' }]);

  const { pages } = await pickPages(createTestDevice(), 'photos', 20);

  expect(pages).toMatchObject([
    { name: 'page.jpeg', type: 'image/jpeg', size: { width: 1800, height: 2400 } },
  ]);
});

it('lowers the quality of a 12 MB photo until it is under 5 MB', async () => {
  const device = createTestDevice();
  jest
    .mocked(device.files.getSize)
    .mockImplementation(async (uri) => (uri.includes('quality0.6') ? 4 : 12) * MEGABYTE);
  mockPickedFiles(buildPhotos(1));

  const { pages } = await pickPages(device, 'photos', 20);

  expect(pages).toMatchObject([{ uri: 'file:///photo1.jpg/quality0.6.jpeg' }]);
});

it('keeps a small PNG, whose transparent background JPEG would turn black', async () => {
  mockPickedFiles([{ name: 'drawing.png', mimeType: 'image/png' }]);

  const { pages } = await pickPages(createTestDevice(), 'files', 20);

  expect(pages).toMatchObject([{ type: 'image/png' }]);
});

it('names a file that cannot be decoded and keeps the others', async () => {
  mockPickedFiles(buildPhotos(2));
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValueOnce({ renderAsync: () => Promise.reject(new Error('decode failed')) } as never);

  const { pages, problems } = await pickPages(createTestDevice(), 'files', 20);

  expect(pages).toHaveLength(1);
  expect(problems).toEqual([{ reason: 'unreadable', fileName: 'photo1.jpg' }]);
});

it('refuses a PDF over 25 MB', async () => {
  const device = createTestDevice();
  jest.mocked(device.files.getSize).mockResolvedValue(26 * MEGABYTE);
  mockPickedFiles([{ name: 'scan.pdf', mimeType: 'application/pdf' }]);

  expect(await pickPages(device, 'files', 20)).toEqual({
    pages: [],
    problems: [{ reason: 'pdfTooLarge', fileName: 'scan.pdf' }],
  });
});
