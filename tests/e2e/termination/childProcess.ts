import { once } from 'node:events';
import { writeSync } from 'node:fs';
import { interceptServices } from '../../../dev/fakes/interceptServices';
import { createNodePlatform } from '../../../dev/node/createNodePlatform';
import { startApp } from '../../../src/commands/startApp';
import { runSteps } from './workload';

export interface ChildOptions {
  rootDirectory: string;
  inputDirectory: string;
  /** The I/O operation before which this process asks its parent for SIGKILL. */
  operationIndex: number;
  /** When false, the workload continues, so the signal can arrive inside an operation. */
  waitsForSignal: boolean;
}

function writeLine(line: 'acknowledge' | 'kill') {
  writeSync(process.stdout.fd, `${line}\n`);
}

async function runWorkload({
  rootDirectory,
  inputDirectory,
  operationIndex,
  waitsForSignal,
}: ChildOptions) {
  // Reading stdin keeps this process alive until the signal arrives or the parent exits.
  const parentExit = once(process.stdin.resume(), 'end');
  const { platformServices, pickedDirectory } = await createNodePlatform(rootDirectory);
  let operationCount = 0;
  const { services } = await startApp(
    interceptServices(platformServices, async () => {
      if (operationCount++ === operationIndex) {
        writeLine('kill');
        if (waitsForSignal) {
          await parentExit;
        }
      }
    }),
  );
  await runSteps({ services, inputDirectory, pickedDirectory }, 0, () => writeLine('acknowledge'));
}

void runWorkload(JSON.parse(process.argv[2]));
