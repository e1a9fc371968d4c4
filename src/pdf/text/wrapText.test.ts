import * as fc from 'fast-check';
import { truncateText, wrapText } from './wrapText';

const STYLE = { font: 'sans', fontSize: 10, fontWeight: 'normal', color: 'black' } as const;
/** Holds five full-width characters. */
const WIDTH = 55;

describe('wrapText', () => {
  it.each([
    [
      'breaks English between words',
      'north wall insulation gap',
      ['north wall', 'insulation', 'gap'],
    ],
    ['breaks Japanese between characters', '北側外壁断熱材変更', ['北側外壁断', '熱材変更']],
    ['never starts a line with a full stop', '断熱材変更。次', ['断熱材変', '更。次']],
    ['never ends a line with an opening bracket', '断熱材を「変更」', ['断熱材を', '「変更」']],
    ['splits a word that is wider than the line', 'WWWWWWWWWWWW', ['WWWWW', 'WWWWW', 'WW']],
    ['keeps a combining mark with its base', 'WWWWW\u0301W', ['WWWWW\u0301', 'W']],
    ['keeps an emoji sequence whole', '🏠👷🏽‍♀️🏠', ['🏠', '👷🏽‍♀️', '🏠']],
    ['keeps flags whole', '🇯🇵🇩🇪🇫🇷', ['🇯🇵🇩🇪', '🇫🇷']],
    ['fits twice as many half-width kana', 'ｱｲｳｴｵｶｷｸｹｺｻ', ['ｱｲｳｴｵｶｷｸｹｺ', 'ｻ']],
    ['collapses a run of blank lines', '\n\na\n\n \n\nb\n\n', ['a', '', 'b']],
    ['breaks at every kind of line terminator', 'a\r\nb\u2028c\vd', ['a', 'b', 'c', 'd']],
    ['keeps indentation', 'a\n  b\n\tc', ['a', '  b', '    c']],
    ['removes control characters and direction overrides', 'a\u0007b\u202Ec', ['abc']],
    [
      'gives a glyph that is wider than the line its own line',
      '\uFDFD\uFDFD',
      ['\uFDFD', '\uFDFD'],
    ],
    ['gives no lines for blank text', ' \n ', []],
  ])('%s', (_behaviour, text, expectedLines) => {
    expect(wrapText(text, STYLE, WIDTH)).toEqual(expectedLines);
  });

  it('keeps every visible character in order', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 80, size: 'max' }), (text) => {
        const wrappedText = wrapText(text, STYLE, WIDTH).join('');
        expect(wrappedText.replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      }),
      { seed: 1 },
    );
  });
});

describe('truncateText', () => {
  it('keeps text that fits', () => {
    expect(truncateText('桜台の家', STYLE, WIDTH)).toBe('桜台の家');
  });

  it('ends longer text with an ellipsis', () => {
    expect(truncateText('桜台の家新築工事', STYLE, WIDTH)).toBe('桜台の家…');
  });
});
