import { findBundleViolations } from './findBundleViolations';

const SOURCES = ['/index.ts', '/src/App.tsx', '/node_modules/expo/src/dev/index.ts'];

test('accepts a bundle of production code below the size limit', () => {
  expect(findBundleViolations({ byteCount: 5_999_999, sources: SOURCES })).toEqual([]);
});

test('rejects a bundle of 6 MB', () => {
  expect(findBundleViolations({ byteCount: 6_000_000, sources: SOURCES })).toEqual([
    'byteCount 6000000 is not below BUNDLE_BYTES_LIMIT 6000000',
  ]);
});

test.each(['/dev/fakes/fakeDevice.ts', '/tests/support/builders.ts', '/src/App.test.tsx'])(
  'rejects a bundle that contains %s',
  (source) => {
    expect(findBundleViolations({ byteCount: 1, sources: [...SOURCES, source] })).toEqual([
      `source ${source} is development code`,
    ]);
  },
);

test('rejects source paths in an unknown format', () => {
  expect(findBundleViolations({ byteCount: 1, sources: ['/home/app/index.ts'] })).toEqual([
    'sources does not list ENTRY_SOURCE /index.ts',
  ]);
});
