import { repairFile } from '../../../commands/repairFile';
import { versionMessages } from '../../../i18n/messages/versions';
import { useCommand, type Command } from '../../hooks/useCommand';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../overlays/ToastProvider';

/** Lets the user pick the missing file `sha256` again, from their documents or photo library. */
export function useRepairFile(sha256: string): Command<'documents' | 'library'> {
  const services = useServices();
  const messages = useMessages(versionMessages);
  const showToast = useToast();
  return useCommand(async (source) => {
    const pickedFile =
      source === 'library'
        ? await services.photoPicker.pickPhoto(source)
        : await services.documentPicker.pickDocument();
    if (pickedFile !== null) {
      await repairFile(services, { sha256, pickedFile });
      showToast(messages.repaired);
    }
  });
}
