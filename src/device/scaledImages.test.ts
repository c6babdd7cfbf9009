import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createTestDevice } from '../../test/createTestDevice';
import { buildPhotos, mockPickedFiles } from '../../test/pagePickers';
import { pickLogo } from './pickLogo';
import { encodePrintedPage, processScaledImage } from './scaledImages';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const PHOTO_URI = 'file:///photo1.jpg';

beforeEach(() => mockPickedFiles(buildPhotos(1)));

it('scales the longer side to the limit', async () => {
  const image = await processScaledImage(PHOTO_URI, { maxDimension: 400 }, async (scaled) => scaled);

  expect(image).toMatchObject({ width: 300, height: 400 });
});

it('does not enlarge an image', async () => {
  const image = await processScaledImage(PHOTO_URI, { maxDimension: 5000 }, async (scaled) => scaled);

  expect(image).toMatchObject({ width: 3000, height: 4000 });
});

it('frees the native memory when saving fails', async () => {
  const save = jest.fn().mockRejectedValue(new Error('disk full'));

  await expect(processScaledImage(PHOTO_URI, { maxDimension: 400 }, save)).rejects.toThrow('disk full');

  expect(save.mock.calls[0][0].release).toHaveBeenCalled();
  expect(jest.mocked(ImageManipulator.manipulate).mock.results[0]?.value.release).toHaveBeenCalled();
});

it('embeds the recompressed copy of a printed page', async () => {
  const files = { ...createTestDevice().files, readBase64: async (uri: string) => `<${uri}>` };

  expect(await encodePrintedPage(files, PHOTO_URI)).toBe(
    `data:image/jpeg;base64,<${PHOTO_URI}/quality0.6.jpeg>`,
  );
});

describe('a picked logo', () => {
  it.each([
    ['image/heic', 'image/jpeg'],
    ['image/png', 'image/png'],
  ])('of type %s is saved as %s', async (mimeType, expectedType) => {
    mockPickedFiles([{ name: 'logo', mimeType }]);

    expect(await pickLogo()).toMatchObject({ type: expectedType });
  });

  it('is null when the picker is cancelled', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await pickLogo()).toBeNull();
  });
});
