import { DARK_COLORS, LIGHT_COLORS, TONES } from './colors';

const TEXT_ROLES = ['text', 'secondaryText', 'primary', 'accentText', 'warningText', 'error'];

/** Each pair is a text role and the role of a background on which it is drawn. */
const COLOR_PAIRS = [
  ...['background', 'surface'].flatMap((background) =>
    TEXT_ROLES.map((text) => [text, background]),
  ),
  // A notice holds its title, a detail and a text button.
  ...Object.values(TONES).flatMap(({ container, content }) =>
    [content, 'text', 'primary'].map((text) => [text, container]),
  ),
  ['error', 'neutralContainer'],
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['background', 'text'],
];

/** As WCAG 2.2 defines it, for a `color` of the form `#RRGGBB`. */
function getRelativeLuminance(color: string) {
  const [red, green, blue] = color.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors: string[]) {
  const luminances = colors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('computes the known ratio of #767676 on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s palette', (_paletteName, colors) => {
  it.each(COLOR_PAIRS)('has a contrast of at least 4.5 for %s on %s', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
