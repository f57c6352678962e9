import { useEntitlementStore, useHasServerSession, useIsPro } from '@/state/entitlement';

/** True without Pro, and for Pro that has no server session and is not about to get one. */
export function useCanRestore(): boolean {
  const isPro = useIsPro();
  const hasServerSession = useHasServerSession();
  const hasPendingPurchase = useEntitlementStore((state) => state.pendingPurchase !== null);
  return !isPro || (!hasServerSession && !hasPendingPurchase);
}
