import type { ReactNode } from 'react';
import { deleteDraft } from '../../../commands/versions';
import { commonMessages } from '../../../i18n/messages/common';
import { versionMessages } from '../../../i18n/messages/versions';
import type { VersionDetail } from '../../../queries/getVersionDetail';
import { CardList } from '../../components/Card';
import { ActionRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { CommandDialog } from '../../overlays/CommandDialog';
import { useOverlay } from '../../overlays/OverlayProvider';

export function DraftActions({
  detail: { version, photoPairs },
}: {
  detail: VersionDetail;
}): ReactNode {
  const services = useServices();
  const navigation = useAppNavigation();
  const messages = useMessages(versionMessages);
  const common = useMessages(commonMessages);
  const { showOverlay } = useOverlay();

  function showDeleteDialog(): void {
    showOverlay(
      <CommandDialog
        title={messages.delete.title(version.versionNo)}
        body={messages.delete.body(version.versionNo)}
        actionLabel={common.delete}
        isDestructive
        executeCommand={() => deleteDraft(services, version.id)}
        successMessage={messages.delete.done}
        onSuccess={navigation.goBack}
      >
        {photoPairs.length > 0 && (
          <Notice
            tone="warning"
            icon="image-multiple-outline"
            title={messages.delete.pairWarning(photoPairs.length)}
          />
        )}
      </CommandDialog>,
    );
  }

  return (
    <CardList>
      <ActionRow
        icon="pencil-outline"
        title={messages.editMemo}
        onPress={() => navigation.navigate('EditMemo', { versionId: version.id })}
      />
      <ActionRow
        icon="trash-can-outline"
        title={messages.delete.action}
        titleColor="error"
        onPress={showDeleteDialog}
      />
    </CardList>
  );
}
