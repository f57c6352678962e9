export const FREE_RECORD_LIMITS = { recipes: 10, bakes: 20 } as const;
export type RecordKind = keyof typeof FREE_RECORD_LIMITS;

export type UpgradeReason = RecordKind | 'troubleshooting' | 'altitude' | 'statistics' | 'advisor';

export interface Entitlement {
  isPro: boolean;
  email: string;
  customerId: string;
  paymentId: string;
  activatedAt: string;
}

export function canCreateRecord(kind: RecordKind, recordCount: number, isPro: boolean): boolean {
  return isPro || recordCount < FREE_RECORD_LIMITS[kind];
}
