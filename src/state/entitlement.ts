import { create } from 'zustand';

import { isEntitlement } from '@/lib/isEntitlement';
import type { Entitlement } from '@/lib/tier';
import type { SecureStore } from '@/services/secureStore';

const ENTITLEMENT_KEY = 'entitlement';

/** A store purchase that our server has not registered yet. */
export interface PendingPurchase {
  receipt: string;
  email: string;
}

/** One secure-store item, so that Pro is never saved without the receipt that granted it. */
interface EntitlementRecord {
  /** Its `customerId` is empty unless this device holds tokens for that account. */
  entitlement: Entitlement | null;
  pendingPurchase: PendingPurchase | null;
}

interface EntitlementState extends EntitlementRecord {
  /** Set while the secure store's last read or write of the record has failed. */
  failedOperation: 'read' | 'write' | null;
}

const EMPTY_RECORD: EntitlementRecord = { entitlement: null, pendingPurchase: null };

export const useEntitlementStore = create<EntitlementState>(() => ({
  ...EMPTY_RECORD,
  failedOperation: null,
}));

export function selectIsPro(state: { entitlement: Entitlement | null }): boolean {
  return state.entitlement?.isPro ?? false;
}

export function useIsPro(): boolean {
  return useEntitlementStore(selectIsPro);
}

/** The server account that this device holds tokens for, or null. */
export function useCustomerId(): string | null {
  return useEntitlementStore((state) => state.entitlement?.customerId || null);
}

/** False for a purchase that is not registered yet, and after the account is deleted. */
export function useHasServerSession(): boolean {
  return useCustomerId() !== null;
}

function parseRecord(recordJson: string): EntitlementRecord {
  const { entitlement, pendingPurchase } = JSON.parse(recordJson) as EntitlementRecord;
  if (!isEntitlement(entitlement)) throw new Error(`Item "${ENTITLEMENT_KEY}" is malformed`);
  return { entitlement, pendingPurchase };
}

/** Never rejects: the journal must open even when the secure store does not. */
export async function loadEntitlement(secureStore: SecureStore): Promise<void> {
  try {
    const recordJson = await secureStore.readItem(ENTITLEMENT_KEY);
    const record = recordJson ? parseRecord(recordJson) : EMPTY_RECORD;
    useEntitlementStore.setState({ ...record, failedOperation: null });
  } catch {
    useEntitlementStore.setState({ ...EMPTY_RECORD, failedOperation: 'read' });
  }
}

/** Applies `entitlement` at once. Never rejects: a failed write sets `failedOperation`. */
export async function saveEntitlement(
  secureStore: SecureStore,
  entitlement: Entitlement,
  pendingPurchase: PendingPurchase | null = null,
): Promise<void> {
  const record: EntitlementRecord = { entitlement, pendingPurchase };
  useEntitlementStore.setState(record);
  try {
    await secureStore.writeItem(ENTITLEMENT_KEY, JSON.stringify(record));
    useEntitlementStore.setState({ failedOperation: null });
  } catch {
    useEntitlementStore.setState({ failedOperation: 'write' });
  }
}

export async function retryFailedOperation(secureStore: SecureStore): Promise<void> {
  const { entitlement, pendingPurchase, failedOperation } = useEntitlementStore.getState();
  if (failedOperation === null) return;
  if (entitlement) await saveEntitlement(secureStore, entitlement, pendingPurchase);
  else await loadEntitlement(secureStore);
}
