import type { ViewportSize } from '@playwright/test';
import type { PreviewOptions } from '../preview/previewOptions';

export interface Variant extends Required<
  Pick<PreviewOptions, 'language' | 'insets' | 'fontScale'>
> {
  name: string;
  viewport: ViewportSize;
  colorScheme: 'light' | 'dark';
}

const PHONE = {
  language: 'en',
  viewport: { width: 390, height: 844 },
  insets: 'phone',
  colorScheme: 'light',
  fontScale: 1,
} as const;

const SMALL_PHONE = { ...PHONE, viewport: { width: 320, height: 568 }, insets: 'none' } as const;

export const VARIANTS: readonly Variant[] = [
  { ...PHONE, name: 'en-light' },
  { ...PHONE, name: 'ja-dark', language: 'ja', colorScheme: 'dark' },
  { ...SMALL_PHONE, name: 'en-small' },
  { ...PHONE, name: 'en-large-text', fontScale: 2 },
  { ...SMALL_PHONE, name: 'ja-small', language: 'ja' },
  { ...PHONE, name: 'en-tablet', viewport: { width: 820, height: 1180 }, insets: 'none' },
];

export const DEFAULT_VARIANT_NAMES = ['en-light', 'ja-dark', 'en-small'];
