import { hashKey, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect } from 'react';

/**
 * Returns a query's `enabled` option, which holds its reloads while the screen is hidden and runs
 * them when it is shown. A save then waits for no screen but the one in front.
 */
export function useFocusGate(queryKey: QueryKey): () => boolean {
  const queryClient = useQueryClient();
  // Undefined inside a sheet, which is in front for as long as it is mounted.
  const navigation = use(NavigationContext);
  const keyHash = hashKey(queryKey);

  // Not useEffectEvent: React 19.2 never updates one inside a memoized component.
  useEffect(
    () =>
      navigation?.addListener('focus', () => {
        void queryClient.refetchQueries(
          {
            predicate: ({ queryHash, state }) =>
              queryHash === keyHash && (state.isInvalidated || state.status === 'pending'),
          },
          { cancelRefetch: false },
        );
      }),
    [keyHash, navigation, queryClient],
  );

  return () => navigation?.isFocused() ?? true;
}
