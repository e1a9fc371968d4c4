import { createSafeFileName, splitFileName } from './fileName';

describe('splitFileName', () => {
  it.each([
    ['plan.PDF', 'plan', '.PDF'],
    ['sheet_for_Ver3.10.xlsx', 'sheet_for_Ver3.10', '.xlsx'],
    ['README', 'README', ''],
    ['.hidden', '.hidden', ''],
    ['No.3 立面図', 'No.3 立面図', ''],
  ])('splits %j', (fileName, stem, extension) => {
    expect(splitFileName(fileName)).toEqual({ stem, extension });
  });
});

describe('createSafeFileName', () => {
  it.each([
    ['様式2-6 (空調)二次ポンプ', '様式2-6 (空調)二次ポンプ.pdf'],
    ['図面 #2 100%20', '図面 #2 100_20.pdf'],
    ['../../plan', '_.._plan.pdf'],
    ['a<b>c:d"e\\f|g?h*i[j]', 'a_b_c_d_e_f_g_h_i_j_.pdf'],
    ['a\r\nb\u202ec\ud800', 'a__b_c_.pdf'],
    ['ホ\u309aンフ\u309a', 'ポンプ.pdf'],
    [' plan. ', 'plan.pdf'],
    ['CON', '_CON.pdf'],
    ['com1.old', '_com1.old.pdf'],
    ['console', 'console.pdf'],
    ['..', '_.pdf'],
    ['', '_.pdf'],
  ])('converts the stem %j to %j', (stem, expectedName) => {
    expect(createSafeFileName(stem, '.pdf')).toBe(expectedName);
  });

  it.each([
    ['a', 251],
    ['棟', 83],
    ['😀', 62],
    ['ガ', 41],
  ])('truncates a run of %s to %i characters, 255 bytes when decomposed', (character, count) => {
    expect(createSafeFileName(character.repeat(300), '.pdf')).toBe(
      `${character.repeat(count)}.pdf`,
    );
  });

  it('leaves no trailing space after truncation', () => {
    expect(createSafeFileName('site plan', '', 5)).toBe('site');
  });
});
