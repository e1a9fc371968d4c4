import type { ReactNode } from 'react';
import { historyMessages } from '../../../i18n/messages/history';
import { projectMessages } from '../../../i18n/messages/project';
import { termMessages } from '../../../i18n/messages/terms';
import { getProjectHistory, type SnapshotSummary } from '../../../queries/projectHistory';
import { Button } from '../../components/Button';
import { TouchableCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FileSummaryLine } from '../../components/FileSummaryLine';
import { IconBadge } from '../../components/Icon';
import { QueryFallback } from '../../components/QueryFallback';
import { Section } from '../../components/Section';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TimelineItem } from '../../components/TimelineItem';
import { VirtualList } from '../../components/VirtualList';
import { useMessages } from '../../hooks/useMessages';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { useAppNavigation } from '../../navigation/routes';
import { ClosureBundleCard } from './ClosureBundleCard';

const SNAPSHOT_ICONS = { confirmation: 'lock', photo_addendum: 'image-plus-outline' } as const;

function SnapshotCard({ snapshot }: { snapshot: SnapshotSummary }): ReactNode {
  const navigation = useAppNavigation();
  const title = useMessages(termMessages).docTypeVersion(snapshot.docTypeName, snapshot.versionNo);
  const kindText = useMessages(historyMessages).kind[snapshot.kind];
  const timeText = useTimeFormatter().formatDateTime(snapshot.createdAt);
  return (
    <TouchableCard
      label={[title, kindText, timeText]}
      onPress={() => navigation.navigate('Snapshot', { snapshotId: snapshot.id })}
    >
      <Column gap={2}>
        <Text variant="label" color="accentText">
          {kindText}
        </Text>
        <Text variant="heading">{title}</Text>
        <Text variant="secondary">{timeText}</Text>
      </Column>
      <FileSummaryLine file={snapshot} />
    </TouchableCard>
  );
}

interface HistoryTabProps {
  projectId: string;
  onViewVersions: () => void;
}

export function HistoryTab({ projectId, onViewVersions }: HistoryTabProps): ReactNode {
  const messages = useMessages(historyMessages);
  const { viewVersions } = useMessages(projectMessages);
  const query = useScreenQuery(['projectHistory', projectId], (services) =>
    getProjectHistory(services, projectId),
  );
  if (!query.isSuccess) {
    return <QueryFallback query={query} />;
  }
  const { snapshots, closureBundle } = query.data;
  if (snapshots.length === 0 && closureBundle === null) {
    return (
      <EmptyState icon="history" title={messages.emptyTitle} body={messages.emptyBody}>
        <Button label={viewVersions} variant="tonal" onPress={onViewVersions} />
      </EmptyState>
    );
  }
  return (
    <VirtualList
      items={snapshots}
      getItemKey={(snapshot) => snapshot.id}
      itemGap={0}
      header={
        closureBundle && (
          <>
            <ClosureBundleCard closureBundle={closureBundle} snapshots={snapshots} />
            {snapshots.length > 0 && <Section title={messages.snapshots} />}
          </>
        )
      }
      renderItem={(snapshot, index) => (
        <TimelineItem
          marker={<IconBadge name={SNAPSHOT_ICONS[snapshot.kind]} tone="accent" shape="disc" />}
          isFirst={index === 0}
          isLast={index === snapshots.length - 1}
        >
          <SnapshotCard snapshot={snapshot} />
        </TimelineItem>
      )}
    />
  );
}
