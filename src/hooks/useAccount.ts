import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  changePassword,
  declineInvite,
  deleteAccount,
  renameSelf,
  selectMembership,
} from '../lib/accountsApi';
import type { ApiClient } from '../lib/apiClient';
import type { RequestBody } from '../lib/apiTypes';
import { useApiClient } from './useAppServices';
import { useSession } from './useSession';
import { useSessionMutation } from './useSignIn';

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

export function useRenameSelf(): UseMutationResult<void, Error, string> {
  return useMeMutation(renameSelf);
}

export function useChangePassword(): UseMutationResult<void, Error, RequestBody<'changePassword'>> {
  return useMeMutation(changePassword);
}

/** Accepts an invite or switches institute. The input is the member ID of that membership. */
export function useSelectMembership(): UseMutationResult<void, Error, string> {
  return useSessionMutation(selectMembership);
}

export function useDeclineInvite(): UseMutationResult<void, Error, string> {
  return useMeMutation(declineInvite);
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const apiClient = useApiClient();
  const signOut = useSession((state) => state.signOut);

  return useMutation({
    async mutationFn() {
      await deleteAccount(apiClient);
      await signOut();
    },
  });
}
