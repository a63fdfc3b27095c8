/** `getItem` resolves null only for a missing key; a failed read or write rejects. */
export interface KeyValueStorage<Key extends string = string> {
  getItem(key: Key): Promise<string | null>;
  setItem(key: Key, value: string): Promise<void>;
}

export type SecureKey = 'pinCredential' | 'lockout' | 'trialStartedAt';

/** One Keychain or Keystore item per key. On iOS the items survive a reinstall. */
export type SecureStorage = KeyValueStorage<SecureKey>;
