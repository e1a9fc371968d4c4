import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
const POLL_INTERVAL_MILLISECONDS = 200;

export interface ExpoCommand {
  args: string[];
  env: Record<string, string>;
  stdio: StdioOptions;
}

export interface MetroServer {
  url: string;
  /** Resolves when the process ends, to its exit code, or to null if a signal ended it. */
  exitCode: Promise<number | null>;
  stop(): Promise<void>;
}

/** Runs the Expo CLI offline. The child is terminated when this process exits. */
function spawnExpo({ args, env, stdio }: ExpoCommand): ChildProcess {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio,
  });
  const terminateChild = (): void => void child.kill();
  process.once('exit', terminateChild);
  child.once('exit', () => process.off('exit', terminateChild));
  return child;
}

async function waitForExit(child: ChildProcess): Promise<number | null> {
  await once(child, 'exit');
  return child.exitCode;
}

export async function runExpo(command: ExpoCommand): Promise<void> {
  const exitCode = await waitForExit(spawnExpo(command));
  if (exitCode !== 0) {
    throw new Error(`expo ${command.args.join(' ')} ended with exitCode ${exitCode}`);
  }
}

/** Binds and releases `port`, and returns its number. Port 0 selects any free port. */
async function probePort(port: number): Promise<number> {
  await using server = createServer().listen(port, 'localhost');
  await once(server, 'listening');
  return (server.address() as AddressInfo).port;
}

function isMetroReady(url: string): Promise<boolean> {
  return fetch(`${url}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Runs `expo start` on `preferredPort`, or on a free port, and resolves once it answers requests. */
export async function startMetro(command: ExpoCommand, preferredPort = 0): Promise<MetroServer> {
  const port = await probePort(preferredPort).catch(() => probePort(0));
  const url = `http://localhost:${port}`;
  const child = spawnExpo({ ...command, args: ['start', ...command.args, '--port', String(port)] });
  const exitCode = waitForExit(child);
  while (!(await isMetroReady(url))) {
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new Error(`expo start ended with exitCode ${child.exitCode} before serving ${url}`);
    }
    await setTimeout(POLL_INTERVAL_MILLISECONDS);
  }
  return {
    url,
    exitCode,
    async stop() {
      child.kill();
      await exitCode;
    },
  };
}
