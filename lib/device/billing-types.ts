import type { Entitlement, ProductId } from '@/lib/domain/plans/entitlement';

export interface Product {
  id: ProductId;
  /** For a year, as the store writes it. */
  price: string;
}

/** Nothing was bought or changed. */
export class BillingError extends Error {
  constructor(readonly reason: 'offline' | 'cancelled' | 'refused') {
    super(reason);
    this.name = 'BillingError';
  }
}

export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Gives everything that is owned afterwards, or rejects with a BillingError. */
  buy(productId: ProductId): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
