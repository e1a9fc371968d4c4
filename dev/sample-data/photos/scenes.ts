import { getCyclicItem } from '../getCyclicItem';
import {
  drawCircle,
  drawDefectMark,
  drawRectangle,
  drawShadow,
  drawSpeckledSurface,
  drawStroke,
  drawTape,
  drawTimber,
  drawWool,
  repeatShape,
  type RandomGenerator,
  type Rectangle,
} from './materials';

const CAVITY_COLOR = '#2e2218';

function drawInsulatedBays(getRandom: RandomGenerator, fill: string): string {
  return repeatShape(5, (index) => drawWool(getRandom, [index * 260 - 170, 0, 260, 720], fill));
}

function drawWallFrame(getRandom: RandomGenerator): string {
  const cable = `M0 590Q240 ${getRandom(610, 650)} 480 600T960 610`;
  return [
    repeatShape(4, (index) => drawTimber(getRandom, [index * 260 + 64, 0, 52, 720])),
    drawTimber(getRandom, [0, 0, 960, 110]),
    repeatShape(4, (index) => drawRectangle([index * 260 + 74, 70, 32, 90], 'url(#metal)')),
    repeatShape(4, (index) => drawStroke(`M${index * 260 + 90} 86v1m0 27v1m0 27v1`, '#39424b', 7)),
    drawStroke(cable, '#4d4a46', 13),
    drawStroke(cable, '#d9dadb', 9),
  ].join('');
}

function drawTapeBorder(getRandom: RandomGenerator, area: Rectangle, color: string): string {
  const [x, y, width, height] = area;
  const strips: Rectangle[] = [
    [x - 36, y + height - 24, width + 72, 48],
    [x - 24, y - 32, 48, height + 64],
    [x + width - 24, y - 32, 48, height + 64],
    [x - 40, y - 24, width + 80, 48],
  ];
  return strips.map((strip) => drawTape(getRandom, strip, color)).join('');
}

function drawInsulationGap(getRandom: RandomGenerator, isCorrected: boolean): string {
  const bays = drawInsulatedBays(getRandom, 'url(#pinkWool)');
  const frame = drawWallFrame(getRandom);
  if (isCorrected) {
    const infill = drawWool(getRandom, [370, 100, 220, 230], 'url(#yellowWool)');
    return bays + infill + frame + drawTape(getRandom, [344, 308, 272, 44], '#1f5fbf');
  }
  const edge = 'M370 270q40 70 90 40t70 10t60 -50';
  const gap = `<path d="${edge}V100H370z" fill="${CAVITY_COLOR}"/>`;
  return bays + gap + drawStroke(edge, '#f8dccf', 14) + frame + drawDefectMark(480, 235, 175);
}

function drawDuctSealing(getRandom: RandomGenerator, isCorrected: boolean): string {
  const wall = drawInsulatedBays(getRandom, 'url(#yellowWool)') + drawWallFrame(getRandom);
  const surround = isCorrected
    ? drawRectangle([365, 235, 230, 230], '#3a3f47') +
      drawTapeBorder(getRandom, [365, 235, 230, 230], '#17191d') +
      drawCircle(480, 350, 84, '#eceae4')
    : `<path d="M378 262l70 -34l84 10l50 42l-6 96l6 64l-70 36l-92 -12l-42 -58l10 -70z" fill="${CAVITY_COLOR}"/>` +
      drawStroke('M404 318a82 82 0 0 1 112 -42', '#eaf6ff', 9) +
      drawDefectMark(480, 355, 195);
  const duct = repeatShape(
    6,
    (index) =>
      drawCircle(480 + index * 4, 350 + index * 6, 70 + index, '#66717c') +
      drawCircle(480 + index * 4, 351 + index * 6, 68 + index, 'url(#metal)'),
  );
  const bore = drawCircle(500, 381, 64, '#47515b') + drawCircle(493, 371, 48, '#242a30');
  return wall + surround + duct + bore;
}

function drawWindowTaping(getRandom: RandomGenerator, isCorrected: boolean): string {
  const frameArea: Rectangle = [230, 160, 500, 390];
  const scene = [
    drawInsulatedBays(getRandom, 'url(#pinkWool)'),
    drawRectangle([200, 130, 560, 450], CAVITY_COLOR),
    drawTimber(getRandom, [200, 70, 560, 76]),
    drawTimber(getRandom, [200, 568, 560, 60]),
    drawTimber(getRandom, [146, 0, 68, 720]),
    drawTimber(getRandom, [748, 0, 68, 720]),
    drawRectangle(frameArea, '#f4f5f4'),
    drawRectangle([274, 204, 412, 302], '#8d969c'),
    drawRectangle([280, 210, 400, 290], 'url(#sky)'),
    repeatShape(9, (index) =>
      drawCircle(320 + index * 40, getRandom(425, 460), 38, index % 2 ? '#6f9a68' : '#86ad78'),
    ),
    '<path d="M530 400h120v100H530z" fill="#ece4d6"/><path d="M514 402l76 -54l76 54z" fill="#5d6672"/>',
    drawRectangle([280, 470, 400, 30], '#9aa39a'),
    '<path d="M350 210h70L300 500h-20V380zM590 210h30L500 500h-30z" fill="#fff" fill-opacity="0.22"/>',
    drawShadow([466, 204, 24, 290]),
    drawRectangle([466, 200, 28, 310], '#f4f5f4'),
    drawRectangle([474, 330, 12, 56], 'url(#metal)'),
  ].join('');
  if (isCorrected) {
    return scene + drawTapeBorder(getRandom, frameArea, '#1f5fbf');
  }
  const daylight = drawStroke('M739 400V559H600', '#f2faff', 6);
  return scene + daylight + drawDefectMark(705, 520, 125);
}

function drawPipe(x: number, isLagged: boolean): string {
  const laggingHeight = isLagged ? 830 : 270;
  return [
    drawShadow([x - 14, 0, 50, 820]),
    drawRectangle([x - 20, 0, 40, 830], 'url(#copper)'),
    drawRectangle([x - 27, 630, 54, 44], 'url(#copper)'),
    drawRectangle([x - 32, 430, 64, 84], 'url(#metal)'),
    drawRectangle([x - 46, 0, 92, laggingHeight], 'url(#lagging)'),
    repeatShape(isLagged ? 4 : 1, (index) =>
      drawRectangle([x - 47, 190 + index * 180, 94, 30], 'url(#metal)'),
    ),
  ].join('');
}

function drawPipeLagging(getRandom: RandomGenerator, isCorrected: boolean): string {
  return [
    drawSpeckledSurface(getRandom, [0, 0, 720, 800], 'url(#concrete)'),
    drawSpeckledSurface(getRandom, [0, 800, 720, 160], '#83847f'),
    drawStroke('M0 360H720M0 800H720', '#55564f', 3, 0.4),
    drawStroke('M110 250h1M610 250h1M110 690h1M610 690h1', '#6c6d68', 24),
    drawPipe(270, isCorrected),
    drawPipe(440, isCorrected),
    drawStroke('M270 472h-96', '#c92a22', 22) + drawCircle(270, 472, 15, 'url(#metal)'),
    drawStroke('M440 472h96', '#1f5fbf', 22) + drawCircle(440, 472, 15, 'url(#metal)'),
    drawTimber(getRandom, [0, 0, 720, 130]),
    isCorrected ? '' : drawDefectMark(355, 520, 245),
  ].join('');
}

function drawFloorInsulation(getRandom: RandomGenerator, isCorrected: boolean): string {
  const boards = repeatShape(3, (index) =>
    drawSpeckledSurface(getRandom, [0, index * 240, 960, 240], 'url(#foamBoard)'),
  );
  const joists = [
    repeatShape(2, (index) => drawTimber(getRandom, [220 + index * 460, 0, 60, 720])),
    repeatShape(2, (index) => drawTimber(getRandom, [0, 180 + index * 300, 960, 60])),
    drawStroke(
      'M240 210h1m20 0h1M700 210h1m20 0h1M240 510h1m20 0h1M700 510h1m20 0h1',
      '#4c545c',
      8,
    ),
    drawShadow([0, 590, 560, 28]),
    drawRectangle([0, 590, 560, 32], '#f7cf2e'),
    drawStroke(
      repeatShape(46, (index) => `M${index * 12} 591v${index % 5 ? 9 : 19}`),
      '#222',
      1.5,
    ),
  ].join('');
  if (isCorrected) {
    return boards + joists + drawTapeBorder(getRandom, [280, 240, 400, 240], '#f3f1ea');
  }
  const droppedBoard = `<path d="M280 240H590L540 440L280 480z" fill="#6fa3bf"/>`;
  const gap = drawRectangle([280, 240, 400, 240], CAVITY_COLOR) + droppedBoard;
  return boards + gap + joists + drawDefectMark(590, 365, 165);
}

/** Each scene draws its unchanged parts first, so that both sides get the same random texture. */
export const SCENES = {
  insulationGap: { width: 960, height: 720, drawScene: drawInsulationGap },
  ductSealing: { width: 960, height: 720, drawScene: drawDuctSealing },
  windowTaping: { width: 960, height: 720, drawScene: drawWindowTaping },
  pipeLagging: { width: 720, height: 960, drawScene: drawPipeLagging },
  floorInsulation: { width: 960, height: 720, drawScene: drawFloorInsulation },
};

export type SceneName = keyof typeof SCENES;

const SCENE_NAMES = Object.keys(SCENES) as SceneName[];

/** Cycles through the scenes. */
export function getSceneName(index: number): SceneName {
  return getCyclicItem(SCENE_NAMES, index);
}
