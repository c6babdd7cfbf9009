import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { type ContentPreview, previewContent } from '../lib/contentApi';
import { scanContent } from '../lib/contentTokens';
import { EMPTY_CONTENT_ASSETS } from '../lib/richText/contentAssets';
import { useApiClient } from './useAppServices';
import { useDebouncedValue } from './useDebouncedValue';

export type ContentPreviewState = ContentPreview & {
  isLoading: boolean;
  error: Error | null;
  retry: () => void;
};

const EMPTY_PREVIEW: ContentPreview = { assets: EMPTY_CONTENT_ASSETS, invalidFormulas: [] };

/** Only formulas and images are sent, so typing ordinary text causes no request. */
function extractAssetSources(texts: string[]): string {
  const tokens = texts.flatMap(scanContent).filter(({ type }) => type === 'formula' || type === 'image');
  return [...new Set(tokens.map(({ source }) => source))].join('\n');
}

/** Returns the assets of texts that are not saved yet. */
export function useContentPreview(texts: string[]): ContentPreviewState {
  const apiClient = useApiClient();
  const sources = extractAssetSources(texts);
  const debouncedSources = useDebouncedValue(sources);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['contentPreview', debouncedSources],
    queryFn: ({ signal }) => previewContent(apiClient, [debouncedSources], signal),
    enabled: debouncedSources !== '',
    placeholderData: keepPreviousData,
  });

  return {
    ...((sources && data) || EMPTY_PREVIEW),
    isLoading: isFetching || sources !== debouncedSources,
    error,
    retry: () => void refetch(),
  };
}
