export type BillingFailure = 'cancelled' | 'unavailable' | 'refused';

export type BillingResult<Value> = { status: 'success'; value: Value } | { status: BillingFailure };

export interface Offer {
  /** The one-time price in the store's own currency format, such as "$14.99". */
  priceText: string;
}

export interface StorePurchase {
  paymentId: string;
  /** The store's proof of payment, which our server verifies. */
  receipt: string;
}

/** The app store's billing. The store's own sheet takes the payment details. */
export interface Billing {
  getOffer(): Promise<BillingResult<Offer>>;
  purchase(): Promise<BillingResult<StorePurchase>>;
  /** The value is null when the store account has never bought Pro. */
  restore(): Promise<BillingResult<StorePurchase | null>>;
}

/** The billing of a build with no store adapter. */
export const unavailableBilling: Billing = {
  getOffer: async () => ({ status: 'unavailable' }),
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => ({ status: 'unavailable' }),
};
