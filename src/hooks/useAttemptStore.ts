import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId } from 'react';

import type { AttemptStore } from '../store/attemptStore';
import { useAppServices } from './useAppServices';
import { useMember } from './useSession';

/** Loads the attempt's store once for the calling screen, and keeps it active while that is mounted. */
export function useAttemptStore(attemptId: string): UseQueryResult<AttemptStore> {
  const { player } = useAppServices();
  const member = useMember();
  const screenId = useId();

  const query = useQuery({
    queryKey: ['attemptStore', attemptId, screenId],
    queryFn: () => player.loadAttemptStore(member.id, attemptId),
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
  });

  const store = query.data;
  useEffect(() => store?.getState().activate(), [store]);

  return query;
}
