import { z } from 'zod';
import { parseInput } from '../../src/domain/text';

const previewOptionsSchema = z.object({
  scenario: z.enum(['sample', 'empty', 'large']).default('sample'),
  /** The language of the phone and of the sample data. The default is the browser's. */
  language: z.enum(['en', 'ja']).optional(),
  /** `fixed` gives the app `fakes.clock`. The dates of the sample data are fixed in either case. */
  clock: z.enum(['real', 'fixed']).default('real'),
  /** `auto` shows a phone-sized frame in a wide window. */
  frame: z.enum(['auto', 'off']).default('auto'),
  /** `phone` simulates safe-area insets of 47 points at the top and 34 at the bottom. */
  insets: z.enum(['none', 'phone']).default('none'),
  /** Approximates the system text size; 2 is 200%. */
  fontScale: z.coerce.number().positive().default(1),
});

/** The preview's query parameters. */
export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

export function parsePreviewOptions(queryString: string): PreviewOptions {
  const query = Object.fromEntries(new URLSearchParams(queryString));
  return parseInput(previewOptionsSchema, query, 'query');
}
