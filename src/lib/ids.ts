import { getRandomValues } from 'expo-crypto';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const LENGTH = 10;

// One native call serves a hundred ids.
const pool = new Uint8Array(LENGTH * 100);
let used = pool.length;

export function newId(): string {
  if (used === pool.length) {
    getRandomValues(pool);
    used = 0;
  }
  let id = '';
  for (const byte of pool.subarray(used, (used += LENGTH))) id += ALPHABET[byte % ALPHABET.length];
  return id;
}
