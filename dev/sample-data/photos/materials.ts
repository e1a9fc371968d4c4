/** Returns a pseudorandom integer from `min` to `max`, inclusive. */
export type RandomGenerator = (min: number, max: number) => number;

export type Rectangle = readonly [x: number, y: number, width: number, height: number];

/** A linear congruential generator, whose sequence depends only on `seed`. */
export function createRandomGenerator(seed: number): RandomGenerator {
  let state = Math.imul(seed + 1, 0x9e3779b1) >>> 0;
  return (min, max) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return min + Math.floor((state / 2 ** 32) * (max - min + 1));
  };
}

function defineGradient(id: string, axis: 'x' | 'y', colors: readonly string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  const direction = axis === 'x' ? 'x2="1" y2="0"' : 'x2="0" y2="1"';
  return `<linearGradient id="${id}" ${direction}>${stops.join('')}</linearGradient>`;
}

export const MATERIAL_GRADIENTS = [
  defineGradient('pinkWool', 'x', ['#c98b7c', '#efbfae', '#f6d0c0', '#eab5a4', '#c08072']),
  defineGradient('yellowWool', 'x', ['#bb9a45', '#e9cf7c', '#f3df9a', '#e4c772', '#b3913f']),
  defineGradient('timber', 'x', ['#e8c896', '#dfba82', '#cfa569']),
  defineGradient('metal', 'x', ['#6f7a85', '#eef2f5', '#b4bec7', '#5d6771']),
  defineGradient('copper', 'x', ['#7d3f1d', '#f0b088', '#bd6d3b', '#6d3518']),
  defineGradient('lagging', 'x', ['#24282e', '#5d656f', '#3e444c', '#1c1f24']),
  defineGradient('foamBoard', 'y', ['#b5dbee', '#8fc3de']),
  defineGradient('concrete', 'y', ['#c4c4be', '#a3a49f']),
  defineGradient('sky', 'y', ['#7db4e6', '#e2f0fa']),
].join('');

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

export function drawRectangle([x, y, width, height]: Rectangle, fill: string, opacity = 1): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function drawStroke(pathData: string, color: string, width: number, opacity = 1): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawShadow([x, y, width, height]: Rectangle): string {
  return repeatShape(3, (index) =>
    drawRectangle([x - index, y, width + 5 + index * 6, height + 5 + index * 5], '#2b1a0c', 0.11),
  );
}

/** Returns path data that starts `createSegment` at random points, one for each `areaPerSegment`. */
function scatterSegments(
  getRandom: RandomGenerator,
  [x, y, width, height]: Rectangle,
  areaPerSegment: number,
  createSegment: () => string,
): string {
  return repeatShape(
    Math.ceil((width * height) / areaPerSegment),
    () => `M${getRandom(x, x + width)} ${getRandom(y, y + height)}${createSegment()}`,
  );
}

export function drawWool(getRandom: RandomGenerator, area: Rectangle, fill: string): string {
  const createFibre = (): string =>
    `q${getRandom(-8, 8)} ${getRandom(-7, 7)} ${getRandom(-20, 20)} ${getRandom(-5, 5)}`;
  return [
    drawRectangle(area, fill),
    drawStroke(scatterSegments(getRandom, area, 700, createFibre), '#7a4630', 1.5, 0.16),
    drawStroke(scatterSegments(getRandom, area, 700, createFibre), '#fff', 1.5, 0.35),
  ].join('');
}

export function drawSpeckledSurface(
  getRandom: RandomGenerator,
  area: Rectangle,
  fill: string,
): string {
  const createSpeck = (): string => `h${getRandom(1, 3)}`;
  return [
    drawRectangle(area, fill),
    drawStroke(scatterSegments(getRandom, area, 1800, createSpeck), '#26303a', 3, 0.14),
    drawStroke(scatterSegments(getRandom, area, 1800, createSpeck), '#fff', 2, 0.3),
  ].join('');
}

export function drawTimber(getRandom: RandomGenerator, area: Rectangle): string {
  const [x, y, width, height] = area;
  const grain = repeatShape(7, () =>
    height > width
      ? `M${getRandom(x + 5, x + width - 5)} ${y}q${getRandom(-9, 9)} ${height / 2} 0 ${height}`
      : `M${x} ${getRandom(y + 5, y + height - 5)}q${width / 2} ${getRandom(-9, 9)} ${width} 0`,
  );
  const knotX = getRandom(x + 14, x + width - 14);
  const knotY = getRandom(y + 14, y + height - 14);
  return [
    drawShadow(area),
    drawRectangle(area, 'url(#timber)'),
    drawStroke(grain, '#9a6a32', 1.5, 0.35),
    drawCircle(knotX, knotY, 9, '#c2935a'),
    drawCircle(knotX, knotY, 5, '#8f5f2e'),
  ].join('');
}

export function drawTape(getRandom: RandomGenerator, area: Rectangle, color: string): string {
  const createCrease = (): string => `l${getRandom(-12, 12)} ${getRandom(-12, 12)}`;
  const creases = scatterSegments(getRandom, area, 900, createCrease);
  return drawRectangle(area, color, 0.96) + drawStroke(creases, '#fff', 1.5, 0.16);
}

/** Draws the spray-painted ring with which an inspector marks a defect. */
export function drawDefectMark(x: number, y: number, radius: number): string {
  const ring = `M${x - radius} ${y}a${radius} ${radius * 0.9} 0 1 1 ${radius * 2} 0a${radius} ${radius * 0.9} 0 1 1 ${-radius * 1.9} -24`;
  return drawStroke(ring, '#f0342b', 16, 0.25) + drawStroke(ring, '#e52a20', 7, 0.9);
}
