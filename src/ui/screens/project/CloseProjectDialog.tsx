import { useState, type ReactNode } from 'react';
import { closeProject } from '../../../commands/projects';
import { backupMessages } from '../../../i18n/messages/backup';
import { projectMessages } from '../../../i18n/messages/project';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ChoiceRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useDeviceEffect } from '../../hooks/useDeviceEffect';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { CommandDialog } from '../../overlays/CommandDialog';
import { Dialog } from '../../overlays/Dialog';
import { useOverlay } from '../../overlays/OverlayProvider';

function BackupOfferDialog({ onBackUp }: { onBackUp: () => void }): ReactNode {
  const { close } = useMessages(projectMessages);
  const backup = useMessages(backupMessages);
  const { hideOverlay } = useOverlay();

  function acceptOffer(): void {
    hideOverlay();
    onBackUp();
  }

  return (
    <Dialog
      title={close.backupTitle}
      body={close.backupBody}
      dismissLabel={close.later}
      action={<Button label={backup.backUp} onPress={acceptOffer} />}
    />
  );
}

interface CloseProjectDialogProps {
  projectId: string;
  onBackUp: () => void;
}

/** The second close dialog. Its button needs the checkbox, so a double tap cannot pass both dialogs. */
export function CloseProjectDialog({ projectId, onBackUp }: CloseProjectDialogProps): ReactNode {
  const services = useServices();
  const { close } = useMessages(projectMessages);
  const { showOverlay } = useOverlay();
  const runDeviceEffect = useDeviceEffect();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  return (
    <CommandDialog
      title={close.finalTitle}
      actionLabel={close.action}
      isDestructive
      isActionDisabled={!isAcknowledged}
      executeCommand={() => closeProject(services, projectId)}
      successMessage={close.done}
      onSuccess={() => {
        runDeviceEffect((device) => device.playSuccessHaptic());
        showOverlay(<BackupOfferDialog onBackUp={onBackUp} />);
      }}
    >
      <Text color="secondaryText">{close.finalBody}</Text>
      <CardList isRecessed>
        <ChoiceRow
          role="checkbox"
          title={close.acknowledgement}
          isChecked={isAcknowledged}
          onPress={() => setIsAcknowledged(!isAcknowledged)}
        />
      </CardList>
    </CommandDialog>
  );
}
