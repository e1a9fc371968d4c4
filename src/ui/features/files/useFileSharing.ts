import { commonMessages } from '../../../i18n/messages/common';
import type { ExportedFile } from '../../../services/fileSharer';
import { useCommand, type Command } from '../../hooks/useCommand';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import type { ErrorActions } from '../../overlays/ErrorDialog';

interface FileSharing {
  openCommand: Command<void>;
  shareCommand: Command<void>;
}

/** Passes a file to another app. When no viewer exists for it, opening offers to share it instead. */
export function useFileSharing(
  exportFile: () => Promise<ExportedFile> | ExportedFile,
  errorActions?: ErrorActions,
): FileSharing {
  const { fileSharer } = useServices();
  const common = useMessages(commonMessages);
  const shareCommand = useCommand(async () => fileSharer.shareFile(await exportFile()), {
    errorActions,
  });
  const openCommand = useCommand(async () => fileSharer.openFile(await exportFile()), {
    errorActions: {
      ...errorActions,
      viewer_unavailable: { label: common.share, onPress: shareCommand.run },
    },
  });
  return { openCommand, shareCommand };
}
