import type { ReactNode } from 'react';
import type { RestoreResult } from '../../../commands/restore/restoreArchives';
import { backupMessages } from '../../../i18n/messages/backup';
import { commonMessages } from '../../../i18n/messages/common';
import { describeError } from '../../../i18n/messages/errors';
import { restoreMessages } from '../../../i18n/messages/restore';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { countDoneRows, ResultList, type ResultRow } from '../../features/backups/ResultList';
import { useLanguage, useMessages } from '../../hooks/useMessages';
import { useAppNavigation } from '../../navigation/routes';

interface RestoreResultsProps {
  results: RestoreResult[];
  onPickAgain: () => void;
}

export function RestoreResults({ results, onPickAgain }: RestoreResultsProps): ReactNode {
  const navigation = useAppNavigation();
  const language = useLanguage();
  const messages = useMessages(restoreMessages);
  const { missingFiles } = useMessages(backupMessages);
  const common = useMessages(commonMessages);

  function describeResult(result: RestoreResult): ResultRow {
    const title = result.projectName;
    if (result.status === 'cancelled') {
      return { outcome: 'cancelled', title, detailLines: [messages.result.cancelled] };
    }
    if (result.status === 'failed') {
      const description = describeError(result.error, language);
      return {
        outcome: 'failed',
        title,
        detailLines: [description.title, result.entryPath, description.nextStep],
      };
    }
    const { projectId, repairedFileCount, missingFileCount } = result;
    return {
      outcome: 'done',
      title,
      hasWarning: missingFileCount > 0,
      detailLines: [
        messages.result[result.status],
        repairedFileCount > 0 && messages.repairedFiles(repairedFileCount),
        missingFileCount > 0 && missingFiles(missingFileCount),
      ],
      onPress: () => navigation.navigate('Project', { projectId }),
    };
  }

  const rows = results.map(describeResult);
  return (
    <>
      <ResultList
        rows={rows}
        titles={messages.outcome}
        summary={messages.summary(countDoneRows(rows), rows.length)}
      />
      <BottomBar>
        <Button label={messages.restoreMore} variant="tonal" onPress={onPickAgain} />
        <Button label={common.done} onPress={navigation.popToTop} />
      </BottomBar>
    </>
  );
}
