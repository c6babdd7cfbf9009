import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../../theme';
import { useSnackbar } from './UiProvider';

/** `refetch` resolves to the query's result instead of rejecting. */
function isFailedRefetch(result: unknown): result is { error: unknown } {
  return result instanceof Object && 'isRefetchError' in result && result.isRefetchError === true;
}

/** Tracks only user-initiated refreshes, so that background polling shows no spinner. */
export function usePullToRefresh(
  refresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const { showError } = useSnackbar();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refresh) return undefined;

  const handleRefresh = async () => {
    setIsRefreshing(true);
    try {
      const result = await refresh();
      // The cached data stays on screen, so nothing else shows the failure.
      if (isFailedRefetch(result)) showError(result.error);
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
