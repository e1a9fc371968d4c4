import type { PhotoSide } from '../../../src/domain/photoPair';
import { createRandomGenerator, drawRectangle, MATERIAL_GRADIENTS } from './materials';
import { SCENES, type SceneName } from './scenes';

export interface PhotoIllustration {
  scene: SceneName;
  side: PhotoSide;
  /** Seeds the texture and the camera position. Each integer gives a different image. */
  variant: number;
}

const LIGHTING_GRADIENT = `<radialGradient id="lighting" cx="0.45" cy="0.4" r="0.8">
  <stop offset="0" stop-color="#fff6e0" stop-opacity="0.1"/>
  <stop offset="0.5" stop-color="#5a4630" stop-opacity="0.03"/>
  <stop offset="1" stop-color="#140c04" stop-opacity="0.45"/>
</radialGradient>`;

/** Illustrates a site defect (`side` before) or its correction (`side` after). */
export function createPhotoSvg({ scene, side, variant }: PhotoIllustration): string {
  const { width, height, drawScene } = SCENES[scene];
  const getRandom = createRandomGenerator(variant);
  const shapes = drawScene(getRandom, side === 'after');
  // The minimum scale keeps the scene's edges outside the image at the maximum rotation and shift.
  const cameraTransform = [
    `translate(${width / 2 + getRandom(-12, 12)} ${height / 2 + getRandom(-12, 12)})`,
    `rotate(${getRandom(-20, 20) / 10})`,
    `scale(${getRandom(109, 116) / 100})`,
    `translate(${-width / 2} ${-height / 2})`,
  ].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <defs>${MATERIAL_GRADIENTS}${LIGHTING_GRADIENT}</defs>
    <g transform="${cameraTransform}">${shapes}</g>
    ${drawRectangle([0, 0, width, height], 'url(#lighting)')}
  </svg>`;
}
