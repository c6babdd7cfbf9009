import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { LocalFile } from '../device/types';
import { uploadContentImage } from '../lib/contentApi';
import type { ContentImage } from '../lib/richText/contentAssets';
import { useApiClient } from './useAppServices';

export function useContentImageUpload(): {
  upload: UseMutationResult<ContentImage, Error, LocalFile>;
  progress: number;
} {
  const apiClient = useApiClient();
  const [progress, setProgress] = useState(0);
  const upload = useMutation({
    onMutate: () => setProgress(0),
    mutationFn: (file: LocalFile) => uploadContentImage(apiClient, file, setProgress),
  });
  return { upload, progress };
}
