import type { Href } from 'expo-router';

import type { UpgradeReason } from '@/lib/tier';

/** `nextPath` replaces the Upgrade screen after a purchase; without it, the screen goes back. */
export function buildUpgradeHref(reason: UpgradeReason, nextPath?: string): Href {
  return { pathname: '/upgrade', params: nextPath ? { reason, next: nextPath } : { reason } };
}
