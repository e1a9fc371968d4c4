import { hasErrorCode } from '../../../domain/errors';
import { commonMessages } from '../../../i18n/messages/common';
import type { ExportedFile } from '../../../services/fileSharer';
import { Button } from '../../components/Button';
import { useCommand, type Command } from '../../hooks/useCommand';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { ErrorCodeDialog } from '../../overlays/ErrorDialog';
import { useOverlay } from '../../overlays/OverlayProvider';

interface FileSharing {
  openCommand: Command<void>;
  shareCommand: Command<void>;
}

/** Passes a file to another app. When no viewer exists for it, opening offers to share it instead. */
export function useFileSharing(
  exportFile: () => Promise<ExportedFile> | ExportedFile,
): FileSharing {
  const { fileSharer } = useServices();
  const common = useMessages(commonMessages);
  const { showOverlay, hideOverlay } = useOverlay();
  const shareCommand = useCommand(async () => {
    hideOverlay();
    await fileSharer.shareFile(await exportFile());
  });
  const openCommand = useCommand(async () => {
    try {
      await fileSharer.openFile(await exportFile());
    } catch (error) {
      if (!hasErrorCode(error, 'viewer_unavailable')) {
        throw error;
      }
      showOverlay(
        <ErrorCodeDialog
          code="viewer_unavailable"
          action={<Button label={common.share} onPress={shareCommand.run} />}
        />,
      );
    }
  });
  return { openCommand, shareCommand };
}
