import type { ReactNode } from 'react';
import { addPhotosToRecord } from '../../../commands/addPhotosToRecord';
import { photoMessages } from '../../../i18n/messages/photos';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { CommandDialog } from '../../overlays/CommandDialog';

interface AddToRecordDialogProps {
  versionIds: readonly string[];
  pairCount: number;
  onSuccess?: () => void;
}

export function AddToRecordDialog({
  versionIds,
  pairCount,
  onSuccess,
}: AddToRecordDialogProps): ReactNode {
  const services = useServices();
  const messages = useMessages(photoMessages);
  return (
    <CommandDialog
      title={messages.addToRecordTitle(pairCount)}
      body={messages.addToRecordBody}
      actionLabel={messages.addToRecord}
      executeCommand={() => addPhotosToRecord(services, versionIds)}
      successMessage={messages.addedToRecord}
      onSuccess={onSuccess}
    />
  );
}
