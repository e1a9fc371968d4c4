import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRecordId } from '../../../domain/project';
import { checkFileMessages } from '../../../i18n/messages/checkFile';
import { photoMessages } from '../../../i18n/messages/photos';
import { termMessages } from '../../../i18n/messages/terms';
import { versionMessages } from '../../../i18n/messages/versions';
import { findHashMatches, type HashMatch } from '../../../queries/findHashMatches';
import { Card, CardList } from '../../components/Card';
import { StatusMessage } from '../../components/EmptyState';
import { InfoRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import { STATE_APPEARANCE } from '../../components/StateChip';
import { VersionRow } from '../../components/VersionRow';
import { VirtualList } from '../../components/VirtualList';
import { getDocTypeIcon } from '../../features/docTypes/getDocTypeIcon';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useMessages } from '../../hooks/useMessages';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { useAppNavigation } from '../../navigation/routes';

function SingleMatchSummary({ match }: { match: HashMatch }): ReactNode {
  const { kind, state, projectName, confirmedVersion } = match;
  const messages = useMessages(checkFileMessages);
  const { confirmedVersionIs } = useMessages(versionMessages);
  const versionName = useMessages(termMessages).docTypeVersion(match.docTypeName, match.versionNo);
  if (kind !== 'document') {
    const body = messages.describeMatch(messages.photoOf[kind](versionName), projectName, '');
    return <StatusMessage icon="image-outline" title={messages.outcome.photo} body={body} />;
  }
  const newerDraftNote =
    match.latestVersionNo > match.versionNo ? messages.newerDraft(match.latestVersionNo) : '';
  const confirmedNote = confirmedVersion
    ? confirmedVersionIs(confirmedVersion.versionNo)
    : messages.nothingConfirmed;
  const body = messages.describeMatch(
    versionName,
    projectName,
    state === 'confirmed' ? newerDraftNote : confirmedNote,
  );
  return <StatusMessage {...STATE_APPEARANCE[state]} title={messages.outcome[state]} body={body} />;
}

function MatchSummary({ matches }: { matches: HashMatch[] }): ReactNode {
  const messages = useMessages(checkFileMessages);
  const [firstMatch] = matches;
  if (firstMatch === undefined) {
    return (
      <StatusMessage
        icon="file-question-outline"
        tone="neutral"
        title={messages.noMatchTitle}
        body={messages.noMatchBody}
      />
    );
  }
  if (matches.length === 1) {
    return <SingleMatchSummary match={firstMatch} />;
  }
  const isAmbiguous = matches.some((match) => match.sha256 !== firstMatch.sha256);
  return (
    <StatusMessage
      icon="file-document-multiple-outline"
      title={messages.severalTitle(matches.length)}
      body={isAmbiguous ? messages.ambiguousBody : messages.severalBody}
    />
  );
}

function MatchCard({ match, hasHeader }: { match: HashMatch; hasHeader: boolean }): ReactNode {
  const { kind, versionId, confirmedVersion } = match;
  const navigation = useAppNavigation();
  const { thisFile } = useMessages(checkFileMessages);
  const { photoLabel } = useMessages(photoMessages);
  const { formatShortDate } = useTimeFormatter();
  return (
    <CardList>
      {hasHeader && (
        <InfoRow
          icon={getDocTypeIcon(match.docTypeName)}
          title={match.docTypeName}
          detail={`${match.projectName} · ${formatRecordId(match.projectId)}`}
        />
      )}
      <VersionRow
        versionNo={match.versionNo}
        state={match.state}
        detail={kind === 'document' ? thisFile : photoLabel[kind]}
        hasChevron
        onPress={() => navigation.navigate('Version', { versionId })}
      />
      {kind === 'document' && confirmedVersion !== null && confirmedVersion.id !== versionId && (
        <VersionRow
          versionNo={confirmedVersion.versionNo}
          state="confirmed"
          detail={formatShortDate(confirmedVersion.confirmedAt)}
          hasChevron
          onPress={() => navigation.navigate('Version', { versionId: confirmedVersion.id })}
        />
      )}
    </CardList>
  );
}

export function MatchResult({
  hashPrefix,
  subjectCard,
}: {
  hashPrefix: string;
  subjectCard: ReactNode;
}): ReactNode {
  // In a compact layout, the hash would push the answer off the screen.
  const isSummaryFirst = useIsCompactLayout();
  const query = useScreenQuery(['hashMatches', hashPrefix], (services) =>
    findHashMatches(services, hashPrefix),
  );
  if (!query.isSuccess) {
    return <QueryFallback query={query} />;
  }
  const matches = query.data;
  return (
    <VirtualList
      items={matches}
      getItemKey={(match) => `${match.versionId} ${match.kind} ${match.sha256}`}
      header={
        <View style={styles.header}>
          {!isSummaryFirst && subjectCard}
          <Card>
            <MatchSummary matches={matches} />
          </Card>
          {isSummaryFirst && subjectCard}
        </View>
      }
      renderItem={(match) => <MatchCard match={match} hasHeader={matches.length > 1} />}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: 12, paddingBottom: 12 } });
