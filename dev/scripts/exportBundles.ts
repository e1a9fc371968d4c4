import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { findBundleViolations, type Bundle } from './findBundleViolations';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist');
const PLATFORMS = ['ios', 'android'] as const;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function readBundle(platform: Platform): Bundle {
  const { fileMetadata } = readJson<ExportMetadata>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { sources } = readJson<Pick<Bundle, 'sources'>>(`${bundlePath}.map`);
  return { byteCount: statSync(bundlePath).size, sources };
}

execSync('expo export --platform ios --platform android --source-maps', {
  cwd: PROJECT_ROOT,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: 'inherit',
});

for (const platform of PLATFORMS) {
  const bundle = readBundle(platform);
  const megabytes = (bundle.byteCount / 1_000_000).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode, ${bundle.sources.length} modules`);
  for (const violation of findBundleViolations(bundle)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
