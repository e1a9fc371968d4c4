export const LIGHT_COLORS = {
  background: '#F4F6FA',
  surface: '#FFFFFF',
  text: '#121A2B',
  secondaryText: '#566178',
  divider: '#DFE4EE',
  outline: '#848FA6',
  primary: '#1D4ED8',
  onPrimary: '#FFFFFF',
  accentContainer: '#E3EBFF',
  accentText: '#173A9E',
  warningContainer: '#FFF1D0',
  warningText: '#7A4A00',
  neutralContainer: '#E9ECF3',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FDECEA',
  pressedOverlay: 'rgba(18, 26, 43, 0.12)',
  backdrop: 'rgba(13, 18, 29, 0.55)',
  shadow: 'rgba(18, 26, 43, 0.24)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorRole = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0D121D',
  surface: '#171E2D',
  text: '#E9EDF6',
  secondaryText: '#9DA8BF',
  divider: '#2A3347',
  outline: '#66728C',
  primary: '#9DB8FF',
  onPrimary: '#0A2163',
  accentContainer: '#1E3166',
  accentText: '#CFDCFF',
  warningContainer: '#3D2E0A',
  warningText: '#FFD27A',
  neutralContainer: '#252D3F',
  error: '#FFB4AB',
  onError: '#5C100B',
  errorContainer: '#3F1A18',
  pressedOverlay: 'rgba(233, 237, 246, 0.16)',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

export type Tone = 'accent' | 'warning' | 'neutral' | 'error';

/** The background and foreground of chips, notices and icon badges. */
export const TONES: Record<Tone, { container: ColorRole; content: ColorRole }> = {
  accent: { container: 'accentContainer', content: 'accentText' },
  warning: { container: 'warningContainer', content: 'warningText' },
  neutral: { container: 'neutralContainer', content: 'secondaryText' },
  error: { container: 'errorContainer', content: 'error' },
};
