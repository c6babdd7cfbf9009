import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

type PickedFile = { name: string; mimeType: string };

/**
 * Makes every picker return `files`, and the manipulator treat each as a 12-megapixel photo. A saved image's
 * URI is its source's, followed by the operations applied. The test file must mock the three modules.
 */
export function mockPickedFiles(files: PickedFile[]): void {
  const assets = files.map((file) => ({ ...file, fileName: file.name, uri: `file:///${file.name}` }));
  for (const picker of [launchCameraAsync, launchImageLibraryAsync, getDocumentAsync]) {
    jest.mocked(picker).mockResolvedValue({ canceled: false, assets } as never);
  }
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true } as never);
  jest.mocked(ImageManipulator.manipulate).mockImplementation(createManipulatorContext as never);
}

export function buildPhotos(count: number): PickedFile[] {
  return Array.from({ length: count }, (_, index) => ({
    name: `photo${index + 1}.jpg`,
    mimeType: 'image/jpeg',
  }));
}

function createManipulatorContext(sourceUri: string) {
  let uri = sourceUri;
  let size = { width: 3000, height: 4000 };

  return {
    release: jest.fn(),
    rotate(degrees: number) {
      uri += `/rotate${degrees}`;
    },
    resize({ height }: { height: number }) {
      size = { width: (size.width * height) / size.height, height };
    },
    renderAsync: async () => ({
      ...size,
      release: jest.fn(),
      saveAsync: async ({ format, compress = 1 }: { format: string; compress?: number }) => ({
        ...size,
        uri: `${uri}/quality${compress}.${format}`,
      }),
    }),
  };
}
