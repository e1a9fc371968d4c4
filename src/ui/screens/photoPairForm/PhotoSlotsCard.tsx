import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { hasErrorCode } from '../../../domain/errors';
import type { PhotoSide } from '../../../domain/photoPair';
import { commonMessages } from '../../../i18n/messages/common';
import { photoMessages } from '../../../i18n/messages/photos';
import { termMessages } from '../../../i18n/messages/terms';
import type { PhotoSource } from '../../../services/pickers';
import { Button, TextButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { PHOTO_SIDES } from '../../features/photos/PhotoPairContent';
import { PhotoFrame, PhotoPlaceholder, PhotoThumbnail } from '../../features/photos/PhotoThumbnail';
import { useMessages } from '../../hooks/useMessages';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { useColors } from '../../theme/ThemeProvider';
import type { PhotoSlots } from './usePhotoSlots';

const SOURCE_ICONS = { camera: 'camera-outline', library: 'image-outline' } as const;

interface SlotProps {
  slots: PhotoSlots;
  side: PhotoSide;
}

function SlotImage({ slots, side }: SlotProps): ReactNode {
  const colors = useColors();
  const { form } = useMessages(photoMessages);
  const common = useMessages(commonMessages);
  const photo = slots.photos[side];
  if (slots.busySide === side) {
    return (
      <PhotoFrame>
        <ActivityIndicator color={colors.primary} aria-label={common.loading} />
      </PhotoFrame>
    );
  }
  return photo ? (
    <PhotoThumbnail photo={photo} />
  ) : (
    <PhotoPlaceholder icon="image-outline" text={form.slotHint[side]} />
  );
}

function PhotoSlot({ slots, side }: SlotProps): ReactNode {
  const { form, photoLabel } = useMessages(photoMessages);
  const terms = useMessages(termMessages);
  const { formatExactTime } = useTimeFormatter();
  const captureTime = slots.photos[side]?.captureTime;
  const sources: PhotoSource[] = hasErrorCode(slots.error, 'camera_denied')
    ? ['library']
    : ['camera', 'library'];
  return (
    <Column fill gap={8}>
      <Text variant="emphasis" role="heading">
        {terms.side[side]}
      </Text>
      <SlotImage slots={slots} side={side} />
      <Column grow>
        {captureTime && <Text variant="secondary">{formatExactTime(captureTime)}</Text>}
        {captureTime?.source === 'import' && (
          <Text variant="secondary" color="warningText">
            {terms.importTime}
          </Text>
        )}
      </Column>
      {sources.map((source) => (
        <Button
          key={source}
          label={form.source[source]}
          accessibleName={`${photoLabel[side]}, ${form.source[source]}`}
          icon={SOURCE_ICONS[source]}
          variant="tonal"
          onPress={() => slots.pickPhoto(side, source)}
        />
      ))}
    </Column>
  );
}

export function PhotoSlotsCard({ slots }: { slots: PhotoSlots }): ReactNode {
  const { form } = useMessages(photoMessages);
  return (
    <Card>
      <Row gap={12} align="stretch">
        {PHOTO_SIDES.map((side) => (
          <PhotoSlot key={side} slots={slots} side={side} />
        ))}
      </Row>
      {slots.photos.after && slots.busySide === null && (
        <TextButton label={form.removeAfterPhoto} onPress={slots.removeAfterPhoto} />
      )}
    </Card>
  );
}
