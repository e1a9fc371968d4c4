import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PhotoPair, PhotoSide } from '../../../domain/photoPair';
import { photoMessages } from '../../../i18n/messages/photos';
import { termMessages } from '../../../i18n/messages/terms';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useMessages } from '../../hooks/useMessages';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { useAppNavigation } from '../../navigation/routes';
import { RADII } from '../../theme/metrics';
import { PhotoPlaceholder, PhotoThumbnail } from './PhotoThumbnail';

interface PhotoPairContentProps {
  photoPair: Pick<PhotoPair, 'before' | 'after' | 'caption'>;
  viewerTitle: string;
  /** Replaces the placeholder of an absent after photo. */
  afterPhotoPrompt?: ReactNode;
}

/** The two photos, their times and the caption. A photo opens the viewer. */
export function PhotoPairContent({
  photoPair,
  viewerTitle,
  afterPhotoPrompt,
}: PhotoPairContentProps): ReactNode {
  const navigation = useAppNavigation();
  const messages = useMessages(photoMessages);
  const terms = useMessages(termMessages);
  const { formatDateTime } = useTimeFormatter();

  function renderPhoto(side: PhotoSide): ReactNode {
    const photo = photoPair[side];
    if (photo === null) {
      return (
        afterPhotoPrompt || <PhotoPlaceholder icon="image-outline" text={messages.noAfterPhoto} />
      );
    }
    return (
      <Touchable
        label={[messages.photoLabel[side], photoPair.caption]}
        onPress={() => navigation.navigate('PhotoViewer', { title: viewerTitle, photoPair, side })}
        style={styles.photo}
        dimsWhenPressed
      >
        <PhotoThumbnail photo={photo} />
      </Touchable>
    );
  }

  function renderLabels(side: PhotoSide): ReactNode {
    const captureTime = photoPair[side]?.captureTime;
    return (
      captureTime && (
        <>
          <Text variant="label">{terms.side[side]}</Text>
          <Text variant="secondary">{formatDateTime(captureTime)}</Text>
          {captureTime.source === 'import' && (
            <Text variant="secondary" color="warningText">
              {terms.importTime}
            </Text>
          )}
        </>
      )
    );
  }

  return (
    <Column gap={8} style={styles.content}>
      <Row align="stretch">
        <Column fill>{renderPhoto('before')}</Column>
        <Column fill>{renderPhoto('after')}</Column>
      </Row>
      <Row align="flex-start">
        <Column fill>{renderLabels('before')}</Column>
        <Column fill>{renderLabels('after')}</Column>
      </Row>
      {photoPair.caption !== '' && <Text>{photoPair.caption}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({ content: { padding: 12 }, photo: { borderRadius: RADII.tile } });
