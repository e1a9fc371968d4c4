import type { ReactNode } from 'react';
import type { BackupResult } from '../../../commands/backup/backUpProjects';
import type { Language } from '../../../domain/settings';
import { backupMessages } from '../../../i18n/messages/backup';
import { commonMessages } from '../../../i18n/messages/common';
import { describeError } from '../../../i18n/messages/errors';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { countDoneRows, ResultList, type ResultRow } from '../../features/backups/ResultList';
import { useLanguage, useMessages } from '../../hooks/useMessages';
import { useAppNavigation } from '../../navigation/routes';

export interface CompletedBackup {
  results: BackupResult[];
  directoryName: string;
}

function describeResult(
  result: BackupResult,
  language: Language,
  showsFileName: boolean,
): ResultRow {
  const messages = backupMessages[language];
  const title = result.projectName;
  if (result.status === 'cancelled') {
    return { outcome: 'cancelled', title, detailLines: [messages.cancelled] };
  }
  if (result.status === 'failed') {
    const description = describeError(result.error, language);
    return { outcome: 'failed', title, detailLines: [description.title, description.nextStep] };
  }
  const hasWarning = result.missingFileCount > 0;
  return {
    outcome: 'done',
    title,
    hasWarning,
    detailLines: [
      messages[result.status],
      showsFileName && result.fileName,
      hasWarning && messages.missingFiles(result.missingFileCount),
    ],
  };
}

export function BackupResults({
  results,
  directoryName,
  onRetry,
}: CompletedBackup & { onRetry: () => void }): ReactNode {
  const navigation = useAppNavigation();
  const language = useLanguage();
  const messages = useMessages(backupMessages);
  const common = useMessages(commonMessages);
  const rows = results.map((result) => describeResult(result, language, results.length === 1));
  const doneCount = countDoneRows(rows);
  return (
    <>
      <ResultList
        rows={rows}
        titles={messages.outcome}
        summary={messages.summary(doneCount, rows.length, directoryName)}
      />
      <BottomBar>
        {doneCount < rows.length && (
          <Button label={common.retry} variant="tonal" onPress={onRetry} />
        )}
        <Button label={common.done} onPress={navigation.goBack} />
      </BottomBar>
    </>
  );
}
