import { create } from 'zustand';

import type { Entitlement } from '@/lib/tier';
import type { SecureStore } from '@/services/secureStore';

const ENTITLEMENT_KEY = 'entitlement';

export const useEntitlementStore = create<{ entitlement: Entitlement | null }>(() => ({
  entitlement: null,
}));

export function useIsPro(): boolean {
  return useEntitlementStore((state) => state.entitlement?.isPro ?? false);
}

export async function loadEntitlement(secureStore: SecureStore): Promise<void> {
  const storedJson = await secureStore.readItem(ENTITLEMENT_KEY);
  useEntitlementStore.setState({
    entitlement: storedJson ? (JSON.parse(storedJson) as Entitlement) : null,
  });
}

export async function saveEntitlement(
  secureStore: SecureStore,
  entitlement: Entitlement,
): Promise<void> {
  useEntitlementStore.setState({ entitlement });
  await secureStore.writeItem(ENTITLEMENT_KEY, JSON.stringify(entitlement));
}
