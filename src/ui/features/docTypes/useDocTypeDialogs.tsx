import { addDocType, deleteDocType, renameDocType } from '../../../commands/docTypes';
import type { DocType } from '../../../domain/docType';
import { commonMessages } from '../../../i18n/messages/common';
import { docTypeMessages } from '../../../i18n/messages/docTypes';
import type { DocTypeSummary, ProjectOverview } from '../../../queries/getProjectOverview';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { ActionSheet } from '../../overlays/ActionSheet';
import { CommandDialog } from '../../overlays/CommandDialog';
import { ErrorCodeDialog } from '../../overlays/ErrorDialog';
import { useOverlay } from '../../overlays/OverlayProvider';
import { useToast } from '../../overlays/ToastProvider';
import { DocTypeNameDialog } from './DocTypeNameDialog';

interface DocTypeDialogs {
  showAddDialog: () => void;
  showActionSheet: (summary: DocTypeSummary) => void;
}

export function useDocTypeDialogs({ project, docTypes }: ProjectOverview): DocTypeDialogs {
  const services = useServices();
  const messages = useMessages(docTypeMessages);
  const common = useMessages(commonMessages);
  const { showOverlay } = useOverlay();
  const showToast = useToast();
  const names = docTypes.map(({ docType }) => docType.name);

  function showAddDialog(): void {
    const docTypeId = services.generateId();
    showOverlay(
      <DocTypeNameDialog
        otherNames={names}
        saveName={async (name) => {
          await addDocType(services, { docTypeId, projectId: project.id, name });
          showToast(messages.added);
        }}
      />,
    );
  }

  function showRenameDialog(docType: DocType): void {
    showOverlay(
      <DocTypeNameDialog
        currentName={docType.name}
        otherNames={names.filter((name) => name !== docType.name)}
        saveName={async (name) => {
          await renameDocType(services, { docTypeId: docType.id, name });
          showToast(messages.renamed);
        }}
      />,
    );
  }

  function showDeleteDialog({ docType, latestVersion }: DocTypeSummary): void {
    if (latestVersion !== null) {
      showOverlay(<ErrorCodeDialog code="doc_type_has_versions" />);
      return;
    }
    showOverlay(
      <CommandDialog
        title={messages.deleteTitle(docType.name)}
        body={messages.deleteBody}
        actionLabel={common.delete}
        isDestructive
        executeCommand={() => deleteDocType(services, docType.id)}
        successMessage={messages.deleted}
      />,
    );
  }

  function showActionSheet(summary: DocTypeSummary): void {
    showOverlay(
      <ActionSheet
        title={summary.docType.name}
        actions={[
          {
            icon: 'pencil-outline',
            title: messages.rename,
            onPress: () => showRenameDialog(summary.docType),
          },
          {
            icon: 'trash-can-outline',
            title: common.delete,
            titleColor: 'error',
            onPress: () => showDeleteDialog(summary),
          },
        ]}
      />,
    );
  }

  return { showAddDialog, showActionSheet };
}
