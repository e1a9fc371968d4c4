import type { ReactNode } from 'react';
import { deleteProject } from '../../../commands/projects';
import { backupMessages } from '../../../i18n/messages/backup';
import { commonMessages } from '../../../i18n/messages/common';
import { projectMessages } from '../../../i18n/messages/project';
import type { ProjectOverview } from '../../../queries/getProjectOverview';
import { CardList } from '../../components/Card';
import { ActionRow } from '../../components/ListRow';
import { useBackupStatusFormatter } from '../../features/backups/useBackupStatusFormatter';
import { useDuplicateDialog } from '../../features/projects/useDuplicateDialog';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { CommandDialog } from '../../overlays/CommandDialog';
import { useOverlay } from '../../overlays/OverlayProvider';
import { CloseReviewDialog } from './CloseReviewDialog';

export function ProjectActions({ overview }: { overview: ProjectOverview }): ReactNode {
  const services = useServices();
  const navigation = useAppNavigation();
  const messages = useMessages(projectMessages);
  const backup = useMessages(backupMessages);
  const common = useMessages(commonMessages);
  const { showOverlay } = useOverlay();
  const formatBackupStatus = useBackupStatusFormatter();
  const { project, docTypes, backupStatus } = overview;
  const showDuplicateDialog = useDuplicateDialog(project.id);
  const isOpen = project.status === 'open';
  const hasConfirmation = docTypes.some((summary) => summary.confirmedVersion !== null);

  function openBackup(): void {
    navigation.navigate('Backup', { projectId: project.id });
  }

  function showDeleteDialog(): void {
    showOverlay(
      <CommandDialog
        title={messages.delete.title}
        body={messages.delete.body}
        actionLabel={common.delete}
        isDestructive
        executeCommand={() => deleteProject(services, project.id)}
        successMessage={messages.delete.done}
        onSuccess={navigation.goBack}
      />,
    );
  }

  return (
    <CardList>
      <ActionRow
        icon="tray-arrow-down"
        title={backup.projectTitle}
        {...formatBackupStatus(backupStatus)}
        onPress={openBackup}
      />
      <ActionRow
        icon="content-duplicate"
        title={messages.duplicate.action}
        onPress={showDuplicateDialog}
      />
      {isOpen && (
        <ActionRow
          icon="archive-outline"
          title={messages.close.action}
          onPress={() =>
            showOverlay(<CloseReviewDialog overview={overview} onBackUp={openBackup} />)
          }
        />
      )}
      {isOpen && !hasConfirmation && (
        <ActionRow
          icon="trash-can-outline"
          title={messages.delete.action}
          titleColor="error"
          onPress={showDeleteDialog}
        />
      )}
    </CardList>
  );
}
