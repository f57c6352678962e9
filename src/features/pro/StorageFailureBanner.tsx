import type { ReactNode } from 'react';

import { t } from '@/i18n';
import { useServices } from '@/state/appContext';
import { retryFailedOperation, useEntitlementStore } from '@/state/entitlement';
import { Banner } from '@/ui/Banner';

/** Shown while the entitlement cannot be read from, or written to, the secure store. */
export function StorageFailureBanner(): ReactNode {
  const { secureStore } = useServices();
  const failedOperation = useEntitlementStore((state) => state.failedOperation);
  if (failedOperation === null) return null;
  return (
    <Banner
      tone="warning"
      message={t(`pro.storage.${failedOperation}`)}
      action={{ label: t('common.retry'), onPress: () => retryFailedOperation(secureStore) }}
    />
  );
}
