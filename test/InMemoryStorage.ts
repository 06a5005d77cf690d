import type { KeyValueStorage } from 'services/storage/storageKeys';

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;
const ANDROID_MAX_TOTAL_BYTES = 6 * 1024 * 1024;

/** Storage with Android's limits, and with faults that a test can switch on. */
export class InMemoryStorage implements KeyValueStorage {
  latencyMs = 0;
  capacityBytes = ANDROID_MAX_TOTAL_BYTES;
  /** Every write and removal after this many fails. */
  remainingWriteCount = Infinity;
  /** Only the write or removal with this index fails. */
  failingWriteIndex = -1;
  writeCount = 0;
  unreadableKeys = new Set();
  canListKeys = true;

  constructor(readonly values = new Map<string, string>()) {}

  async getAllKeys() {
    await this.simulateLatency();
    if (!this.canListKeys) throw new Error('Database is locked');
    return [...this.values.keys()];
  }

  async getItem(key) {
    await this.simulateLatency();
    if (this.unreadableKeys.has(key)) throw new Error('Disk I/O error');
    const value = this.values.get(key) ?? null;
    if (Buffer.byteLength(value ?? '') > ANDROID_MAX_VALUE_BYTES)
      throw new Error('Row too big to fit into CursorWindow');
    return value;
  }

  async setItem(key, value) {
    await this.beginWrite();
    const nextValues = [...new Map(this.values).set(key, value).values()];
    if (Buffer.byteLength(nextValues.join('')) > this.capacityBytes)
      throw new Error('Database or disk is full');
    this.values.set(key, value);
  }

  async removeItem(key) {
    await this.beginWrite();
    this.values.delete(key);
  }

  private async beginWrite() {
    await this.simulateLatency();
    if (
      this.writeCount++ === this.failingWriteIndex ||
      this.remainingWriteCount-- <= 0
    )
      throw new Error('Write failed');
  }

  private async simulateLatency() {
    if (this.latencyMs > 0)
      await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
  }
}
