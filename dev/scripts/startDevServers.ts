import { startMetro } from '../browser/expoCli';
import { startPreviewServer } from '../browser/startPreviewServer';

const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;

/** Both servers are terminated when this process exits. */
async function startDevServers(): Promise<void> {
  const previewServer = await startPreviewServer({
    mode: 'development',
    preferredPort: PREVIEW_PORT,
  });
  // Expo shows its QR code and reads keys, Ctrl-C included, only when it owns the terminal.
  const phoneServer = await startMetro(
    { args: process.argv.slice(2), env: { APP_VARIANT: 'development' }, stdio: 'inherit' },
    PHONE_PORT,
  );
  console.log(`\nMetro for the phone: ${phoneServer.url}`);
  console.log(`Browser preview:     ${previewServer.url}\n`);
  process.exit(await phoneServer.exitCode);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => process.exit());
}

startDevServers().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
