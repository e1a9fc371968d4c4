const BUNDLE_BYTES_LIMIT = 6_000_000;

/** Metro writes source paths relative to the project root, with a leading slash. */
const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests)\/|^\/src\/.*\.test\.tsx?$/;

export interface Bundle {
  byteCount: number;
  /** The `sources` of its source map. */
  sources: string[];
}

/** Returns one message for each reason why `bundle` must not be released. */
export function findBundleViolations({ byteCount, sources }: Bundle): string[] {
  const violations = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `source ${source} is development code`);
  // Without this check, a change in Metro's path format would disable the previous one.
  if (!sources.includes(ENTRY_SOURCE)) {
    violations.push(`sources does not list ENTRY_SOURCE ${ENTRY_SOURCE}`);
  }
  if (byteCount >= BUNDLE_BYTES_LIMIT) {
    violations.push(`byteCount ${byteCount} is not below BUNDLE_BYTES_LIMIT ${BUNDLE_BYTES_LIMIT}`);
  }
  return violations;
}
