import type { BillingService } from 'services/billing';

const SUBSCRIPTION_END = '2099-01-01T00:00:00.000Z';

export const SUBSCRIPTION = {
  id: 'monthly',
  kind: 'subscription',
  title: 'Monthly',
  description: 'Renews monthly',
  price: '€3,49',
};
export const LIFETIME = {
  id: 'forever',
  kind: 'lifetime',
  title: 'Forever',
  description: 'Pay once',
  price: '€34,99',
};

export class InMemoryBilling implements BillingService {
  products = [SUBSCRIPTION, LIFETIME];
  nextResult: 'purchased' | 'cancelled' | 'failed' | 'offline' = 'purchased';
  latencyMs = 0;
  entitlement = { state: 'free' };

  expireSubscription() {
    this.entitlement = { state: 'expired' };
  }

  getProducts() {
    return this.sendResponse(this.products);
  }

  async purchase(productId) {
    const status = await this.sendResponse(this.nextResult);
    if (status === 'purchased') {
      const { kind } = this.products.find(({ id }) => id === productId);
      this.entitlement =
        kind === 'lifetime'
          ? { state: 'lifetime' }
          : { state: 'subscribed', expiresAt: SUBSCRIPTION_END };
    }
    return { status, productId, expiresAt: this.entitlement.expiresAt };
  }

  restore() {
    return this.sendResponse(
      [this.entitlement].filter(
        ({ state }) => state === 'subscribed' || state === 'lifetime',
      ),
    );
  }

  currentEntitlement() {
    return this.sendResponse(this.entitlement);
  }

  private async sendResponse(response) {
    if (this.latencyMs > 0)
      await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
    if (this.nextResult === 'offline') throw new Error('Store unreachable');
    return response;
  }
}
