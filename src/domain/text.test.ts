import { docTypeNameSchema } from './docType';
import { captionSchema } from './photoPair';
import { projectFieldsSchema } from './project';
import { parseInput, sanitizeMultiline, sanitizeSingleLine } from './text';
import { memoSchema } from './version';

describe.each([
  ['project name', 100, projectFieldsSchema.shape.name],
  ['site', 200, projectFieldsSchema.shape.site],
  ['client', 100, projectFieldsSchema.shape.client],
  ['notes', 1000, projectFieldsSchema.shape.notes],
  ['type name', 50, docTypeNameSchema],
  ['memo', 2000, memoSchema],
  ['caption', 300, captionSchema],
])('%s, limited to %i code points', (_fieldName, maxLength, schema) => {
  it('accepts that many surrogate pairs', () => {
    expect(schema.parse('𠮷'.repeat(maxLength))).toBe('𠮷'.repeat(maxLength));
  });

  it('rejects one more character', () => {
    expect(schema.safeParse('a'.repeat(maxLength + 1)).error?.issues).toMatchObject([
      { message: 'too_long' },
    ]);
  });
});

it.each(['', '  ', '\u3000', '\u200b', '\0'])('a required field rejects %j', (text) => {
  expect(docTypeNameSchema.safeParse(text).error?.issues).toMatchObject([{ message: 'required' }]);
});

it.each([
  [' A棟\r\n2F\t東 ', 'A棟 2F 東'],
  ['A棟\v2F', 'A棟 2F'],
  ['a\0b', 'ab'],
  ['\ufa19田 ｸﾞﾘｰﾝ', '\ufa19田 ｸﾞﾘｰﾝ'],
])('sanitizeSingleLine converts %j to %j', (text, expectedText) => {
  expect(sanitizeSingleLine(text)).toBe(expectedText);
});

it.each([
  ['a\r\nb\rc\n\nd', 'a\nb\nc\n\nd'],
  ['a\vb\u2028c', 'a\nb\nc'],
  ['\u3000a \n', '\u3000a'],
  ['a\0b', 'ab'],
])('sanitizeMultiline converts %j to %j', (text, expectedText) => {
  expect(sanitizeMultiline(text)).toBe(expectedText);
});

it('parseInput names every invalid field', () => {
  const fields = { name: '', site: 'a'.repeat(201), client: '', notes: '' };
  expect(() => parseInput(projectFieldsSchema, fields, 'fields')).toThrow(
    'fields.name: required; fields.site: too_long',
  );
});
