import { randomInt } from 'node:crypto';

export const JOIN_CODE_LENGTH = 6;

/** Omits 0, 1, B, G, I, L, O, S, V and Z, each of which resembles another character. */
const ALPHABET = 'ACDEFHJKMNPQRTUWXY23456789';

export function generateJoinCode(): string {
  const indexes = Array.from({ length: JOIN_CODE_LENGTH }, () => randomInt(ALPHABET.length));
  return indexes.map((index) => ALPHABET[index]).join('');
}

export function normalizeJoinCode(text: string): string {
  return text.toUpperCase().replaceAll(/[^A-Z0-9]/g, '');
}
