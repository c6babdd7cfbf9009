import type { FileCache } from '../device/types';
import type { ContentImage } from '../lib/richText/contentAssets';
import { getBackoffDelayMs } from '../utils/backoff';

/** One member's downloaded content images. An image's ID is a hash of its content, so no file goes stale. */
export type ImageCache = {
  getUri: (image: ContentImage) => Promise<string | null>;
  /** Resolves to the local URI, without a request when the image is already stored. */
  download: (image: ContentImage) => Promise<string>;
  /** Downloads one image at a time and retries failures until all are stored or `signal` aborts. */
  prefetch: (images: ContentImage[], signal: AbortSignal) => Promise<void>;
  readDataUri: (image: ContentImage) => Promise<string>;
  remove: (image: ContentImage) => Promise<void>;
  clear: () => Promise<void>;
};

type ImageCacheOptions = { memberId: string; files: FileCache; resolveFileUrl: (fileUrl: string) => string };

function getImageFormat({ url }: ContentImage): 'png' | 'jpeg' {
  return /\.png(\?|$)/.test(url) ? 'png' : 'jpeg';
}

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, delayMs);
    function finishWaiting(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    }
    signal.addEventListener('abort', finishWaiting);
  });
}

export function createImageCache({ memberId, files, resolveFileUrl }: ImageCacheOptions): ImageCache {
  const directory = `images/${memberId}`;
  const activeDownloads = new Map<string, Promise<string>>();

  const getPath = (image: ContentImage) => `${directory}/${image.id}.${getImageFormat(image)}`;
  const getUri = (image: ContentImage) => files.getUri(getPath(image));

  function download(image: ContentImage): Promise<string> {
    const activeDownload =
      activeDownloads.get(image.id) ??
      getUri(image)
        .then((uri) => uri ?? files.download(resolveFileUrl(image.url), getPath(image)))
        .finally(() => activeDownloads.delete(image.id));
    activeDownloads.set(image.id, activeDownload);
    return activeDownload;
  }

  async function prefetch(images: ContentImage[], signal: AbortSignal, failureCount = 0): Promise<void> {
    const failedImages: ContentImage[] = [];
    for (const image of images) {
      if (signal.aborted) return;
      await download(image).catch(() => failedImages.push(image));
    }
    if (failedImages.length === 0 || signal.aborted) return;
    await waitUnlessAborted(getBackoffDelayMs(failureCount + 1), signal);
    await prefetch(failedImages, signal, failureCount + 1);
  }

  return {
    getUri,
    download,
    prefetch,
    async readDataUri(image) {
      return `data:image/${getImageFormat(image)};base64,${await files.readBase64(await download(image))}`;
    },
    remove: (image) => files.remove(getPath(image)),
    clear: () => files.remove(directory),
  };
}
