import { createId } from '@/lib/ids';
import type { Billing, StorePurchase } from '@/services/billing';

import type { StandInSettings } from '../standInSettings';

/** The dev server accepts this prefix followed by any payment id. */
export const RECEIPT_PREFIX = 'dev-receipt:';

/** Answers as `settings.billing` says, and remembers its purchase until the app reloads. */
export function createFakeBilling(settings: StandInSettings): Billing {
  let ownedPurchase: StorePurchase | null = null;

  function getStatus(): StandInSettings['billing'] {
    return settings.network === 'offline' ? 'unavailable' : settings.billing;
  }

  return {
    async getOffer() {
      if (getStatus() === 'unavailable') return { status: 'unavailable' };
      return { status: 'success', value: { priceText: '$14.99' } };
    },
    async purchase() {
      const status = getStatus();
      if (status !== 'success') return { status };
      const paymentId = createId();
      ownedPurchase = { paymentId, receipt: RECEIPT_PREFIX + paymentId };
      return { status, value: ownedPurchase };
    },
    async restore() {
      const status = getStatus();
      return status === 'success' ? { status, value: ownedPurchase } : { status };
    },
  };
}
