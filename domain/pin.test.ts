import {pbkdf2Sync} from 'node:crypto';
import {createPinCredential, isMatchingPin} from './pin';

test.each(['0042', '987654'])(
  'isMatchingPin accepts the original PIN %s',
  pin => {
    expect(isMatchingPin(pin, createPinCredential(pin))).toBe(true);
  },
);

test('isMatchingPin rejects another PIN', () => {
  expect(isMatchingPin('0043', createPinCredential('0042'))).toBe(false);
});

test('isMatchingPin uses PBKDF2-SHA256 with the stored iterationCount', () => {
  const pinHash = pbkdf2Sync(
    '0042',
    Uint8Array.of(0xab),
    7,
    32,
    'sha256',
  ).toString('hex');

  expect(
    isMatchingPin('0042', {
      pinHash,
      pinSalt: 'ab',
      pinLength: 4,
      iterationCount: 7,
    }),
  ).toBe(true);
});

test('createPinCredential salts each hash', () => {
  expect(createPinCredential('0042').pinHash).not.toBe(
    createPinCredential('0042').pinHash,
  );
});

test.each(['', '123', '12345', '1234567', '12a4', '١٢٣٤'])(
  'createPinCredential throws for %j',
  pin => {
    expect(() => createPinCredential(pin)).toThrow('4 or 6 digits');
  },
);
