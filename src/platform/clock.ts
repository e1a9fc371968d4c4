import { createTimestamp } from '../domain/timestamp';
import type { Clock } from '../services/device';

export const clock: Clock = {
  getTimestamp() {
    const now = new Date();
    return createTimestamp(now.getTime(), -now.getTimezoneOffset());
  },
};
