import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Project } from '../../../domain/project';
import { photoMessages } from '../../../i18n/messages/photos';
import { projectMessages } from '../../../i18n/messages/project';
import { termMessages } from '../../../i18n/messages/terms';
import type { ProjectOverview } from '../../../queries/getProjectOverview';
import { listPhotoGroups, type PhotoGroup } from '../../../queries/photoGroups';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { QueryFallback } from '../../components/QueryFallback';
import { Row } from '../../components/Stack';
import { StateChip } from '../../components/StateChip';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { VirtualList } from '../../components/VirtualList';
import { PhotoPairCard } from '../../features/photos/PhotoPairCard';
import { useOpenProjectGuard } from '../../features/projects/useOpenProjectGuard';
import { useProjectVersionPicker } from '../../features/versions/useProjectVersionPicker';
import { useMessages } from '../../hooks/useMessages';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { useAppNavigation } from '../../navigation/routes';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';

function GroupHeader({ group: { docType, version } }: { group: PhotoGroup }): ReactNode {
  const navigation = useAppNavigation();
  const terms = useMessages(termMessages);
  const title = terms.docTypeVersion(docType.name, version.versionNo);
  return (
    <Touchable
      label={[title, terms.state[version.state]]}
      onPress={() => navigation.navigate('Version', { versionId: version.id })}
      style={styles.groupHeader}
    >
      <Row wrap fill>
        <Text variant="emphasis">{title}</Text>
        <StateChip state={version.state} />
      </Row>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

function PhotoGroupList({
  project,
  groups,
}: {
  project: Project;
  groups: PhotoGroup[];
}): ReactNode {
  const items = groups.flatMap((group) =>
    group.photoPairs.map((photoPair, index) => ({ group, photoPair, isFirst: index === 0 })),
  );
  return (
    <VirtualList
      items={items}
      getItemKey={({ photoPair }) => photoPair.id}
      renderItem={({ group, photoPair, isFirst }) => (
        <>
          {isFirst && <GroupHeader group={group} />}
          <PhotoPairCard project={project} group={group} photoPair={photoPair} />
        </>
      )}
    />
  );
}

interface PhotosTabProps {
  overview: ProjectOverview;
  onViewVersions: () => void;
}

export function PhotosTab({
  overview: { project, docTypes },
  onViewVersions,
}: PhotosTabProps): ReactNode {
  const navigation = useAppNavigation();
  const messages = useMessages(photoMessages);
  const { viewVersions } = useMessages(projectMessages);
  const requireOpenProject = useOpenProjectGuard(project);
  const showVersionPicker = useProjectVersionPicker(project.id, {
    title: messages.chooseVersion,
    onSelect: (version) => navigation.navigate('PhotoPairForm', { versionId: version.id }),
  });
  const query = useScreenQuery(['photoGroups', project.id], (services) =>
    listPhotoGroups(services, project.id),
  );
  if (!query.isSuccess) {
    return <QueryFallback query={query} />;
  }
  const addButton = (
    <Button
      label={messages.addPair}
      icon="camera-plus-outline"
      onPress={requireOpenProject(showVersionPicker)}
    />
  );
  if (query.data.length === 0) {
    const hasVersions = docTypes.some((summary) => summary.latestVersion !== null);
    return (
      <EmptyState
        icon="image-multiple-outline"
        title={messages.emptyTitle}
        body={hasVersions ? messages.emptyBody : messages.needsVersion}
      >
        {hasVersions ? (
          addButton
        ) : (
          <Button label={viewVersions} variant="tonal" onPress={onViewVersions} />
        )}
      </EmptyState>
    );
  }
  return (
    <>
      <PhotoGroupList project={project} groups={query.data} />
      {project.status === 'open' && <BottomBar>{addButton}</BottomBar>}
    </>
  );
}

const styles = StyleSheet.create({
  groupHeader: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -4,
    padding: 4,
    borderRadius: RADII.tile,
  },
});
