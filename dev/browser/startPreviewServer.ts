import { once } from 'node:events';
import { mkdtempDisposable, readdir, readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo, startMetro, type ExpoCommand } from './expoCli';

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

type PreviewServerOptions =
  /** Metro, with React's warnings and Fast Refresh. */
  | { mode: 'development'; preferredPort?: number }
  /** A minified export, which later source edits do not affect. */
  | { mode: 'production' };

const PREVIEW_DIRECTORY = 'dev/preview';

const PREVIEW_PROCESS_OPTIONS: Omit<ExpoCommand, 'args'> = {
  env: { EXPO_UNSTABLE_HEADLESS: '1' },
  stdio: ['ignore', 'ignore', 'inherit'],
};

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css; charset=utf-8',
  '.ico': 'image/x-icon',
};

/** Returns the content of each exported file by its URL path. */
async function exportPreview(): Promise<Map<string, Buffer>> {
  await using outputDirectory = await mkdtempDisposable(path.join(tmpdir(), 'preview-'));
  await runExpo({
    ...PREVIEW_PROCESS_OPTIONS,
    args: ['export', '--platform', 'web', '--output-dir', outputDirectory.path, PREVIEW_DIRECTORY],
  });
  const entries = await readdir(outputDirectory.path, { recursive: true, withFileTypes: true });
  const files = new Map<string, Buffer>();
  for (const { parentPath, name } of entries.filter((entry) => entry.isFile())) {
    const filePath = path.join(parentPath, name);
    const segments = path.relative(outputDirectory.path, filePath).split(path.sep);
    files.set(encodeURI(`/${segments.join('/')}`), await readFile(filePath));
  }
  return files;
}

async function serveFiles(files: ReadonlyMap<string, Buffer>): Promise<PreviewServer> {
  const server = createServer((request, response) => {
    const [requestPath = '/'] = request.url?.split('?') ?? [];
    const filePath = requestPath === '/' ? '/index.html' : requestPath;
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    response.writeHead(files.has(filePath) ? 200 : 404, { 'Content-Type': contentType });
    response.end(files.get(filePath));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Serves the browser preview on a free loopback port. */
export async function startPreviewServer(options: PreviewServerOptions): Promise<PreviewServer> {
  if (options.mode === 'production') {
    return serveFiles(await exportPreview());
  }
  const args = [PREVIEW_DIRECTORY, '--localhost'];
  return startMetro({ ...PREVIEW_PROCESS_OPTIONS, args }, options.preferredPort);
}
