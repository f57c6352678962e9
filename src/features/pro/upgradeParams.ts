import type { UpgradeReason } from '@/lib/tier';

const UPGRADE_REASONS: readonly UpgradeReason[] = [
  'recipes',
  'bakes',
  'troubleshooting',
  'altitude',
  'statistics',
  'advisor',
];

// Rooted at one slash, which rules out a scheme and "//host".
const IN_APP_PATH_PATTERN = /^\/(\w[\w/-]*)?(\?\S*)?$/;

// Any link can open Upgrade, so neither parameter is trusted.

export function parseUpgradeReason(value: unknown): UpgradeReason | null {
  return UPGRADE_REASONS.find((reason) => reason === value) ?? null;
}

export function parseNextPath(value: unknown): string | null {
  return typeof value === 'string' && IN_APP_PATH_PATTERN.test(value) ? value : null;
}
