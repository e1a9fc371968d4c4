import type { ReactNode } from 'react';
import { deletePhotoPair, movePhotoPair } from '../../../commands/photoPairs';
import type { PhotoPair } from '../../../domain/photoPair';
import { commonMessages } from '../../../i18n/messages/common';
import { photoMessages } from '../../../i18n/messages/photos';
import { IconButton } from '../../components/IconButton';
import { useCommand } from '../../hooks/useCommand';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { ActionSheet } from '../../overlays/ActionSheet';
import { CommandDialog } from '../../overlays/CommandDialog';
import { useOverlay } from '../../overlays/OverlayProvider';
import { useToast } from '../../overlays/ToastProvider';
import { useProjectVersionPicker } from '../versions/useProjectVersionPicker';

/** Offers to edit, move or delete a pair that no snapshot holds. */
export function PhotoPairMenuButton({
  photoPair,
  onEdit,
}: {
  photoPair: PhotoPair;
  onEdit: () => void;
}): ReactNode {
  const services = useServices();
  const messages = useMessages(photoMessages);
  const common = useMessages(commonMessages);
  const { showOverlay } = useOverlay();
  const showToast = useToast();
  const moveCommand = useCommand(async (move: { photoPairId: string; versionId: string }) => {
    await movePhotoPair(services, move);
    showToast(messages.moved);
  });
  const showVersionPicker = useProjectVersionPicker(photoPair.projectId, {
    title: messages.move,
    selectedVersionId: photoPair.versionId,
    onSelect: (version) => moveCommand.run({ photoPairId: photoPair.id, versionId: version.id }),
  });

  function showDeleteDialog(): void {
    showOverlay(
      <CommandDialog
        title={messages.deleteTitle}
        body={messages.deleteBody}
        actionLabel={common.delete}
        isDestructive
        executeCommand={() => deletePhotoPair(services, photoPair.id)}
        successMessage={messages.deleted}
      />,
    );
  }

  function showActionSheet(): void {
    showOverlay(
      <ActionSheet
        title={photoPair.caption || messages.pairActions}
        actions={[
          { icon: 'pencil-outline', title: messages.edit, onPress: onEdit },
          { icon: 'swap-vertical', title: messages.move, onPress: showVersionPicker },
          {
            icon: 'trash-can-outline',
            title: common.delete,
            titleColor: 'error',
            onPress: showDeleteDialog,
          },
        ]}
      />,
    );
  }

  return (
    <IconButton
      icon="dots-vertical"
      label={messages.pairActions}
      color="secondaryText"
      onPress={showActionSheet}
    />
  );
}
