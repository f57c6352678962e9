import type { Entitlement } from '@/lib/tier';

export const PRO_ENTITLEMENT: Entitlement = {
  isPro: true,
  email: 'baker@example.com',
  customerId: '00000000-0000-4000-8000-000000000001',
  paymentId: 'dev-payment',
  activatedAt: '2027-01-01T09:00:00.000Z',
};
