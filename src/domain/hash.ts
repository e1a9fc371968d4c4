import { z } from 'zod';
import { createSearchKey } from './searchKey';

export const SHA256_LENGTH = 64;
export const MIN_HASH_PREFIX_LENGTH = 8;

export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

export function getShortHash(sha256: string): string {
  return sha256.slice(0, MIN_HASH_PREFIX_LENGTH);
}

export function splitHash(sha256: string, groupLength: number): string[] {
  return sha256.match(new RegExp(`.{1,${groupLength}}`, 'g')) ?? [];
}

export type HashQuery =
  | { status: 'valid'; hashPrefix: string }
  | { status: 'empty' }
  | { status: 'invalid_character'; character: string }
  | { status: 'too_short' | 'too_long'; length: number };

/** Parses a typed or pasted hash: any case or width, grouped, wrapped, labelled or elided. */
export function parseHashQuery(text: string): HashQuery {
  const digits = createSearchKey(text)
    .replace(/^sha-?256[:=]?/, '')
    .replace(/[:-]|\.+$/g, '');
  const invalidCharacter = /[^0-9a-f]/u.exec(digits)?.[0];
  if (digits === '') {
    return { status: 'empty' };
  }
  if (invalidCharacter !== undefined) {
    return { status: 'invalid_character', character: invalidCharacter };
  }
  if (digits.length < MIN_HASH_PREFIX_LENGTH) {
    return { status: 'too_short', length: digits.length };
  }
  if (digits.length > SHA256_LENGTH) {
    return { status: 'too_long', length: digits.length };
  }
  return { status: 'valid', hashPrefix: digits };
}
