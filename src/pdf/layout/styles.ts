import type { TextStyle } from '../pdfPage';

/** The area between the header and the footer. The wider left margin leaves room for binding. */
export const CONTENT_AREA = { left: 52, right: 555, width: 503, top: 60, bottom: 772 } as const;

/** Every text and rule colour is dark enough to photocopy, and no colour carries meaning alone. */
export const COLORS = {
  text: '#121A2B',
  secondaryText: '#3D475C',
  accent: '#1D4ED8',
  error: '#9C1F18',
  rule: '#727D93',
  shading: '#EFF2F8',
} as const;

export const LINE_HEIGHT = 12;

function createTextStyle(
  fontSize: number,
  fontWeight: TextStyle['fontWeight'],
  color: string,
): TextStyle {
  return { font: 'sans', fontSize, fontWeight, color };
}

export const TEXT_STYLES = {
  overline: createTextStyle(10, 'bold', COLORS.accent),
  title: createTextStyle(23, 'bold', COLORS.text),
  longTitle: createTextStyle(16, 'bold', COLORS.text),
  heading: createTextStyle(12, 'bold', COLORS.text),
  subheading: createTextStyle(9.5, 'bold', COLORS.text),
  columnHeading: createTextStyle(7.5, 'bold', COLORS.secondaryText),
  body: createTextStyle(8.5, 'normal', COLORS.text),
  strong: createTextStyle(8.5, 'bold', COLORS.text),
  secondary: createTextStyle(8.5, 'normal', COLORS.secondaryText),
  error: createTextStyle(8.5, 'bold', COLORS.error),
  small: createTextStyle(7.5, 'normal', COLORS.secondaryText),
  smallStrong: createTextStyle(7.5, 'bold', COLORS.text),
  hash: { font: 'monospace', fontSize: 7, fontWeight: 'normal', color: COLORS.text },
} satisfies Record<string, TextStyle>;
