import { z } from 'zod';
import { AppError } from './errors';

/** The issue messages that text schemas produce. Forms translate them. */
export type TextIssue = 'required' | 'too_long';

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** iOS truncates bound SQL text at U+0000. */
export function removeNullCharacters(text: string): string {
  return text.replaceAll('\0', '');
}

/** Joins pasted lines and trims. It applies no Unicode normalization, which would alter kanji. */
export function sanitizeSingleLine(text: string): string {
  return removeNullCharacters(text)
    .replace(/[\t\n\v\f\r\u0085\u2028\u2029]+/g, ' ')
    .trim();
}

/** Converts line endings to LF. Leading whitespace is indentation, so only the end is trimmed. */
export function sanitizeMultiline(text: string): string {
  return removeNullCharacters(text)
    .replace(/\r\n|[\v\f\r\u0085\u2028\u2029]/g, '\n')
    .trimEnd();
}

function hasVisibleCharacter(text: string): boolean {
  return /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u.test(text);
}

interface TextRules {
  maxLength: number;
  isRequired?: boolean;
  isMultiline?: boolean;
}

/** Declares the rules of one text input, for its form and its command alike. */
export function createTextSchema(rules: TextRules): z.ZodString {
  return z
    .string()
    .overwrite(rules.isMultiline ? sanitizeMultiline : sanitizeSingleLine)
    .refine(
      (text) => !rules.isRequired || hasVisibleCharacter(text),
      'required' satisfies TextIssue,
    )
    .refine((text) => countCodePoints(text) <= rules.maxLength, 'too_long' satisfies TextIssue);
}

/** Returns the sanitized `input`, or throws `invalid_input` naming `parameterName`. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  parameterName: string,
): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    const issues = result.error.issues.map(
      (issue) => `${[parameterName, ...issue.path].join('.')}: ${issue.message}`,
    );
    throw new AppError('invalid_input', issues.join('; '));
  }
  return result.data;
}
