import { parseArgs } from 'node:util';
import { startPreviewServer } from '../browser/startPreviewServer';
import { captureScreenshots, type Screenshot } from './captureScreenshots';
import { selectScreenshots } from './selectScreenshots';
import { DEFAULT_VARIANT_NAMES } from './variants';

const USAGE =
  'Usage: npm run screenshots -- --output-directory DIR [--states REGEX] [--variants NAME,NAME]';

interface Options {
  outputDirectory: string;
  screenshots: Screenshot[];
}

function parseOptions(): Options {
  const { values } = parseArgs({
    options: {
      'output-directory': { type: 'string' },
      states: { type: 'string', default: '' },
      variants: { type: 'string', default: DEFAULT_VARIANT_NAMES.join(',') },
    },
  });
  if (!values['output-directory']) {
    throw new Error('--output-directory is required');
  }
  return {
    outputDirectory: values['output-directory'],
    screenshots: selectScreenshots(new RegExp(values.states), values.variants.split(',')),
  };
}

async function writeScreenshots({ outputDirectory, screenshots }: Options): Promise<void> {
  const server = await startPreviewServer({ mode: 'production' });
  let failedCount = 0;
  try {
    await captureScreenshots(screenshots, {
      previewUrl: server.url,
      outputDirectory,
      onCaptured({ name }, failures) {
        failedCount += failures.length > 0 ? 1 : 0;
        console.log(`${failures.length > 0 ? 'FAIL' : 'ok  '} ${name}`);
        failures.forEach((failure) => console.error(`     ${name}: ${failure}`));
      },
    });
  } finally {
    await server.stop();
  }
  console.log(`${screenshots.length} screenshots in ${outputDirectory}, ${failedCount} failed`);
  process.exitCode = failedCount > 0 ? 1 : 0;
}

try {
  void writeScreenshots(parseOptions());
} catch (error) {
  console.error(`${String(error)}\n${USAGE}`);
  process.exitCode = 2;
}
