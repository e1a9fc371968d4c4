import { createProjectArchive } from '../../../commands/backup/createProjectArchive';
import { backupMessages } from '../../../i18n/messages/backup';
import { commonMessages } from '../../../i18n/messages/common';
import type { ExportedFile } from '../../../services/fileSharer';
import { Button } from '../../components/Button';
import { useCommand } from '../../hooks/useCommand';
import { useLongCommand, type LongCommand } from '../../hooks/useLongCommand';
import { useLanguage, useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { Dialog } from '../../overlays/Dialog';
import { useOverlay } from '../../overlays/OverlayProvider';

/** Writes the archive of the given project ID and shares it. Missing files are reported first. */
export function useShareArchive(): LongCommand<string> {
  const services = useServices();
  const language = useLanguage();
  const messages = useMessages(backupMessages);
  const common = useMessages(commonMessages);
  const { showOverlay, hideOverlay } = useOverlay();
  const shareCommand = useCommand((file: ExportedFile) => {
    hideOverlay();
    return services.fileSharer.shareFile(file);
  });
  return useLongCommand(async (progressOptions, projectId) => {
    const { file, missingFileCount } = await createProjectArchive(services, {
      projectId,
      language,
      ...progressOptions,
    });
    if (missingFileCount === 0) {
      shareCommand.run(file);
      return;
    }
    showOverlay(
      <Dialog
        title={messages.missingFiles(missingFileCount)}
        body={messages.missingFilesHint}
        action={<Button label={common.share} onPress={() => shareCommand.run(file)} />}
      />,
    );
  });
}
