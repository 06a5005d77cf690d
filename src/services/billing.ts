import type { Entitlement } from 'types/entitlement';
import type { Product } from 'types/product';

export interface PurchaseResult {
  status: 'purchased' | 'cancelled' | 'failed';
  productId: string;
  /** ISO 8601. */
  expiresAt?: string;
}

export interface StoreEntitlement {
  state: Entitlement['state'];
  /** ISO 8601. */
  expiresAt?: string;
}

/** An app store's billing. Every method rejects when the store cannot be reached. */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Returns the active entitlements. */
  restore(): Promise<StoreEntitlement[]>;
  currentEntitlement(): Promise<StoreEntitlement>;
}
