import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/**
 * Refetches the queries of `resources` when the user returns to the screen. Tabs and the screens below the
 * top of the stack stay mounted, so they would otherwise miss the changes of other members.
 */
export function useRefetchOnFocus(resources: string[]): void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const refetchResources = useEffectEvent(() => {
    for (const resource of resources) {
      void queryClient.invalidateQueries({ queryKey: [resource] }, { cancelRefetch: false });
    }
  });

  useEffect(() => navigation.addListener('focus', () => refetchResources()), [navigation]);
}
