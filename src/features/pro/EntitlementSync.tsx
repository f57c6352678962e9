import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import type { EntitlementListener } from '@/api/entitlementSocket';
import { computeReconnectDelayMs } from '@/lib/reconnectDelay';
import { useServices } from '@/state/appContext';
import { retryFailedOperation, useCustomerId, useEntitlementStore } from '@/state/entitlement';
import { useForegroundEffect } from '@/state/useForegroundEffect';
import { useIsOnline } from '@/state/useIsOnline';

import { applyServerEntitlement, refreshEntitlement, registerPurchase } from './entitlementActions';
import { useEndSession } from './useEndSession';

/** Keeps the stored entitlement in sync with the server. With no purchase, it sends nothing. */
export function EntitlementSync(): null {
  const { secureStore } = useServices();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();

  useForegroundEffect(() => void retryFailedOperation(secureStore));
  usePurchaseRegistration(isOnline && isInForeground);
  useLiveEntitlement(isOnline && isInForeground);
  return null;
}

function useIsInForeground(): boolean {
  const [isInForeground, setIsInForeground] = useState(AppState.currentState !== 'background');
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsInForeground(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);
  return isInForeground;
}

function usePurchaseRegistration(isEnabled: boolean): void {
  const services = useServices();
  const pendingPurchase = useEntitlementStore((state) => state.pendingPurchase);

  useEffect(() => {
    if (!isEnabled || !pendingPurchase) return;
    let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;
    let isCancelled = false;

    const registerWithRetry = (failureCount: number): void => {
      registerPurchase(services, pendingPurchase).catch(() => {
        if (isCancelled) return;
        const delayMs = computeReconnectDelayMs(failureCount);
        retryTimeoutId = setTimeout(() => registerWithRetry(failureCount + 1), delayMs);
      });
    };

    registerWithRetry(0);
    return () => {
      isCancelled = true;
      clearTimeout(retryTimeoutId);
    };
  }, [isEnabled, pendingPurchase, services]);
}

function useLiveEntitlement(isEnabled: boolean): void {
  const services = useServices();
  const customerId = useCustomerId();
  const endSession = useEffectEvent(useEndSession());

  useEffect(() => {
    if (!isEnabled || customerId === null) return;
    const listener: EntitlementListener = {
      onEntitlement: (entitlement) => {
        // Until a new purchase is registered, the server still reports the lapsed account.
        if (useEntitlementStore.getState().pendingPurchase) return;
        void applyServerEntitlement(services, entitlement);
      },
      onSessionEnd: (cause) => void endSession(cause),
    };
    // The request also covers a network that blocks WebSockets.
    void refreshEntitlement(services.accountClient, listener);
    return services.accountClient.watchEntitlement(listener);
  }, [isEnabled, customerId, services]);
}
