import type { AccountClient } from '@/api/accountClient';
import type { EntitlementListener } from '@/api/entitlementSocket';
import { getApiErrorCode, getSessionEndCause } from '@/api/errors';
import { t } from '@/i18n';
import type { Entitlement } from '@/lib/tier';
import type { StorePurchase } from '@/services/billing';
import { saveEntitlement, useEntitlementStore, type PendingPurchase } from '@/state/entitlement';
import { showNotice } from '@/state/notice';
import type { Services } from '@/state/services';
import { playSuccessHaptic } from '@/ui/haptics';

function getCurrentEntitlement(): Entitlement | null {
  return useEntitlementStore.getState().entitlement;
}

/** Unlocks Pro on the store's answer. EntitlementSync then registers the purchase. */
export function unlockPurchase(
  { clock, secureStore }: Services,
  { paymentId, receipt }: StorePurchase,
  email: string,
): Promise<void> {
  const activatedAt = new Date(clock.getNow()).toISOString();
  const entitlement = { isPro: true, email, customerId: '', paymentId, activatedAt };
  return saveEntitlement(secureStore, entitlement, { receipt, email });
}

/** Shows `message`, or the warning when the entitlement did not reach the secure store. */
export function announceUnlock(message: string): void {
  const { entitlement, failedOperation } = useEntitlementStore.getState();
  if (!entitlement?.isPro) return;
  playSuccessHaptic();
  showNotice({ message: failedOperation === 'write' ? t('pro.storage.write') : message });
}

export function applyServerEntitlement(services: Services, answer: Entitlement): Promise<void> {
  if (getCurrentEntitlement()?.isPro && !answer.isPro) showNotice({ message: t('pro.ended') });
  return saveEntitlement(services.secureStore, answer);
}

/** Rejects when the server neither accepts nor refuses the purchase, which stays pending. */
export async function registerPurchase(
  services: Services,
  purchase: PendingPurchase,
): Promise<void> {
  try {
    await applyServerEntitlement(services, await services.accountClient.registerPurchase(purchase));
  } catch (error) {
    const entitlement = getCurrentEntitlement();
    if (getApiErrorCode(error) !== 'invalid_receipt' || !entitlement) throw error;
    showNotice({ message: t('pro.receiptRejected') });
    await saveEntitlement(services.secureStore, { ...entitlement, isPro: false });
  }
}

/** Asks the server once and reports to `listener`. A request that fails reports nothing. */
export async function refreshEntitlement(
  accountClient: AccountClient,
  listener: EntitlementListener,
): Promise<void> {
  const initialEntitlement = getCurrentEntitlement();
  // A purchase or a live update during the request is newer than its answer.
  const isStale = (): boolean => getCurrentEntitlement() !== initialEntitlement;
  try {
    const answer = await accountClient.getEntitlement();
    if (!isStale()) listener.onEntitlement(answer);
  } catch (error) {
    const cause = getSessionEndCause(error);
    if (cause && !isStale()) listener.onSessionEnd(cause);
  }
}
