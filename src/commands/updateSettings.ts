import { upsertSettings } from '../database/settings';
import type { Settings } from '../domain/settings';
import type { Services } from '../services/services';
import { executeWrite } from './support/executeWrite';

export function updateSettings(services: Services, settings: Settings): Promise<void> {
  return executeWrite(services, (transaction) => upsertSettings(transaction, settings));
}
