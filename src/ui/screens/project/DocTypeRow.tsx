import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { docTypeMessages } from '../../../i18n/messages/docTypes';
import { termMessages } from '../../../i18n/messages/terms';
import type { DocTypeSummary } from '../../../queries/getProjectOverview';
import { IconBadge } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { listRowStyles } from '../../components/ListRow';
import { Column, Row } from '../../components/Stack';
import { StateChip } from '../../components/StateChip';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getDocTypeIcon } from '../../features/docTypes/getDocTypeIcon';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useMessages } from '../../hooks/useMessages';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { useAppNavigation } from '../../navigation/routes';

function useVersionSummaryText({ latestVersion, confirmedVersion }: DocTypeSummary): string {
  const messages = useMessages(docTypeMessages);
  const terms = useMessages(termMessages);
  const { formatShortDate } = useTimeFormatter();
  if (latestVersion === null) {
    return messages.noVersions;
  }
  const detail =
    latestVersion.state === 'draft' && confirmedVersion !== null
      ? messages.alsoConfirmed(confirmedVersion.versionNo)
      : formatShortDate(latestVersion.confirmedAt ?? latestVersion.addedAt);
  return `${terms.version(latestVersion.versionNo)} · ${detail}`;
}

interface DocTypeRowProps {
  summary: DocTypeSummary;
  onShowActions?: () => void;
}

export function DocTypeRow({ summary, onShowActions }: DocTypeRowProps): ReactNode {
  const navigation = useAppNavigation();
  const messages = useMessages(docTypeMessages);
  const terms = useMessages(termMessages);
  const isCompact = useIsCompactLayout();
  const summaryText = useVersionSummaryText(summary);
  const { docType, latestVersion } = summary;
  const state = latestVersion?.state ?? 'none';
  return (
    <Row gap={0}>
      <Touchable
        label={[docType.name, terms.state[state], summaryText]}
        onPress={() => navigation.navigate('VersionHistory', { docTypeId: docType.id })}
        style={[listRowStyles.row, styles.main, onShowActions && styles.beforeMenu]}
      >
        <IconBadge name={getDocTypeIcon(docType.name)} />
        <Column fill gap={isCompact ? 4 : 0} align="flex-start">
          <Text variant="emphasis">{docType.name}</Text>
          <Text variant="secondary">{summaryText}</Text>
          {isCompact && <StateChip state={state} />}
        </Column>
        {!isCompact && <StateChip state={state} />}
      </Touchable>
      {onShowActions && (
        <IconButton
          icon="dots-vertical"
          label={messages.actionsFor(docType.name)}
          color="secondaryText"
          onPress={onShowActions}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ main: { flex: 1, gap: 10 }, beforeMenu: { paddingRight: 0 } });
