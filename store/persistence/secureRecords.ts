import {number, object, type ObjectSchema, string} from 'yup';
import {type Lockout, NO_LOCKOUT} from '../../domain/lockout';
import {
  PIN_LENGTHS,
  type PinCredential,
  type PinLength,
} from '../../domain/pin';
import type {SecureStorage} from '../../services/storage';

const credentialSchema: ObjectSchema<PinCredential> = object({
  pinHash: string().required(),
  pinSalt: string().required(),
  pinLength: number<PinLength>().oneOf(PIN_LENGTHS).required(),
  iterationCount: number().integer().positive().required(),
});

const lockoutSchema: ObjectSchema<Lockout> = object({
  failedAttempts: number().required(),
  remainingMs: number().required(),
  measuredAtMs: number().required(),
});

/** Rejects when the credential is missing, unreadable or invalid. */
export const readPinCredential = async (
  storage: SecureStorage,
): Promise<PinCredential> => {
  const json = await storage.getItem('pinCredential');
  if (json === null) {
    throw new Error('SecureStorage has no item: key=pinCredential');
  }
  return credentialSchema.validateSync(JSON.parse(json));
};

export const writePinCredential = (
  storage: SecureStorage,
  credential: PinCredential,
): Promise<void> =>
  storage.setItem('pinCredential', JSON.stringify(credential));

/** Resolves null for an invalid record. */
export const readLockout = async (
  storage: SecureStorage,
): Promise<Lockout | null> => {
  const json = await storage.getItem('lockout');
  try {
    return json === null
      ? NO_LOCKOUT
      : lockoutSchema.validateSync(JSON.parse(json));
  } catch {
    return null;
  }
};

export const writeLockout = (
  storage: SecureStorage,
  lockout: Lockout,
): Promise<void> => storage.setItem('lockout', JSON.stringify(lockout));
