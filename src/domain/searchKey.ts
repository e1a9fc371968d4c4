const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

function convertKatakanaToHiragana(text: string): string {
  return text.replace(/[ァ-ヶヽヾ]/g, (katakana) =>
    String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
  );
}

/**
 * Folds width, case, composition, whitespace, kana, dashes and quotation marks.
 * The database stores these keys, so a change here needs a migration that recomputes them.
 */
export function createSearchKey(text: string): string {
  const foldedText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Default_Ignorable_Code_Point}]/gu, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    // A Japanese keyboard types the hyphens of an address as long-vowel marks.
    .replace(/(\d)ー/g, '$1-')
    // Apple keyboards type U+301C where Windows types U+FF5E, which NFKC maps to a tilde.
    .replace(/\u301c/g, '~')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    // NFKC expands a spacing voiced mark (゛) to a space and a combining mark; compose it again.
    .normalize('NFC');
  return convertKatakanaToHiragana(foldedText);
}

/** Splits a search query into the keys of its words. */
export function createSearchTerms(query: string): string[] {
  return query
    .split(/\s+/)
    .map(createSearchKey)
    .filter((term) => term !== '');
}
