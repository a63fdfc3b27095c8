import {pbkdf2} from '@noble/hashes/pbkdf2.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, hexToBytes, randomBytes} from '@noble/hashes/utils.js';

export const PIN_LENGTHS = [4, 6] as const;
export type PinLength = (typeof PIN_LENGTHS)[number];

// No iteration count protects 10^6 candidates; the Keychain and the lockout
// do. This count keeps verification responsive on Hermes.
const PBKDF2_ITERATION_COUNT = 5_000;
const SALT_BYTE_COUNT = 16;

export interface PinCredential {
  pinHash: string;
  pinSalt: string;
  pinLength: PinLength;
  iterationCount: number;
}

const hashPin = (pin: string, pinSalt: string, iterationCount: number) =>
  bytesToHex(pbkdf2(sha256, pin, hexToBytes(pinSalt), {c: iterationCount}));

export const createPinCredential = (pin: string): PinCredential => {
  const pinLength = PIN_LENGTHS.find(length => length === pin.length);
  if (pinLength === undefined || !/^\d+$/.test(pin)) {
    throw new Error('createPinCredential failed: pin must be 4 or 6 digits');
  }
  const pinSalt = bytesToHex(randomBytes(SALT_BYTE_COUNT));

  return {
    pinHash: hashPin(pin, pinSalt, PBKDF2_ITERATION_COUNT),
    pinSalt,
    pinLength,
    iterationCount: PBKDF2_ITERATION_COUNT,
  };
};

export const isMatchingPin = (
  pin: string,
  credential: PinCredential,
): boolean =>
  hashPin(pin, credential.pinSalt, credential.iterationCount) ===
  credential.pinHash;
