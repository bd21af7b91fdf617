import { decryptToken, encryptToken } from '../token-cipher';

const KEY = Buffer.alloc(32, 1).toString('base64');
const OTHER_KEY = Buffer.alloc(32, 2).toString('base64');

describe('token encryption', () => {
  const encryptedToken = encryptToken('access-token', KEY, 'owner');

  test('decrypts with the same key and user', () => {
    expect(decryptToken(encryptedToken, KEY, 'owner')).toBe('access-token');
  });

  test('gives a different ciphertext each time', () => {
    expect(encryptToken('access-token', KEY, 'owner')).not.toBe(encryptedToken);
  });

  test('rejects another key', () => {
    expect(() => decryptToken(encryptedToken, OTHER_KEY, 'owner')).toThrow();
  });

  test('rejects a token copied to another user', () => {
    expect(() => decryptToken(encryptedToken, KEY, 'stranger')).toThrow();
  });
});
