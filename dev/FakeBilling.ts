import type {Billing, ProductResult, PurchaseResult} from '../services/billing';
import {type Clock, startTimeout} from '../services/clock';
import {createEmitter} from '../services/emitter';
import type {SystemState} from '../test/fakes/deviceFakes';

export const FAKE_PURCHASE_TOKEN = 'fake-purchase-token';

export type BillingStatus = 'ok' | 'cancelled' | 'pending' | 'unavailable';

export const createBillingState = () => ({
  /** The outcome of the next purchase. */
  status: 'ok' as BillingStatus,
  /** The duration of every store call except the silent ownership query. */
  delayMs: 0,
  /** The store account owns Plus. */
  isOwned: false,
  isFinished: false,
});

export class FakeBilling implements Billing {
  private readonly purchases = createEmitter<string>();

  constructor(
    readonly state: ReturnType<typeof createBillingState>,
    private readonly system: SystemState,
    private readonly clock: Clock,
  ) {}

  addPurchaseListener = this.purchases.addListener;

  async getProduct(): Promise<ProductResult> {
    await this.waitForDelay();
    return this.isAvailable()
      ? {status: 'ok', price: '€4.99'}
      : {status: 'unavailable'};
  }

  async purchase(): Promise<PurchaseResult> {
    await this.waitForDelay();
    if (!this.isAvailable()) {
      return {status: 'unavailable'};
    }
    if (this.state.status === 'pending') {
      return {status: 'cancelled', reason: 'pending'};
    }
    if (this.state.status === 'cancelled') {
      return {status: 'cancelled'};
    }
    this.state.isOwned = true;
    return this.getOwnedPurchase();
  }

  async restore() {
    await this.waitForDelay();
    return this.getOwnedPurchase();
  }

  async getOwnedPurchase(): Promise<PurchaseResult> {
    if (!this.isAvailable()) {
      return {status: 'unavailable'};
    }
    return this.state.isOwned
      ? {status: 'ok', token: FAKE_PURCHASE_TOKEN}
      : {status: 'cancelled', reason: 'noPurchase'};
  }

  async finishPurchase() {
    this.state.isFinished = true;
  }

  /** Completes a purchase outside the app, as an approved Ask to Buy request does. */
  approvePurchase() {
    this.state.isOwned = true;
    this.purchases.emit(FAKE_PURCHASE_TOKEN);
  }

  private isAvailable() {
    return (
      this.state.status !== 'unavailable' && this.system.networkType !== 'none'
    );
  }

  private async waitForDelay() {
    if (this.state.delayMs > 0) {
      await new Promise<void>(resolve =>
        startTimeout(this.clock, this.state.delayMs, resolve),
      );
    }
  }
}
