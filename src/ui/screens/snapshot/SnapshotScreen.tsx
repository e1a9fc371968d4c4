import type { ReactNode } from 'react';
import { historyMessages } from '../../../i18n/messages/history';
import { termMessages } from '../../../i18n/messages/terms';
import { getSnapshotDetail } from '../../../queries/projectHistory';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { FileCard } from '../../components/FileCard';
import { Notice } from '../../components/Notice';
import { ScreenFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { VirtualList } from '../../components/VirtualList';
import { PhotoPairContent } from '../../features/photos/PhotoPairContent';
import { ProjectFieldsCard } from '../../features/projects/ProjectFieldsCard';
import { VersionFieldsCard } from '../../features/versions/VersionFieldsCard';
import { useMessages } from '../../hooks/useMessages';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import type { RouteProps } from '../../navigation/routes';

export function SnapshotScreen({ route, navigation }: RouteProps<'Snapshot'>): ReactNode {
  const { snapshotId } = route.params;
  const messages = useMessages(historyMessages);
  const terms = useMessages(termMessages);
  const { formatDateTime } = useTimeFormatter();
  const query = useScreenQuery(['snapshot', snapshotId], (services) =>
    getSnapshotDetail(services, snapshotId),
  );
  if (!query.isSuccess) {
    return <ScreenFallback query={query} />;
  }
  const { snapshot, payload } = query.data;
  const title = terms.docTypeVersion(payload.docTypeName, payload.versionNo);
  return (
    <Screen title={title} subtitle={messages.kind[snapshot.kind]}>
      <VirtualList
        items={payload.photoPairs}
        getItemKey={(_photoPair, index) => String(index)}
        header={
          <>
            <Notice
              tone="accent"
              icon="lock"
              title={messages.recordedAt(formatDateTime(snapshot.createdAt))}
              detail={messages.snapshotHint}
            />
            <FileCard file={payload} />
            <VersionFieldsCard version={{ ...payload, supersededAt: null }} />
            <Section title={messages.projectDetails}>
              <ProjectFieldsCard fields={payload.project} />
            </Section>
            {payload.photoPairs.length > 0 && <Section title={terms.correctionPhotos} />}
          </>
        }
        renderItem={(photoPair) => (
          <CardList>
            <PhotoPairContent photoPair={photoPair} viewerTitle={title} />
          </CardList>
        )}
      />
      <BottomBar>
        <Button
          label={messages.viewVersion}
          variant="tonal"
          onPress={() => navigation.navigate('Version', { versionId: snapshot.versionId })}
        />
      </BottomBar>
    </Screen>
  );
}
