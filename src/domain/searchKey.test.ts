import { createSearchKey, createSearchTerms } from './searchKey';

describe('createSearchKey', () => {
  it.each([
    ['case', 'MAPLE', 'maple'],
    ['full-width Latin', 'Ａ棟１！', 'a棟1!'],
    ['katakana', 'グリーン', 'ぐりーん'],
    ['half-width katakana', 'ｸﾞﾘｰﾝﾊｲﾂ', 'ぐりーんはいつ'],
    ['a combining voiced mark', 'ク\u3099', 'ぐ'],
    ['a spacing voiced mark', 'ク゛', 'ぐ'],
    ['a compatibility ideograph', '\ufa19', '\u795e'],
    ['whitespace', ' 山田\u3000邸\n', '山田邸'],
    ['a variation selector', '葛\u{e0100}飾', '葛飾'],
    ['dashes', '1−2‐3－4', '1-2-3-4'],
    ['long-vowel marks in an address', '１ー２ー３', '1-2-3'],
    ['both wave dashes', '1\u301c2\uff5e3', '1~2~3'],
    ['curly quotation marks', 'O’Neil “A”', `o'neil"a"`],
  ])('folds %s', (_description, text, expectedKey) => {
    expect(createSearchKey(text)).toBe(expectedKey);
  });

  it.each(['100%_', 'ばは', 'é'])('keeps %s', (text) => {
    expect(createSearchKey(text)).toBe(text);
  });

  it.each(['グリーン', 'ぐりーん', 'a棟!'])('matches a half-width name with %s', (query) => {
    expect(createSearchKey('ｸﾞﾘｰﾝﾊｲﾂＡ棟！')).toContain(createSearchKey(query));
  });
});

describe('createSearchTerms', () => {
  it('splits at ASCII and ideographic spaces', () => {
    expect(createSearchTerms(' ハイツ\u3000Ａ棟  2F')).toEqual(['はいつ', 'a棟', '2f']);
  });

  it('returns no term for a blank query', () => {
    expect(createSearchTerms(' \u200b ')).toEqual([]);
  });
});
