import { backupMessages } from '../../../i18n/messages/backup';
import type { BackupStatus } from '../../../queries/getProjectOverview';
import { useMessages } from '../../hooks/useMessages';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import type { ColorRole } from '../../theme/colors';

type BackupStatusFormatter = (status: BackupStatus | null) => {
  detail: string;
  detailColor: ColorRole;
};

/** Returns a function that gives the detail line of a list row for a project's last backup. */
export function useBackupStatusFormatter(): BackupStatusFormatter {
  const messages = useMessages(backupMessages);
  const { formatDateTime } = useTimeFormatter();
  return (status) => {
    if (status === null) {
      return { detail: messages.neverSaved, detailColor: 'warningText' };
    }
    const savedAt = formatDateTime(status.savedAt);
    const detail = status.hasChanged
      ? messages.savedAndChanged(savedAt)
      : messages.savedAndUnchanged(savedAt);
    if (status.missingFileCount > 0) {
      return {
        detail: `${detail}\n${messages.missingFiles(status.missingFileCount)}`,
        detailColor: 'warningText',
      };
    }
    return { detail, detailColor: status.hasChanged ? 'warningText' : 'secondaryText' };
  };
}
