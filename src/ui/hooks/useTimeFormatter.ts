import { createTimeFormatter, type TimeFormatter } from '../../i18n/formatters';
import { useLanguage } from './useMessages';
import { useServices } from './useServices';

export function useTimeFormatter(): TimeFormatter {
  return createTimeFormatter(useLanguage(), useServices().clock.getTimestamp());
}
