import type { Entitlement } from './tier';

const TEXT_FIELD_NAMES = ['email', 'customerId', 'paymentId', 'activatedAt'] as const;

export function isEntitlement(value: unknown): value is Entitlement {
  const candidate = value as Partial<Entitlement> | null | undefined;
  return (
    typeof candidate?.isPro === 'boolean' &&
    TEXT_FIELD_NAMES.every((name) => typeof candidate[name] === 'string')
  );
}
