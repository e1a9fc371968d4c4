import { useState, type ReactNode } from 'react';
import { backUpProjects } from '../../../commands/backup/backUpProjects';
import { pickDirectory } from '../../../commands/pickDirectory';
import { backupMessages } from '../../../i18n/messages/backup';
import { commonMessages } from '../../../i18n/messages/common';
import type { ProjectBackupSummary } from '../../../queries/listProjectBackups';
import type { PickedDirectory } from '../../../services/pickers';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { ProgressState } from '../../components/ProgressState';
import { ScreenFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { useProjectBackups } from '../../hooks/sharedQueries';
import { useCommand } from '../../hooks/useCommand';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLongCommand } from '../../hooks/useLongCommand';
import { useLanguage, useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import type { RouteProps } from '../../navigation/routes';
import { BackupIntroduction } from './BackupIntroduction';
import { BackupResults, type CompletedBackup } from './BackupResults';
import { useShareArchive } from './useShareArchive';

interface BackupFlowProps {
  projectIds: string[];
  /** Given when one project is backed up, which can also be shared. */
  singleProject: ProjectBackupSummary | undefined;
}

function BackupFlow({ projectIds, singleProject }: BackupFlowProps): ReactNode {
  const services = useServices();
  const language = useLanguage();
  const messages = useMessages(backupMessages);
  const common = useMessages(commonMessages);
  const [completedBackup, setCompletedBackup] = useState<CompletedBackup | null>(null);
  const saveCommand = useLongCommand(async (progressOptions, directory: PickedDirectory) => {
    const results = await backUpProjects(services, {
      projectIds,
      directory,
      language,
      ...progressOptions,
    });
    setCompletedBackup({ results, directoryName: directory.name });
  });
  const pickCommand = useCommand(async () => {
    const directory = await pickDirectory(services);
    if (directory !== null) {
      saveCommand.run(directory);
    }
  });
  const shareCommand = useShareArchive();
  const runningCommand = [saveCommand, shareCommand].find((command) => command.isRunning);
  useLeaveGuard(runningCommand !== undefined, { prompt: messages.stopPrompt });

  if (runningCommand) {
    return (
      <ProgressState
        icon="tray-arrow-down"
        title={messages.progressTitle}
        body={messages.progressBody}
        percent={runningCommand.progressPercent}
        onCancel={runningCommand.cancel}
      />
    );
  }
  if (completedBackup) {
    return <BackupResults {...completedBackup} onRetry={pickCommand.run} />;
  }
  return (
    <>
      <BackupIntroduction singleProject={singleProject} />
      <BottomBar>
        {singleProject && (
          <Button
            label={common.share}
            icon="share-variant-outline"
            variant="tonal"
            onPress={() => shareCommand.run(singleProject.projectId)}
          />
        )}
        <Button
          label={singleProject ? common.save : messages.chooseDirectory}
          icon="tray-arrow-down"
          onPress={pickCommand.run}
        />
      </BottomBar>
    </>
  );
}

export function BackupScreen({ route }: RouteProps<'Backup'>): ReactNode {
  const { projectId } = route.params;
  const messages = useMessages(backupMessages);
  const title = projectId === undefined ? messages.allTitle : messages.projectTitle;
  const query = useProjectBackups();
  if (!query.isSuccess) {
    return <ScreenFallback query={query} title={title} />;
  }
  const singleProject = query.data.find((project) => project.projectId === projectId);
  const projectIds =
    projectId === undefined ? query.data.map((project) => project.projectId) : [projectId];
  return (
    <Screen
      title={title}
      subtitle={singleProject?.projectName ?? messages.projectCount(projectIds.length)}
    >
      <BackupFlow projectIds={projectIds} singleProject={singleProject} />
    </Screen>
  );
}
