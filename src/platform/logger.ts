import type { Logger } from '../services/device';

export const logger: Logger = {
  logError: (message, error) => console.error(message, error),
};
