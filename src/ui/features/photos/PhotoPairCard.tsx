import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getPhotoPairStatus } from '../../../domain/photoPair';
import type { Project } from '../../../domain/project';
import { photoMessages } from '../../../i18n/messages/photos';
import { termMessages } from '../../../i18n/messages/terms';
import type { PhotoGroup, PhotoPairSummary } from '../../../queries/photoGroups';
import { TextButton } from '../../components/Button';
import { CardList } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { PickerTarget } from '../../components/PickerTarget';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useMessages } from '../../hooks/useMessages';
import { useAppNavigation } from '../../navigation/routes';
import { useOverlay } from '../../overlays/OverlayProvider';
import type { ColorRole } from '../../theme/colors';
import { AddToRecordDialog } from './AddToRecordDialog';
import { PhotoPairContent } from './PhotoPairContent';
import { PhotoPairMenuButton } from './PhotoPairMenuButton';

interface PhotoPairCardProps {
  project: Project;
  group: PhotoGroup;
  photoPair: PhotoPairSummary;
}

interface StatusLabel {
  icon: IconName;
  color: ColorRole;
  text: string;
}

function useStatusLabel({ project, group, photoPair }: PhotoPairCardProps): StatusLabel {
  const texts = useMessages(photoMessages).status;
  const status = getPhotoPairStatus(photoPair, group.version.state);
  if (status === 'recorded') {
    return {
      icon: 'lock',
      color: 'accentText',
      text: photoPair.isAddendum ? texts.addendum : texts.recorded,
    };
  }
  if (project.status === 'closed' || status === 'awaiting_addendum') {
    return { icon: 'alert-outline', color: 'warningText', text: texts.unrecorded };
  }
  if (status === 'awaiting_after_photo') {
    return { icon: 'clock-outline', color: 'warningText', text: texts.awaitingAfterPhoto };
  }
  return group.isLatestVersion
    ? {
        icon: 'clock-outline',
        color: 'secondaryText',
        text: texts.awaitingConfirmation(group.version.versionNo),
      }
    : { icon: 'alert-outline', color: 'warningText', text: texts.needsMove };
}

export function PhotoPairCard(props: PhotoPairCardProps): ReactNode {
  const { project, group, photoPair } = props;
  const { docType, version } = group;
  const navigation = useAppNavigation();
  const messages = useMessages(photoMessages);
  const terms = useMessages(termMessages);
  const { showOverlay } = useOverlay();
  const { icon, color, text } = useStatusLabel(props);
  const isEditable = project.status === 'open' && photoPair.snapshotId === null;

  function isRecordable(pair: PhotoPairSummary): boolean {
    return getPhotoPairStatus(pair, version.state) === 'awaiting_addendum';
  }

  function openForm(): void {
    navigation.navigate('PhotoPairForm', { versionId: version.id, photoPairId: photoPair.id });
  }

  function showAddToRecordDialog(): void {
    const pairCount = group.photoPairs.filter(isRecordable).length;
    showOverlay(<AddToRecordDialog versionIds={[version.id]} pairCount={pairCount} />);
  }

  return (
    <CardList>
      <PhotoPairContent
        photoPair={photoPair}
        viewerTitle={terms.docTypeVersion(docType.name, version.versionNo)}
        afterPhotoPrompt={
          isEditable && (
            <PickerTarget
              icon="camera-plus-outline"
              label={messages.addAfterPhoto}
              onPress={openForm}
              style={styles.afterPhotoPrompt}
            />
          )
        }
      />
      <Row gap={0} style={styles.footer}>
        <Row wrap fill gap={0}>
          <Row gap={6} style={styles.status}>
            <Icon name={icon} size={15} color={color} />
            <Text variant="label" color={color}>
              {text}
            </Text>
          </Row>
          {isEditable && isRecordable(photoPair) && (
            <TextButton label={messages.addToRecord} onPress={showAddToRecordDialog} />
          )}
        </Row>
        {isEditable && <PhotoPairMenuButton photoPair={photoPair} onEdit={openForm} />}
      </Row>
    </CardList>
  );
}

const styles = StyleSheet.create({
  afterPhotoPrompt: { flexGrow: 1, minHeight: 0 },
  footer: { minHeight: 40 },
  status: { flexGrow: 1, flexShrink: 1, paddingLeft: 12, paddingVertical: 8 },
});
