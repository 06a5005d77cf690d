export interface Product {
  id: string;
  kind: 'subscription' | 'lifetime';
  title: string;
  description: string;
  /** The store's localised price, with the period for a subscription. */
  price: string;
}
