import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { type ContentAssets, type ContentImage, listImagesInOrder } from '../lib/richText/contentAssets';
import type { ImageCache } from '../sync/imageCache';
import { useApiClient, useAppServices } from './useAppServices';
import { useIsOffline } from './useIsOffline';
import { useMember } from './useSession';

type AttemptContent = { questions: { stem: string; options: string[] }[]; assets: ContentAssets };

function useImageCache(): ImageCache {
  return useAppServices().content.getMemberContent(useMember().id).imageCache;
}

/** `uri` is the downloaded file if there is one, else the signed URL, and null during the lookup. */
export function useImageUri(image: ContentImage): { uri: string | null; refresh: () => Promise<unknown> } {
  const imageCache = useImageCache();
  const apiClient = useApiClient();
  const { data, isPending, refetch } = useQuery({
    queryKey: ['contentImageUri', image.id],
    queryFn: () => imageCache.getUri(image),
    gcTime: 0,
  });
  return { uri: isPending ? null : (data ?? apiClient.resolveFileUrl(image.url)), refresh: refetch };
}

/** Downloads an attempt's images in question order for as long as the caller is mounted. */
export function useImagePrefetch(attempt: AttemptContent | null | undefined): void {
  const imageCache = useImageCache();
  const isOffline = useIsOffline();
  const { questions, assets } = attempt ?? {};

  // `isOffline` is a dependency so that a reconnection ends the backoff delay.
  useEffect(() => {
    if (!questions || !assets?.images.length) return undefined;
    const controller = new AbortController();
    const texts = questions.flatMap(({ stem, options }) => [stem, ...options]);
    void imageCache.prefetch(listImagesInOrder(texts, assets), controller.signal);
    return () => controller.abort();
  }, [imageCache, questions, assets, isOffline]);
}

/** The loader resolves to `imageDataUris` for `renderRichTextHtml`, and rejects when a download fails. */
export function useImageDataUriLoader(): (assetGroups: ContentAssets[]) => Promise<Record<string, string>> {
  const imageCache = useImageCache();
  return async (assetGroups) => {
    const dataUris: Record<string, string> = {};
    for (const image of assetGroups.flatMap((assets) => assets.images)) {
      dataUris[image.id] ??= await imageCache.readDataUri(image);
    }
    return dataUris;
  };
}
