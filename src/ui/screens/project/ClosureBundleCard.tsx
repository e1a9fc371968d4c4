import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ClosureBundle } from '../../../domain/closureBundle';
import { historyMessages } from '../../../i18n/messages/history';
import { projectMessages } from '../../../i18n/messages/project';
import { termMessages } from '../../../i18n/messages/terms';
import type { SnapshotSummary } from '../../../queries/projectHistory';
import { CardList } from '../../components/Card';
import { IconBadge } from '../../components/Icon';
import { ActionRow, InfoRow, listRowStyles } from '../../components/ListRow';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useMessages } from '../../hooks/useMessages';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { useAppNavigation } from '../../navigation/routes';

interface ClosureBundleCardProps {
  closureBundle: ClosureBundle;
  snapshots: SnapshotSummary[];
}

export function ClosureBundleCard({ closureBundle, snapshots }: ClosureBundleCardProps): ReactNode {
  const navigation = useAppNavigation();
  const terms = useMessages(termMessages);
  const { absent } = useMessages(historyMessages);
  const { closedOn } = useMessages(projectMessages);
  const { formatDateTime } = useTimeFormatter();
  return (
    <CardList>
      <View style={listRowStyles.row}>
        <IconBadge name="archive-outline" tone="accent" />
        <Column fill>
          <Text variant="heading" role="heading">
            {terms.closureBundle}
          </Text>
          <Text variant="secondary">{closedOn(formatDateTime(closureBundle.closedAt))}</Text>
        </Column>
      </View>
      {closureBundle.entries.map(({ docTypeId, docTypeName, snapshotId }) => {
        const snapshot = snapshots.find(({ id }) => id === snapshotId);
        return snapshot ? (
          <ActionRow
            key={docTypeId}
            icon="lock"
            iconColor="accentText"
            title={terms.docTypeVersion(snapshot.docTypeName, snapshot.versionNo)}
            detail={snapshot.fileName}
            onPress={() => navigation.navigate('Snapshot', { snapshotId: snapshot.id })}
          />
        ) : (
          <InfoRow
            key={docTypeId}
            icon="minus-circle-outline"
            title={docTypeName}
            detail={absent}
          />
        );
      })}
    </CardList>
  );
}
