import type { UseMutationResult } from '@tanstack/react-query';

import type { LocalFile } from '../device/types';
import type { RequestBody } from '../lib/apiTypes';
import { createInstitute, removeLogo, updateInstitute, uploadLogo } from '../lib/institutesApi';
import { useMeMutation } from './useAccount';

type NewInstitute = RequestBody<'createInstitute'> & { logo: LocalFile | null };

export function useCreateInstitute(): UseMutationResult<void, Error, NewInstitute> {
  return useMeMutation(async (apiClient, { logo, ...institute }: NewInstitute) => {
    await createInstitute(apiClient, institute);
    if (logo) await uploadLogo(apiClient, logo);
  });
}

/** `logo` is undefined to keep the current logo, and null to remove it. */
type InstituteChanges = RequestBody<'updateInstitute'> & { logo: LocalFile | null | undefined };

export function useUpdateInstitute(): UseMutationResult<void, Error, InstituteChanges> {
  return useMeMutation(async (apiClient, { logo, ...changes }: InstituteChanges) => {
    await updateInstitute(apiClient, changes);
    if (logo) await uploadLogo(apiClient, logo);
    if (logo === null) await removeLogo(apiClient);
  });
}
