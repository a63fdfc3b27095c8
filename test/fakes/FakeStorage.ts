import type {KeyValueStorage} from '../../services/storage';

export const createStorageState = () => ({
  items: {} as Record<string, string>,
  failsReads: false,
  failsWrites: false,
});

/** Stands in for both `KeyValueStorage` and `SecureStorage`. */
export class FakeStorage implements KeyValueStorage {
  constructor(readonly state = createStorageState()) {}

  async getItem(key: string) {
    if (this.state.failsReads) {
      throw new Error(`getItem failed: key=${key}`);
    }
    return this.state.items[key] ?? null;
  }

  async setItem(key: string, value: string) {
    if (this.state.failsWrites) {
      throw new Error(`setItem failed: key=${key}`);
    }
    this.state.items[key] = value;
  }
}
