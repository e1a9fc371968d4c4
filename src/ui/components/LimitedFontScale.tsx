import { createContext, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

/** The largest text size of iOS below its accessibility sizes. */
const MAX_FONT_SCALE = 1.35;

/** Multiplies the font size and line height of `Text` before the system applies `fontScale`. */
export const TextSizeFactorContext = createContext(1);

/**
 * Limits the enlargement of text in headers, tabs and selectors, which leaves room for the content.
 * `maxFontSizeMultiplier` cannot do this, because Android does not apply it to `lineHeight`.
 */
export function LimitedFontScale({ children }: { children: ReactNode }): ReactNode {
  const sizeFactor = Math.min(1, MAX_FONT_SCALE / useWindowDimensions().fontScale);
  return <TextSizeFactorContext value={sizeFactor}>{children}</TextSizeFactorContext>;
}
