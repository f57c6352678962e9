import type { SessionEndCause } from '@/api/errors';
import { resetPhotoBackup } from '@/db/backupAccount';
import { useServices } from '@/state/appContext';
import { saveEntitlement, useEntitlementStore } from '@/state/entitlement';
import { useDatabaseMutation } from '@/state/queries';

/** The returned function clears the server account and keeps the tier: the purchase is valid. */
export function useEndSession(): (cause: SessionEndCause) => Promise<void> {
  const { accountClient, secureStore } = useServices();
  const backupReset = useDatabaseMutation('backup', (database) =>
    database.runTransaction(resetPhotoBackup),
  );

  return async (cause) => {
    const { entitlement } = useEntitlementStore.getState();
    // A deletion is reported twice: by its response and by the WebSocket.
    if (!entitlement?.customerId) return;
    const isDeleted = cause === 'account_deleted';
    const email = isDeleted ? '' : entitlement.email;
    await saveEntitlement(secureStore, { ...entitlement, customerId: '', email });
    if (isDeleted) backupReset.mutate();
    // The server rejects these tokens, so it is harmless if the secure store keeps them.
    await accountClient.discardSession().catch(() => undefined);
  };
}
