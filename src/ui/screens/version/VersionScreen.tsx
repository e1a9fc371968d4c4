import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { exportStoredFile } from '../../../commands/exportFiles';
import { photoMessages } from '../../../i18n/messages/photos';
import { termMessages } from '../../../i18n/messages/terms';
import { versionMessages } from '../../../i18n/messages/versions';
import type { VersionDetail } from '../../../queries/getVersionDetail';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { FileCard } from '../../components/FileCard';
import { IconButton } from '../../components/IconButton';
import { InfoRow } from '../../components/ListRow';
import { ScreenFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Row } from '../../components/Stack';
import { StateChip } from '../../components/StateChip';
import { VirtualList } from '../../components/VirtualList';
import { useFileSharing } from '../../features/files/useFileSharing';
import { useRepairFile } from '../../features/files/useRepairFile';
import { PhotoPairCard } from '../../features/photos/PhotoPairCard';
import { useOpenProjectGuard } from '../../features/projects/useOpenProjectGuard';
import { VersionFieldsCard } from '../../features/versions/VersionFieldsCard';
import { useVersionDetail } from '../../hooks/sharedQueries';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';
import { DraftActions } from './DraftActions';
import { VersionNotices } from './VersionNotices';

function VersionContent({ detail }: { detail: VersionDetail }): ReactNode {
  const { project, docType, version, photoPairs, isFileMissing } = detail;
  const services = useServices();
  const navigation = useAppNavigation();
  const messages = useMessages(versionMessages);
  const photos = useMessages(photoMessages);
  const terms = useMessages(termMessages);
  const isCompact = useIsCompactLayout();
  const requireOpenProject = useOpenProjectGuard(project);
  const repairCommand = useRepairFile(version.sha256);
  const { openCommand, shareCommand } = useFileSharing(() => exportStoredFile(services, version), {
    file_corrupt: { label: messages.repair, onPress: () => repairCommand.run('documents') },
  });
  const stateChip = (
    <Row style={!isCompact && styles.headerChip}>
      <StateChip state={version.state} />
    </Row>
  );
  return (
    <Screen
      title={terms.docTypeVersion(docType.name, version.versionNo)}
      subtitle={project.name}
      headerAction={!isCompact && stateChip}
    >
      <VirtualList
        items={photoPairs}
        getItemKey={(photoPair) => photoPair.id}
        renderItem={(photoPair) => (
          <PhotoPairCard project={project} group={detail} photoPair={photoPair} />
        )}
        header={
          <>
            {isCompact && stateChip}
            <VersionNotices detail={detail} />
            <FileCard
              file={version}
              action={
                !isFileMissing && (
                  <IconButton
                    icon="share-variant-outline"
                    iconSize={20}
                    label={messages.shareFile}
                    color="primary"
                    onPress={shareCommand.run}
                  />
                )
              }
            />
            <VersionFieldsCard version={version} />
            {version.state === 'draft' && project.status === 'open' && (
              <DraftActions detail={detail} />
            )}
            <Section title={terms.correctionPhotos}>
              {photoPairs.length === 0 && (
                <CardList>
                  <InfoRow
                    icon="image-multiple-outline"
                    title={photos.emptyTitle}
                    detail={project.status === 'open' ? photos.emptyBody : undefined}
                  />
                </CardList>
              )}
            </Section>
          </>
        }
      />
      <BottomBar>
        <Button
          label={photos.addPair}
          icon="camera-plus-outline"
          variant="tonal"
          onPress={requireOpenProject(() =>
            navigation.navigate('PhotoPairForm', { versionId: version.id }),
          )}
        />
        <Button
          label={messages.openFile}
          icon="open-in-new"
          isDisabled={isFileMissing}
          isBusy={openCommand.isRunning}
          onPress={openCommand.run}
        />
      </BottomBar>
    </Screen>
  );
}

export function VersionScreen({ route }: RouteProps<'Version'>): ReactNode {
  const query = useVersionDetail(route.params.versionId);
  return query.isSuccess ? (
    <VersionContent detail={query.data} />
  ) : (
    <ScreenFallback query={query} />
  );
}

const styles = StyleSheet.create({ headerChip: { paddingHorizontal: 12 } });
