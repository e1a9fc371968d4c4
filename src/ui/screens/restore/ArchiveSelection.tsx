import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type {
  ArchiveInspection,
  InvalidArchiveInspection,
  ValidArchiveInspection,
} from '../../../commands/restore/inspectArchives';
import type { RestoreSelection } from '../../../commands/restore/restoreArchives';
import { formatFileSize } from '../../../i18n/formatters';
import { backupMessages } from '../../../i18n/messages/backup';
import { projectListMessages } from '../../../i18n/messages/projectList';
import { restoreMessages } from '../../../i18n/messages/restore';
import { termMessages } from '../../../i18n/messages/terms';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Card, CardList } from '../../components/Card';
import { ChoiceRow } from '../../components/ListRow';
import { ErrorNotice } from '../../components/Notice';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { useMessages } from '../../hooks/useMessages';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';

function InvalidArchiveCard({ inspection }: { inspection: InvalidArchiveInspection }): ReactNode {
  return (
    <Card>
      <Text variant="emphasis">{inspection.fileName}</Text>
      <ErrorNotice error={inspection.error} />
      {inspection.entryPath !== null && (
        <Text variant="secondary" numberOfLines={4}>
          {inspection.entryPath}
        </Text>
      )}
    </Card>
  );
}

interface ArchiveCardProps {
  inspection: ValidArchiveInspection;
  isSelected: boolean;
  onToggle: () => void;
}

function ArchiveCard({ inspection, isSelected, onToggle }: ArchiveCardProps): ReactNode {
  const { summary, status, isOlderBackup } = inspection;
  const messages = useMessages(restoreMessages);
  const { missingFiles } = useMessages(backupMessages);
  const { updated } = useMessages(projectListMessages);
  const terms = useMessages(termMessages);
  const { formatDateTime } = useTimeFormatter();
  return (
    <CardList>
      <Column gap={2} style={styles.summary}>
        <Text variant="heading">{summary.projectName}</Text>
        <Text>
          {messages.contents(summary.docTypeCount, summary.versionCount, summary.photoPairCount)}
        </Text>
        <Text variant="secondary">
          {`${terms.projectStatus[summary.projectStatus]} · ${formatFileSize(summary.totalBytes)}`}
        </Text>
        <Text variant="secondary">{updated(formatDateTime(summary.updatedAt))}</Text>
        {summary.missingFileCount > 0 && (
          <Text variant="label" color="warningText">
            {missingFiles(summary.missingFileCount)}
          </Text>
        )}
        {inspection.repairableFileCount > 0 && (
          <Text variant="label" color="accentText">
            {messages.repairableFiles(inspection.repairableFileCount)}
          </Text>
        )}
      </Column>
      <ChoiceRow
        role="checkbox"
        title={messages.choice[status]}
        detail={isOlderBackup ? messages.olderBackup : messages.reason[status]}
        isChecked={isSelected}
        onPress={onToggle}
      />
    </CardList>
  );
}

interface ArchiveSelectionProps {
  inspections: ArchiveInspection[];
  onPickAgain: () => void;
  onRestore: (selection: RestoreSelection) => void;
}

/** Shows what each archive holds. A separate project is created only when the user selects it. */
export function ArchiveSelection({
  inspections,
  onPickAgain,
  onRestore,
}: ArchiveSelectionProps): ReactNode {
  const messages = useMessages(restoreMessages);
  const invalidInspections = inspections.filter((inspection) => inspection.status === 'invalid');
  const validInspections = inspections.filter((inspection) => inspection.status !== 'invalid');
  const [selectedInspections, setSelectedInspections] = useState(
    validInspections.filter(({ status }) => status !== 'different'),
  );

  const repairSources = validInspections.filter(
    (inspection) => inspection.repairableFileCount > 0 && !selectedInspections.includes(inspection),
  );
  const archiveCount = selectedInspections.length + repairSources.length;

  function toggleInspection(inspection: ValidArchiveInspection): void {
    setSelectedInspections(
      selectedInspections.includes(inspection)
        ? selectedInspections.filter((other) => other !== inspection)
        : [...selectedInspections, inspection],
    );
  }

  return (
    <>
      <VirtualList
        items={[...invalidInspections, ...validInspections]}
        getItemKey={(_inspection, index) => String(index)}
        renderItem={(inspection) =>
          inspection.status === 'invalid' ? (
            <InvalidArchiveCard inspection={inspection} />
          ) : (
            <ArchiveCard
              inspection={inspection}
              isSelected={selectedInspections.includes(inspection)}
              onToggle={() => toggleInspection(inspection)}
            />
          )
        }
      />
      <BottomBar>
        <Button
          label={messages.chooseOthers}
          variant={validInspections.length > 0 ? 'tonal' : 'primary'}
          onPress={onPickAgain}
        />
        {validInspections.length > 0 && (
          <Button
            label={messages.restore(archiveCount)}
            isDisabled={archiveCount === 0}
            onPress={() => onRestore({ inspections: selectedInspections, repairSources })}
          />
        )}
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({ summary: { padding: 16 } });
