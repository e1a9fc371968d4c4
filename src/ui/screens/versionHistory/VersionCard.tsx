import type { ReactNode } from 'react';
import { isSkippedDraft, type Version } from '../../../domain/version';
import { commonMessages } from '../../../i18n/messages/common';
import { termMessages } from '../../../i18n/messages/terms';
import { versionMessages } from '../../../i18n/messages/versions';
import type { VersionSummary } from '../../../queries/getVersionHistory';
import { TouchableCard } from '../../components/Card';
import { FileSummaryLine } from '../../components/FileSummaryLine';
import { Row } from '../../components/Stack';
import { StateChip } from '../../components/StateChip';
import { Text } from '../../components/Text';
import { useMessages } from '../../hooks/useMessages';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { useAppNavigation } from '../../navigation/routes';

interface VersionCardProps {
  version: VersionSummary;
  confirmedVersion: Version | null;
}

export function VersionCard({ version, confirmedVersion }: VersionCardProps): ReactNode {
  const navigation = useAppNavigation();
  const messages = useMessages(versionMessages);
  const terms = useMessages(termMessages);
  const common = useMessages(commonMessages);
  const dateText = useTimeFormatter().formatShortDate(version.addedAt);
  const skippedNote =
    confirmedVersion !== null &&
    isSkippedDraft(version, confirmedVersion) &&
    messages.skippedDraft(confirmedVersion.versionNo);
  return (
    <TouchableCard
      label={[
        terms.version(version.versionNo),
        terms.state[version.state],
        dateText,
        version.memo,
        version.fileName,
        version.photoPairCount > 0 && terms.photoPairCount(version.photoPairCount),
        skippedNote,
      ]}
      isHighlighted={version.state === 'confirmed'}
      onPress={() => navigation.navigate('Version', { versionId: version.id })}
    >
      <Row wrap spread>
        <StateChip state={version.state} />
        <Text variant="secondary">{dateText}</Text>
      </Row>
      <Text numberOfLines={3} color={version.memo === '' ? 'secondaryText' : 'text'}>
        {version.memo || common.noMemo}
      </Text>
      <FileSummaryLine file={version} />
      {skippedNote && (
        <Text variant="label" color="warningText">
          {skippedNote}
        </Text>
      )}
    </TouchableCard>
  );
}
