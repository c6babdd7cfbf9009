import { useMutation, useQueryClient, type QueryKey, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { useDevice } from './useAppServices';

/**
 * Passes `send` an ID that stays the same while the user repeats a failed request with equal input,
 * so the server applies it once. Refetches `invalidatedKey` afterwards, also after a failure.
 */
export function useIdempotentMutation<Input, Result>(
  invalidatedKey: QueryKey,
  send: (input: Input, id: string) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const device = useDevice();
  const queryClient = useQueryClient();
  const unconfirmedRequest = useRef<{ inputJson: string; id: string } | null>(null);

  return useMutation({
    async mutationFn(input: Input) {
      const inputJson = JSON.stringify(input ?? null);
      if (unconfirmedRequest.current?.inputJson !== inputJson) {
        unconfirmedRequest.current = { inputJson, id: device.createUuid() };
      }
      const result = await send(input, unconfirmedRequest.current.id);
      unconfirmedRequest.current = null;
      return result;
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: invalidatedKey }),
  });
}
