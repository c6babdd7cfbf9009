import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import { convertPageImage } from './pageImages';
import type { DeviceServices, LocalFile } from './types';

export type PageSource = 'camera' | 'photos' | 'files';

/** A page, or a PDF of several, that has not been uploaded. */
export type DraftPage = LocalFile & {
  id: string;
  /** Null for a PDF, which only the server can render. */
  size: { width: number; height: number } | null;
  quarterTurns: number;
};

export type PickProblem = {
  reason: 'cameraDenied' | 'tooManyPages' | 'unreadable' | 'pdfTooLarge';
  fileName?: string;
};

export type PickResult = { pages: DraftPage[]; problems: PickProblem[] };

type Device = Pick<DeviceServices, 'files' | 'createUuid'>;

const PDF_TYPE = 'application/pdf';
const MAX_PDF_BYTES = 25 * 1024 * 1024;

function listImageFiles({ assets }: ImagePickerResult): LocalFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    name: fileName ?? 'photo',
    type: mimeType ?? 'image/jpeg',
  }));
}

async function openPicker(source: PageSource, maxCount: number): Promise<LocalFile[]> {
  if (source === 'camera') return listImageFiles(await launchCameraAsync({ mediaTypes: 'images' }));
  if (source === 'photos') {
    return listImageFiles(
      await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
      }),
    );
  }
  const { assets } = await getDocumentAsync({ type: [PDF_TYPE, 'image/*'], multiple: true });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({
    uri,
    name,
    type: mimeType ?? (/\.pdf$/i.test(name) ? PDF_TYPE : ''),
  }));
}

async function createDraftPage(device: Device, file: LocalFile): Promise<DraftPage | PickProblem> {
  const page = { id: device.createUuid(), quarterTurns: 0 };
  try {
    if (file.type === PDF_TYPE) {
      const isTooLarge = (await device.files.getSize(file.uri)) > MAX_PDF_BYTES;
      return isTooLarge ? { reason: 'pdfTooLarge', fileName: file.name } : { ...page, ...file, size: null };
    }
    const { width, height, ...imageFile } = await convertPageImage(device.files, file);
    return { ...page, ...imageFile, size: { width, height } };
  } catch {
    return { reason: 'unreadable', fileName: file.name };
  }
}

/** Resolves to at most `maxCount` pages, and to the reason for each file that was left out. */
export async function pickPages(device: Device, source: PageSource, maxCount: number): Promise<PickResult> {
  if (maxCount <= 0) return { pages: [], problems: [{ reason: 'tooManyPages' }] };
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    return { pages: [], problems: [{ reason: 'cameraDenied' }] };
  }

  const files = await openPicker(source, maxCount);
  const result: PickResult = {
    pages: [],
    problems: files.length > maxCount ? [{ reason: 'tooManyPages' }] : [],
  };
  // One at a time, so that only one decoded photo is in memory.
  for (const file of files.slice(0, maxCount)) {
    const page = await createDraftPage(device, file);
    if ('reason' in page) result.problems.push(page);
    else result.pages.push(page);
  }
  return result;
}

/** Applies each page's rotation, and returns the files to upload. */
export async function createUploadFiles(device: Device, pages: DraftPage[]): Promise<LocalFile[]> {
  const files: LocalFile[] = [];
  for (const page of pages) {
    const { uri, name, type } =
      page.quarterTurns === 0 ? page : await convertPageImage(device.files, page, page.quarterTurns);
    files.push({ uri, name, type });
  }
  return files;
}
