import { getShortHash, parseHashQuery, splitHash } from './hash';

const SHA256 = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

describe('parseHashQuery', () => {
  it.each([
    [SHA256, SHA256],
    ['BA7816BF 8F01CFEA 414140DE 5DAE2223\r\nB00361A3 96177A9C B410FF61 F20015AD\n', SHA256],
    ['ｂａ７８１６ＢＦ', 'ba7816bf'],
    ['SHA-256: ba7816bf', 'ba7816bf'],
    ['ba:78:16:bf', 'ba7816bf'],
    ['\ufeffba78\u200b16bf', 'ba7816bf'],
    ['ba7816bf…', 'ba7816bf'],
  ])('accepts %j', (text, hashPrefix) => {
    expect(parseHashQuery(text)).toEqual({ status: 'valid', hashPrefix });
  });

  it.each([
    [' \n', { status: 'empty' }],
    ['ba7816b', { status: 'too_short', length: 7 }],
    [`${SHA256}0`, { status: 'too_long', length: 65 }],
    ['ba7816bO', { status: 'invalid_character', character: 'o' }],
    ['ba7816bf😀', { status: 'invalid_character', character: '😀' }],
    ['ba7816bf…15ad', { status: 'invalid_character', character: '.' }],
  ])('rejects %j as %j', (text, expectedQuery) => {
    expect(parseHashQuery(text)).toEqual(expectedQuery);
  });
});

it('getShortHash returns the first eight digits', () => {
  expect(getShortHash(SHA256)).toBe('ba7816bf');
});

it('splitHash keeps a shorter last group', () => {
  expect(splitHash('ba7816bf8f', 4)).toEqual(['ba78', '16bf', '8f']);
});
