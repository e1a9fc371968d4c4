import { useState, type ReactNode } from 'react';
import {
  discardInspections,
  inspectArchives,
  type ArchiveInspection,
} from '../../../commands/restore/inspectArchives';
import {
  restoreArchives,
  type RestoreResult,
  type RestoreSelection,
} from '../../../commands/restore/restoreArchives';
import { backupMessages } from '../../../i18n/messages/backup';
import { restoreMessages } from '../../../i18n/messages/restore';
import type { PickedFile } from '../../../services/pickers';
import { StatusMessage } from '../../components/EmptyState';
import { PickerTarget } from '../../components/PickerTarget';
import { ProgressState } from '../../components/ProgressState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useCommand } from '../../hooks/useCommand';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLongCommand } from '../../hooks/useLongCommand';
import { useMessages } from '../../hooks/useMessages';
import { useOwnedResource } from '../../hooks/useOwnedResource';
import { useServices } from '../../hooks/useServices';
import { ArchiveSelection } from './ArchiveSelection';
import { RestoreResults } from './RestoreResults';

function RestoreFlow(): ReactNode {
  const services = useServices();
  const messages = useMessages(restoreMessages);
  const backup = useMessages(backupMessages);
  const [inspections, setInspections] = useOwnedResource<ArchiveInspection[]>((value) =>
    discardInspections(services, value),
  );
  const [results, setResults] = useState<RestoreResult[] | null>(null);

  const inspectCommand = useLongCommand(async (progressOptions, pickedFiles: PickedFile[]) => {
    setResults(null);
    setInspections(null);
    setInspections(await inspectArchives(services, { pickedFiles, ...progressOptions }));
  });
  const pickCommand = useCommand(async () => {
    const pickedFiles = await services.documentPicker.pickDocuments();
    if (pickedFiles.length > 0) {
      inspectCommand.run(pickedFiles);
    }
  });
  const restoreCommand = useLongCommand(async (progressOptions, selection: RestoreSelection) => {
    setResults(await restoreArchives(services, { ...selection, ...progressOptions }));
    setInspections(null);
  });
  const runningCommand = [inspectCommand, restoreCommand].find((command) => command.isRunning);
  useLeaveGuard(restoreCommand.isRunning, { prompt: backup.stopPrompt });

  if (runningCommand) {
    return (
      <ProgressState
        icon="backup-restore"
        title={restoreCommand.isRunning ? messages.restoringTitle : messages.readingTitle}
        body={backup.progressBody}
        percent={runningCommand.progressPercent}
        onCancel={runningCommand.cancel}
      />
    );
  }
  if (results) {
    return <RestoreResults results={results} onPickAgain={pickCommand.run} />;
  }
  if (inspections) {
    return (
      <ArchiveSelection
        inspections={inspections}
        onPickAgain={pickCommand.run}
        onRestore={restoreCommand.run}
      />
    );
  }
  return (
    <ScrollContent>
      <StatusMessage icon="backup-restore" title={messages.introTitle} body={messages.introBody} />
      <PickerTarget
        icon="folder-zip-outline"
        label={messages.chooseFiles}
        detail={messages.chooseHint}
        onPress={pickCommand.run}
      />
    </ScrollContent>
  );
}

export function RestoreScreen(): ReactNode {
  return (
    <Screen title={useMessages(restoreMessages).title}>
      <RestoreFlow />
    </Screen>
  );
}
