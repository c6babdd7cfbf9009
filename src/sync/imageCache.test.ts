import { buildContentImage } from '../../dev/fakeApi/rows/lessons';
import { createTestDevice } from '../../test/createTestDevice';
import { createImageCache } from './imageCache';

const firstImage = buildContentImage('1'.repeat(32));
const secondImage = buildContentImage('2'.repeat(32));

function createCache() {
  const { files } = createTestDevice();
  const imageCache = createImageCache({ memberId: 'member-1', files, resolveFileUrl: (url) => url });
  const download = jest.mocked(files.download);
  return { imageCache, download, listRequestedUrls: () => download.mock.calls.map(([url]) => url) };
}

describe('image cache', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('downloads an image once, whatever its signature', async () => {
    const { imageCache, download } = createCache();

    await Promise.all([imageCache.download(firstImage), imageCache.download(firstImage)]);
    await imageCache.download({ ...firstImage, url: `${firstImage.url}2` });

    expect(download).toHaveBeenCalledTimes(1);
  });

  it('retries a failed image after the later ones', async () => {
    const { imageCache, download, listRequestedUrls } = createCache();
    download.mockRejectedValueOnce(new Error('offline'));

    void imageCache.prefetch([firstImage, secondImage], new AbortController().signal);
    await jest.runAllTimersAsync();

    expect(listRequestedUrls()).toEqual([firstImage.url, secondImage.url, firstImage.url]);
  });

  it('stops retrying when aborted', async () => {
    const { imageCache, download } = createCache();
    download.mockRejectedValue(new Error('offline'));
    const controller = new AbortController();
    const prefetch = imageCache.prefetch([firstImage], controller.signal);
    await jest.advanceTimersByTimeAsync(0);

    controller.abort();
    await prefetch;

    expect(download).toHaveBeenCalledTimes(1);
  });

  it('gives a data URI the type of the image', async () => {
    expect(await createCache().imageCache.readDataUri(firstImage)).toMatch(/^data:image\/png;base64,/);
  });
});
