import { useEntitlementStore, useHasServerSession } from './entitlement';
import { useIsOnline } from './useIsOnline';

export type ServerAccess = 'available' | 'offline' | 'unregistered' | 'signedOut';

export function useHasPendingPurchase(): boolean {
  return useEntitlementStore((state) => state.pendingPurchase !== null);
}

/** Says why a Pro request to the server cannot succeed now, or 'available' when it can. */
export function useServerAccess(): ServerAccess {
  const isOnline = useIsOnline();
  const hasServerSession = useHasServerSession();
  const hasPendingPurchase = useHasPendingPurchase();
  if (!isOnline) return 'offline';
  if (hasPendingPurchase) return 'unregistered';
  return hasServerSession ? 'available' : 'signedOut';
}
