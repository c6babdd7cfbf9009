import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { logIn, requestSignInCode, verifySignInCode } from '../lib/accountsApi';
import type { ApiClient } from '../lib/apiClient';
import { useApiClient } from './useAppServices';
import { useSession } from './useSession';

/** A mutation that obtains a token and starts its session, which replaces the navigator. */
export function useSessionMutation<Input>(
  requestSession: (apiClient: ApiClient, input: Input) => Promise<{ token: string }>,
): UseMutationResult<void, Error, Input> {
  const apiClient = useApiClient();
  const signIn = useSession((state) => state.signIn);

  return useMutation({
    async mutationFn(input: Input) {
      const { token } = await requestSession(apiClient, input);
      await signIn(token);
    },
  });
}

export function usePasswordSignIn(): UseMutationResult<void, Error, { email: string; password: string }> {
  return useSessionMutation(logIn);
}

export function useCodeSignIn(): UseMutationResult<void, Error, { email: string; code: string }> {
  return useSessionMutation(verifySignInCode);
}

export function useRequestSignInCode(): UseMutationResult<void, Error, string> {
  const apiClient = useApiClient();
  return useMutation({ mutationFn: (email: string) => requestSignInCode(apiClient, email) });
}
