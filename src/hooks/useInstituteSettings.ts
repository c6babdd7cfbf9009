import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { LocalFile } from '../device/types';
import type { ApiClient } from '../lib/apiClient';
import { createInstitute, uploadLogo } from '../lib/institutesApi';
import { useApiClient } from './useAppServices';
import { useSession } from './useSession';

/** A mutation that changes what `/me` returns, and reloads it. */
export function useMeMutation<Input>(
  sendChange: (apiClient: ApiClient, input: Input) => Promise<unknown>,
): UseMutationResult<void, Error, Input> {
  const apiClient = useApiClient();
  const refresh = useSession((state) => state.refresh);

  return useMutation({
    async mutationFn(input: Input) {
      await sendChange(apiClient, input);
      await refresh();
    },
  });
}

type NewInstitute = { id: string; name: string; logo: LocalFile | null };

export function useCreateInstitute(): UseMutationResult<void, Error, NewInstitute> {
  return useMeMutation(async (apiClient, { logo, ...institute }: NewInstitute) => {
    await createInstitute(apiClient, institute);
    if (logo) await uploadLogo(apiClient, logo);
  });
}
