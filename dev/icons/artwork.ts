export const CANVAS_PIXELS = 1024;

const CENTER = CANVAS_PIXELS / 2;

export interface Palette {
  background: readonly [top: string, bottom: string];
  backSheet: string;
  middleSheet: string;
  frontSheet: readonly [top: string, bottom: string];
  house: string;
  textLines: string;
  shadow: string;
  shadowOpacity: number;
}

const SHEET_TRANSFORMS = {
  back: 'translate(-182 30) rotate(-12) scale(0.82)',
  middle: 'translate(-92 12) rotate(-6) scale(0.91)',
  front: 'translate(0 0)',
};

/** A 460 by 600 sheet about the origin, without its top right corner. */
const SHEET_PATH = `M-186 -300 H82 Q100 -300 113 -287 L217 -183 Q230 -170 230 -152 V256
  A44 44 0 0 1 186 300 H-186 A44 44 0 0 1 -230 256 V-256 A44 44 0 0 1 -186 -300 Z`;
const FOLD_PATH =
  'M100 -296 Q107 -293 113 -287 L217 -183 Q223 -177 226 -170 H134 A34 34 0 0 1 100 -204 Z';

function drawSheet(position: keyof typeof SHEET_TRANSFORMS, attributes: string): string {
  return `<path d="${SHEET_PATH}" transform="${SHEET_TRANSFORMS[position]}" ${attributes}/>`;
}

function drawSheetContent(houseColor: string, lineColor: string): string {
  return `
    <path d="M0 -164 L122 -64 V64 H46 V-14 H-46 V64 H-122 V-64 Z" fill="${houseColor}"
      stroke="${houseColor}" stroke-width="28" stroke-linejoin="round"/>
    <path d="M-118 144 H118 M-118 212 H30" stroke="${lineColor}" stroke-width="36"
      stroke-linecap="round"/>`;
}

function defineGradient(id: string, [top, bottom]: readonly [string, string]): string {
  return `<linearGradient id="${id}" x2="0" y2="1">
    <stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>`;
}

/** The sheets fan out to the left, so the front sheet sits right of the centre. */
function centerSheets(scale: number, content: string): string {
  return `<g transform="translate(${CENTER} ${CENTER}) scale(${scale}) translate(78 -4)">${content}</g>`;
}

export function drawBackground(palette: Palette, shape: 'square' | 'circle'): string {
  return `${defineGradient('background', palette.background)}
    <rect width="${CANVAS_PIXELS}" height="${CANVAS_PIXELS}" rx="${shape === 'circle' ? CENTER : 0}"
      fill="url(#background)"/>`;
}

/** Three versions of a building's document, the current one in front. */
export function drawSheets(palette: Palette, scale: number): string {
  return centerSheets(
    scale,
    `${defineGradient('front', palette.frontSheet)}
    <filter id="shadow" x="-30%" y="-30%" width="160%" height="160%" color-interpolation-filters="sRGB">
      <feDropShadow dx="-6" dy="14" stdDeviation="18" flood-color="${palette.shadow}"
        flood-opacity="${palette.shadowOpacity}"/>
    </filter>
    <g filter="url(#shadow)">${drawSheet('back', `fill="${palette.backSheet}"`)}</g>
    <g filter="url(#shadow)">${drawSheet('middle', `fill="${palette.middleSheet}"`)}</g>
    <g filter="url(#shadow)">${drawSheet('front', 'fill="url(#front)"')}</g>
    <path d="${FOLD_PATH}" fill="${palette.textLines}"/>
    ${drawSheetContent(palette.house, palette.textLines)}`,
  );
}

/** Android's themed icons use only the alpha channel, so gaps separate the sheets. */
export function drawSheetSilhouette(scale: number): string {
  const sheets = (['back', 'middle', 'front'] as const).map(
    (position) =>
      drawSheet(position, 'stroke="black" stroke-width="48"') + drawSheet(position, 'fill="white"'),
  );
  const maskContent = centerSheets(scale, sheets.join('') + drawSheetContent('black', 'black'));
  return `<mask id="sheets">${maskContent}</mask>
    <rect width="${CANVAS_PIXELS}" height="${CANVAS_PIXELS}" fill="white" mask="url(#sheets)"/>`;
}
