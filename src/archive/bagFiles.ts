import { ArchiveEntryError } from './archiveErrors';

export const PROJECT_JSON_PATH = 'data/project.json';
export const MANIFEST_PATH = 'manifest-sha256.txt';

/** The limit for each text file that a restore loads into memory. */
export const MAX_TEXT_FILE_BYTES = 64 * 1024 * 1024;

/** Resolves to the SHA-256 of `bytes` in lower-case hexadecimal. */
export type BytesHasher = (bytes: Uint8Array) => Promise<string>;

export interface ManifestEntry {
  sha256: string;
  path: string;
}

/** With two spaces as the separator, the manifest is also valid input for `sha256sum -c`. */
export function formatManifest(entries: readonly ManifestEntry[]): string {
  return entries.map(({ sha256, path }) => `${sha256}  ${path}\n`).join('');
}

/** Accepts the line endings, separators and letter cases of RFC 8493, and the `*` of `sha256sum -b`. */
export function parseManifest(text: string): ManifestEntry[] {
  return text.split(/\r\n|\r|\n/).flatMap((line, lineIndex) => {
    if (line.trim() === '') {
      return [];
    }
    const [, sha256, path] = /^([0-9a-f]{64})[ \t]+\*?(.+)$/i.exec(line.trim()) ?? [];
    if (sha256 === undefined || path === undefined) {
      const message = `line ${lineIndex + 1} is not a SHA-256 hash followed by a path`;
      throw new ArchiveEntryError('archive_invalid_data', MANIFEST_PATH, message);
    }
    return { sha256: sha256.toLowerCase(), path };
  });
}
