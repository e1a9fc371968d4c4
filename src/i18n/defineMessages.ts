import type { Language } from '../domain/settings';

export type Catalog<Messages> = Record<Language, Messages>;

/**
 * Declares the text of one feature in every language. The English entry fixes the type, so a
 * missing translation or a wrong parameter is a type error. A message with parameters is a function.
 */
export function defineMessages<Messages>(
  catalog: { en: Messages } & Record<Exclude<Language, 'en'>, NoInfer<Messages>>,
): Catalog<Messages> {
  return catalog;
}

/** Formats an English count with its noun: `1 photo pair`, `2 photo pairs`. */
export function formatEnglishCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** `2 of 3 projects`, or `3 projects` when `count` equals `totalCount`. */
export function formatEnglishPartialCount(
  count: number,
  totalCount: number,
  singular: string,
): string {
  const total = formatEnglishCount(totalCount, singular);
  return count === totalCount ? total : `${count} of ${total}`;
}

/** `3件中2件`, or `3件` when `count` equals `totalCount`. */
export function formatJapanesePartialCount(count: number, totalCount: number): string {
  return count === totalCount ? `${count}件` : `${totalCount}件中${count}件`;
}
