import type { ReactNode } from 'react';
import { backupMessages } from '../../../i18n/messages/backup';
import type { ProjectBackupSummary } from '../../../queries/listProjectBackups';
import { CardList } from '../../components/Card';
import { StatusMessage } from '../../components/EmptyState';
import { InfoRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/ScrollContent';
import { Footnote, Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useBackupStatusFormatter } from '../../features/backups/useBackupStatusFormatter';
import { useMessages } from '../../hooks/useMessages';

export function BackupIntroduction({
  singleProject,
}: {
  singleProject?: ProjectBackupSummary;
}): ReactNode {
  const messages = useMessages(backupMessages);
  const formatBackupStatus = useBackupStatusFormatter();
  const status = singleProject && formatBackupStatus(singleProject.backupStatus);
  return (
    <ScrollContent>
      <StatusMessage
        icon="folder-zip-outline"
        title={messages.introTitle}
        body={messages.introBody}
      />
      {status && (
        <Text variant="label" color={status.detailColor} align="center">
          {status.detail}
        </Text>
      )}
      <Section title={messages.contentsTitle}>
        <CardList>
          <InfoRow
            icon="file-document-multiple-outline"
            title={messages.versions}
            detail={messages.versionsDetail}
          />
          <InfoRow
            icon="image-marker-outline"
            title={messages.photos}
            detail={messages.photosDetail}
          />
          <InfoRow
            icon="file-table-outline"
            title={messages.records}
            detail={messages.recordsDetail}
          />
        </CardList>
        <Footnote>{messages.saveHint}</Footnote>
        {singleProject && <Footnote>{messages.shareHint}</Footnote>}
      </Section>
    </ScrollContent>
  );
}
