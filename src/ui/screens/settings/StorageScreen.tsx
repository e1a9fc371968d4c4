import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatFileSize } from '../../../i18n/formatters';
import { projectListMessages } from '../../../i18n/messages/projectList';
import { settingsMessages } from '../../../i18n/messages/settings';
import { getStorageUsage } from '../../../queries/getStorageUsage';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { EmptyState, StatusMessage } from '../../components/EmptyState';
import { ActionRow } from '../../components/ListRow';
import { ScreenFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { Footnote } from '../../components/Section';
import { VirtualList } from '../../components/VirtualList';
import { useBackupStatusFormatter } from '../../features/backups/useBackupStatusFormatter';
import { useMessages } from '../../hooks/useMessages';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import type { RouteProps } from '../../navigation/routes';

export function StorageScreen({ navigation }: RouteProps<'Storage'>): ReactNode {
  const messages = useMessages(settingsMessages);
  const { createProject } = useMessages(projectListMessages);
  const formatBackupStatus = useBackupStatusFormatter();
  const query = useScreenQuery(['storageUsage'], getStorageUsage);
  if (!query.isSuccess) {
    return <ScreenFallback query={query} title={messages.storageTitle} />;
  }
  const { totalBytes, projects } = query.data;
  return (
    <Screen title={messages.storageTitle}>
      {projects.length === 0 ? (
        <EmptyState
          icon="chart-donut"
          title={messages.noStorageTitle}
          body={messages.noStorageBody}
        >
          <Button
            label={createProject}
            icon="plus"
            onPress={() => navigation.navigate('NewProject')}
          />
        </EmptyState>
      ) : (
        <VirtualList
          items={projects}
          getItemKey={(project) => project.projectId}
          itemGap={0}
          header={
            <View style={styles.spacing}>
              <StatusMessage
                icon="chart-donut"
                title={formatFileSize(totalBytes)}
                body={messages.totalStorage}
              />
            </View>
          }
          renderItem={({ projectId, projectName, byteCount, backupStatus }, index) => (
            <CardSegment isFirst={index === 0} isLast={index === projects.length - 1}>
              <ActionRow
                title={projectName}
                value={formatFileSize(byteCount)}
                {...formatBackupStatus(backupStatus)}
                onPress={() => navigation.navigate('Backup', { projectId })}
              />
            </CardSegment>
          )}
          footer={
            <View style={styles.spacing}>
              <Footnote>{messages.sharedFilesHint}</Footnote>
            </View>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ spacing: { paddingVertical: 8 } });
