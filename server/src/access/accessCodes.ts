import { randomInt } from 'node:crypto';

/** No character that is read as another: 0 O D Q, 1 I L, 2 Z, 5 S, 6 G, 8 B, U V. */
const ALPHABET = 'ACEFHJKMNPRTWXY3479';

/** Generates an invite or clinic code. */
export function generateAccessCode(length: number): string {
  return Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}
