import type { DraftPage } from '../device/pagePicker';
import type { FileCache } from '../device/types';
import { parseStoredJson } from './jsonStorage';

// The pages of a sheet stay on disk from the first photo until the server has them, because Android may
// stop the app while the camera is open, and a refused upload is edited and sent again.

type StoredPage = Omit<DraftPage, 'uri'>;

export function getPageDraftDirectory(uploaderId: string, examId: string, candidateId: string): string {
  return `pageDrafts/${uploaderId}/${examId}/${candidateId}`;
}

async function readIndex(files: FileCache, directory: string): Promise<StoredPage[]> {
  return parseStoredJson<StoredPage[]>(await files.readText(`${directory}/index.json`)) ?? [];
}

function getPagePath(directory: string, { id, type }: StoredPage): string {
  return `${directory}/${id}.${type.split('/')[1]}`;
}

export async function readPageDraft(files: FileCache, directory: string): Promise<DraftPage[]> {
  const pages: DraftPage[] = [];
  for (const page of await readIndex(files, directory)) {
    const uri = await files.getUri(getPagePath(directory, page));
    if (uri) pages.push({ ...page, uri });
  }
  return pages;
}

export async function writePageDraft(files: FileCache, directory: string, pages: DraftPage[]): Promise<void> {
  const previousPages = await readIndex(files, directory);
  const isMissingFrom = (list: StoredPage[]) => (page: StoredPage) => !list.some(({ id }) => id === page.id);

  for (const page of pages.filter(isMissingFrom(previousPages))) {
    await files.importFile(page.uri, getPagePath(directory, page));
  }
  await files.writeText(`${directory}/index.json`, JSON.stringify(pages.map(({ uri, ...page }) => page)));
  for (const page of previousPages.filter(isMissingFrom(pages)))
    await files.remove(getPagePath(directory, page));
}
