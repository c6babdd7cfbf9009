import type { FileCache } from '../device/types';
import type { ApiClient } from '../lib/apiClient';
import type { ViewablePage } from '../lib/paper/pages';
import type { CandidatePaper } from '../lib/papersApi';
import { readRecords, removeRecords, writeRecord } from './jsonStorage';

export type SavedPapers = {
  list: () => Promise<CandidatePaper[]>;
  find: (examId: string) => Promise<CandidatePaper | undefined>;
  /** The local copies of the paper's pages, or null unless every one of them is on this phone. */
  getPages: (paper: CandidatePaper) => Promise<ViewablePage[] | null>;
  download: (
    apiClient: ApiClient,
    paper: CandidatePaper,
    onProgress: (fraction: number) => void,
  ) => Promise<void>;
  /** Replaces the stored details, such as the due time and the receipt. */
  updateDetails: (paper: CandidatePaper) => Promise<void>;
  /** Resolves to the local URI of the PDF at `fileUrl`, and downloads it unless it is on this phone. */
  getOriginal: (apiClient: ApiClient, fileUrl: string) => Promise<string>;
  clear: () => Promise<void>;
};

/** The question papers that one member has downloaded for offline use. */
export function createSavedPapers(files: FileCache, memberId: string): SavedPapers {
  const directory = `savedPapers/${memberId}`;
  const updateDetails = (paper: CandidatePaper) => writeRecord(`${directory}/${paper.examId}`, paper);
  // Each upload of a paper has its own URL path, so a replaced paper never matches the previous download.
  const getPath = (fileUrl: string) => directory + fileUrl.replace(/\?.*/, '');

  async function downloadFile(apiClient: ApiClient, fileUrl: string): Promise<string> {
    const path = getPath(fileUrl);
    return (await files.getUri(path)) ?? files.download(apiClient.resolveFileUrl(fileUrl), path);
  }

  return {
    updateDetails,
    getOriginal: downloadFile,
    list: () => readRecords(`${directory}/`),
    find: async (examId) => (await readRecords<CandidatePaper>(`${directory}/${examId}`))[0],
    async getPages(paper) {
      const pages: ViewablePage[] = [];
      for (const { url, width, height } of paper.pages) {
        const uri = await files.getUri(getPath(url));
        if (uri === null) return null;
        pages.push({ uri, width, height });
      }
      return pages.length > 0 ? pages : null;
    },
    async download(apiClient, paper, onProgress) {
      for (const [index, page] of paper.pages.entries()) {
        await downloadFile(apiClient, page.url);
        onProgress((index + 1) / paper.pages.length);
      }
      await updateDetails(paper);
    },
    async clear() {
      await removeRecords(`${directory}/`);
      await files.remove(directory);
    },
  };
}
