import { Platform } from 'react-native';
import { createFakePlatform, type FakePlatformOptions } from '../../dev/fakes/createFakePlatform';
import { startApp } from '../../src/commands/startApp';

/** Starts the app's services on a new simulated phone that picks files as `Platform.OS` does. */
export async function createTestContext(options?: FakePlatformOptions) {
  const { platformServices, fakes } = await createFakePlatform(options);
  fakes.documentPicker.returnsTemporaryCopies = Platform.OS === 'ios';
  const { services } = await startApp(platformServices);
  return { services, platformServices, fakes };
}

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;

/** Simulates a new process on the same phone. */
export async function restartTestContext(context: TestContext): Promise<TestContext> {
  const { services } = await startApp(context.platformServices);
  return { ...context, services };
}

export function selectRows({ fakes }: TestContext, sql: string) {
  return fakes.database.getAllAsync<Record<string, unknown>>(sql, []);
}
