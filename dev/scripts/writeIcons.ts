import path from 'node:path';
import sharp from 'sharp';
import { CANVAS_PIXELS, drawBackground, drawSheets, drawSheetSilhouette } from '../icons/artwork';
import { DARK_ICON, DARK_SPLASH, LIGHT_ICON, LIGHT_SPLASH, TINTED_ICON } from '../icons/palettes';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets');

/** Keeps the sheets inside the safe zone of an adaptive icon: a 66 dp circle on a 108 dp canvas. */
const ADAPTIVE_SCALE = 0.62;
const IOS_SCALE = 1.08;
const SPLASH_SCALE = 0.96;

const IMAGES = {
  'icon.png': drawBackground(LIGHT_ICON, 'square') + drawSheets(LIGHT_ICON, IOS_SCALE),
  // iOS draws its own background behind the dark icon.
  'icon-dark.png': drawSheets(DARK_ICON, IOS_SCALE),
  'icon-tinted.png': drawBackground(TINTED_ICON, 'square') + drawSheets(TINTED_ICON, IOS_SCALE),
  'adaptive-background.png': drawBackground(LIGHT_ICON, 'square'),
  'adaptive-foreground.png': drawSheets(LIGHT_ICON, ADAPTIVE_SCALE),
  'adaptive-monochrome.png': drawSheetSilhouette(ADAPTIVE_SCALE),
  'splash.png': drawBackground(LIGHT_SPLASH, 'circle') + drawSheets(LIGHT_SPLASH, SPLASH_SCALE),
  'splash-dark.png': drawBackground(DARK_SPLASH, 'circle') + drawSheets(DARK_SPLASH, SPLASH_SCALE),
};

async function writeIcons(): Promise<void> {
  for (const [fileName, content] of Object.entries(IMAGES)) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_PIXELS}" height="${CANVAS_PIXELS}">${content}</svg>`;
    const image = sharp(Buffer.from(svg));
    // The App Store rejects a primary icon that has an alpha channel.
    if ((await image.stats()).isOpaque) {
      image.removeAlpha();
    }
    await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
    console.log(`assets/${fileName}`);
  }
}

void writeIcons();
