import { isEntitlement } from '@/lib/isEntitlement';
import type { Entitlement } from '@/lib/tier';

import { openEntitlementSocket, type EntitlementListener } from './entitlementSocket';
import { ApiError, getApiErrorCode, getSessionEndCause, type Schemas } from './errors';
import type { HttpClient, HttpRequest } from './httpClient';

/** Each request rejects with an ApiError. */
export interface AccountClient {
  /** Stores the tokens of the account that holds the payment. Safe to repeat. */
  registerPurchase(purchase: Schemas['PurchaseRequest']): Promise<Entitlement>;
  requestRestoreCode(email: string): Promise<void>;
  /** Stores the tokens of the account that `email` belongs to. */
  confirmRestoreCode(email: string, code: string): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Reports live changes until the returned function is called. */
  watchEntitlement(listener: EntitlementListener): () => void;
  deleteAccount(): Promise<void>;
  /** Deletes the stored tokens. */
  discardSession(): Promise<void>;
}

export function createAccountClient(httpClient: HttpClient): AccountClient {
  async function storeSession(session: Schemas['Session']): Promise<Entitlement> {
    const entitlement = requireEntitlement(session?.entitlement);
    await httpClient.saveTokens(session.tokens);
    return entitlement;
  }

  /** With a session, a new payment joins the account that holds the customer's photos. */
  async function sendPurchase(data: Schemas['PurchaseRequest']): Promise<Schemas['Session']> {
    const request: HttpRequest = { method: 'POST', url: '/purchases', data };
    try {
      return await httpClient.sendAuthenticated(request);
    } catch (error) {
      if (getSessionEndCause(error) === null) throw error;
      return httpClient.send(request);
    }
  }

  return {
    async registerPurchase(purchase) {
      try {
        return await storeSession(await sendPurchase(purchase));
      } catch (error) {
        if (getApiErrorCode(error) !== 'invalid_request' || !purchase.email) throw error;
        // An address that only the server rejects must not block a paid purchase.
        return storeSession(await sendPurchase({ receipt: purchase.receipt }));
      }
    },
    async requestRestoreCode(email) {
      const data: Schemas['RestoreCodeRequest'] = { email };
      await httpClient.send({ method: 'POST', url: '/restore/request', data });
    },
    async confirmRestoreCode(email, code) {
      const data: Schemas['RestoreConfirmRequest'] = { email, code };
      return storeSession(await httpClient.send({ method: 'POST', url: '/restore/confirm', data }));
    },
    async getEntitlement() {
      return requireEntitlement(await httpClient.sendAuthenticated({ url: '/entitlement' }));
    },
    watchEntitlement: (listener) => openEntitlementSocket(httpClient, listener),
    async deleteAccount() {
      try {
        await httpClient.sendAuthenticated({ method: 'DELETE', url: '/account' });
      } catch (error) {
        if (getApiErrorCode(error) !== 'account_deleted') throw error;
      }
    },
    discardSession: () => httpClient.saveTokens(null),
  };
}

/** A Wi-Fi sign-in page answers 200 too, and its body must not read as "not Pro". */
function requireEntitlement(body: Schemas['Entitlement']): Entitlement {
  if (!isEntitlement(body)) throw new ApiError('unreachable');
  return body;
}
