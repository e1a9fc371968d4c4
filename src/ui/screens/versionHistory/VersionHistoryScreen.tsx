import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { compareMessages } from '../../../i18n/messages/compare';
import { versionMessages } from '../../../i18n/messages/versions';
import type { VersionHistory } from '../../../queries/getVersionHistory';
import { BottomBar } from '../../components/BottomBar';
import { Button, TextButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { TimelineItem } from '../../components/TimelineItem';
import { VersionStackIllustration } from '../../components/VersionStackIllustration';
import { VirtualList } from '../../components/VirtualList';
import { ClosedProjectNotice } from '../../features/projects/ClosedProjectNotice';
import { useOpenProjectGuard } from '../../features/projects/useOpenProjectGuard';
import { useVersionHistory } from '../../hooks/sharedQueries';
import { useMessages } from '../../hooks/useMessages';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';
import { useOverlay } from '../../overlays/OverlayProvider';
import { ConfirmVersionDialog } from './ConfirmVersionDialog';
import { VersionCard } from './VersionCard';
import { VersionMarker } from './VersionMarker';

function VersionHistoryContent({
  project,
  docType,
  versions,
  confirmedVersion,
}: VersionHistory): ReactNode {
  const navigation = useAppNavigation();
  const messages = useMessages(versionMessages);
  const compare = useMessages(compareMessages);
  const { showOverlay } = useOverlay();
  const requireOpenProject = useOpenProjectGuard(project);
  const docTypeId = docType.id;
  const [latestVersion] = versions;
  const canConfirm = project.status === 'open' && latestVersion?.state === 'draft';
  return (
    <Screen
      title={docType.name}
      subtitle={project.name}
      headerAction={
        <TextButton
          label={compare.title}
          onPress={() => navigation.navigate('Compare', { docTypeId })}
        />
      }
    >
      {latestVersion === undefined ? (
        <EmptyState
          illustration={<VersionStackIllustration size={120} />}
          title={messages.emptyTitle}
          body={messages.emptyBody}
        />
      ) : (
        <VirtualList
          items={versions}
          getItemKey={(version) => version.id}
          itemGap={0}
          scrollResetKey={latestVersion.id}
          header={
            project.status === 'closed' && (
              <View style={styles.notice}>
                <ClosedProjectNotice project={project} />
              </View>
            )
          }
          renderItem={(version, index) => (
            <TimelineItem
              marker={<VersionMarker version={version} latestVersionNo={latestVersion.versionNo} />}
              isFirst={index === 0}
              isLast={index === versions.length - 1}
            >
              <VersionCard version={version} confirmedVersion={confirmedVersion} />
            </TimelineItem>
          )}
        />
      )}
      <BottomBar>
        <Button
          label={messages.newVersion}
          icon="plus"
          variant={canConfirm || project.status === 'closed' ? 'tonal' : 'primary'}
          onPress={requireOpenProject(() => navigation.navigate('NewVersion', { docTypeId }))}
        />
        {canConfirm && (
          <Button
            label={messages.confirmLatest}
            icon="lock"
            onPress={() =>
              showOverlay(
                <ConfirmVersionDialog
                  version={latestVersion}
                  confirmedVersion={confirmedVersion}
                />,
              )
            }
          />
        )}
      </BottomBar>
    </Screen>
  );
}

export function VersionHistoryScreen({ route }: RouteProps<'VersionHistory'>): ReactNode {
  const query = useVersionHistory(route.params.docTypeId);
  return query.isSuccess ? (
    <VersionHistoryContent {...query.data} />
  ) : (
    <ScreenFallback query={query} />
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: 12 } });
