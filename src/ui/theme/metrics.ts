import { Platform, type TextStyle, type ViewStyle } from 'react-native';

export const SCREEN_MARGIN = 16;
export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 640;
export const FADE_DURATION_MS = 150;
export const RADII = { dialog: 24, card: 16, button: 14, tile: 12, chip: 8 } as const;

/** Centres content at a readable width, inside the screen margins. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SCREEN_MARGIN,
} as const satisfies ViewStyle;

export const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

export const TEXT_STYLES = {
  display: { fontSize: 28, lineHeight: 36, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 20, lineHeight: 27, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
  emphasis: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18 },
  chip: { fontSize: 12, lineHeight: 16 },
  chipLabel: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  hash: { fontSize: 13, lineHeight: 20, fontFamily: MONOSPACE_FONT },
} as const satisfies Record<string, TextStyle>;
