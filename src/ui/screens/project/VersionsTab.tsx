import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Version } from '../../../domain/version';
import { docTypeMessages } from '../../../i18n/messages/docTypes';
import { projectMessages } from '../../../i18n/messages/project';
import type { ProjectOverview } from '../../../queries/getProjectOverview';
import { listVersionStacks, type VersionStack } from '../../../queries/listVersionStacks';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon, IconBadge } from '../../components/Icon';
import { listRowStyles } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { VersionRow } from '../../components/VersionRow';
import { VirtualList } from '../../components/VirtualList';
import { getDocTypeIcon } from '../../features/docTypes/getDocTypeIcon';
import { useDocTypeDialogs } from '../../features/docTypes/useDocTypeDialogs';
import { useOpenProjectGuard } from '../../features/projects/useOpenProjectGuard';
import { useMessages } from '../../hooks/useMessages';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { useAppNavigation } from '../../navigation/routes';

/** A version of `stack`, or the stack's header when `version` is null. */
interface StackItem {
  stack: VersionStack;
  version: Version | null;
}

function StackHeader({ stack, onPress }: { stack: VersionStack; onPress: () => void }): ReactNode {
  const { versionCount } = useMessages(projectMessages);
  const { noVersions } = useMessages(docTypeMessages);
  const { docType, versions } = stack;
  const countText = versions.length > 0 ? versionCount(versions.length) : noVersions;
  return (
    <Touchable label={[docType.name, countText]} onPress={onPress} style={listRowStyles.row}>
      <IconBadge name={getDocTypeIcon(docType.name)} />
      <Column fill>
        <Text variant="heading">{docType.name}</Text>
        <Text variant="secondary">{countText}</Text>
      </Column>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

function StackSegment({ stack, version }: StackItem): ReactNode {
  const navigation = useAppNavigation();
  const { formatShortDate } = useTimeFormatter();
  const isLast = version === (stack.versions.at(-1) ?? null);

  function openHistory(): void {
    navigation.navigate('VersionHistory', { docTypeId: stack.docType.id });
  }

  return (
    <View style={isLast && styles.lastSegment}>
      <CardSegment isFirst={version === null} isLast={isLast}>
        {version === null ? (
          <StackHeader stack={stack} onPress={openHistory} />
        ) : (
          <VersionRow
            versionNo={version.versionNo}
            state={version.state}
            title={version.memo || version.fileName}
            detail={formatShortDate(version.addedAt)}
            onPress={openHistory}
          />
        )}
      </CardSegment>
    </View>
  );
}

export function VersionsTab({ overview }: { overview: ProjectOverview }): ReactNode {
  const { project } = overview;
  const messages = useMessages(docTypeMessages);
  const { showAddDialog } = useDocTypeDialogs(overview);
  const requireOpenProject = useOpenProjectGuard(project);
  const query = useScreenQuery(['versionStacks', project.id], (services) =>
    listVersionStacks(services, project.id),
  );
  if (!query.isSuccess) {
    return <QueryFallback query={query} />;
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon="file-document-multiple-outline"
        title={messages.emptyTitle}
        body={messages.emptyBody}
      >
        <Button label={messages.addType} icon="plus" onPress={requireOpenProject(showAddDialog)} />
      </EmptyState>
    );
  }
  const items = query.data.flatMap((stack) =>
    [null, ...stack.versions].map((version): StackItem => ({ stack, version })),
  );
  return (
    <VirtualList
      items={items}
      getItemKey={({ stack, version }) => version?.id ?? stack.docType.id}
      getItemType={({ version }) => (version === null ? 'header' : 'version')}
      renderItem={(item) => <StackSegment {...item} />}
      itemGap={0}
    />
  );
}

const styles = StyleSheet.create({ lastSegment: { paddingBottom: 12 } });
