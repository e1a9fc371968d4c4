import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { PhotoSide } from '../../../domain/photoPair';
import { commonMessages } from '../../../i18n/messages/common';
import { photoMessages } from '../../../i18n/messages/photos';
import { termMessages } from '../../../i18n/messages/terms';
import type { PhotoSource } from '../../../services/pickers';
import { CardList } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { PickerTarget } from '../../components/PickerTarget';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { PhotoFrame, PhotoThumbnail } from '../../features/photos/PhotoThumbnail';
import { useMessages } from '../../hooks/useMessages';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { createStylesHook, useColors } from '../../theme/ThemeProvider';
import type { PhotoSlots } from './usePhotoSlots';

const SOURCE_ICONS = { camera: 'camera-outline', library: 'image-outline' } as const;

interface SlotProps {
  slots: PhotoSlots;
  side: PhotoSide;
}

function SlotHeader({ slots, side }: SlotProps): ReactNode {
  const styles = useStyles();
  const { form } = useMessages(photoMessages);
  const terms = useMessages(termMessages);
  const { formatExactTime } = useTimeFormatter();
  const photo = slots.photos[side];
  return (
    <Row gap={0} style={styles.header}>
      <Column fill>
        <Text variant="heading" role="heading">
          {terms.side[side]}
        </Text>
        <Text variant="secondary">
          {photo ? formatExactTime(photo.captureTime) : form.slotHint[side]}
        </Text>
        {photo?.captureTime.source === 'import' && (
          <Text variant="secondary" color="warningText">
            {terms.importTime}
          </Text>
        )}
      </Column>
      {side === 'after' && photo && slots.busySide === null && (
        <IconButton
          icon="trash-can-outline"
          label={form.removeAfterPhoto}
          color="secondaryText"
          onPress={slots.removeAfterPhoto}
        />
      )}
    </Row>
  );
}

/** The photo or, in an empty slot, a large target that opens `source`. */
function SlotImage({ slots, side, source }: SlotProps & { source: PhotoSource }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { form, photoLabel } = useMessages(photoMessages);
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
    <PickerTarget
      icon={SOURCE_ICONS[source]}
      label={form.source[source]}
      accessibleName={`${photoLabel[side]}, ${form.source[source]}`}
      onPress={() => slots.pickPhoto(side, source)}
      style={styles.emptySlot}
    />
  );
}

function SourceButton({ slots, side, source }: SlotProps & { source: PhotoSource }): ReactNode {
  const styles = useStyles();
  const { form, photoLabel } = useMessages(photoMessages);
  const label = source === 'camera' ? form.retake : form.source.library;
  return (
    <Touchable
      label={[photoLabel[side], label]}
      onPress={() => slots.pickPhoto(side, source)}
      style={styles.sourceButton}
    >
      <Icon name={SOURCE_ICONS[source]} color="primary" />
      <Text variant="label" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

export function PhotoSlotCard(props: SlotProps): ReactNode {
  const styles = useStyles();
  const { photos, busySide, isCameraDenied } = props.slots;
  const isEmpty = photos[props.side] === null && busySide !== props.side;
  return (
    <CardList>
      <Column>
        <SlotHeader {...props} />
        <Row align="stretch" style={styles.body}>
          <Column fill>
            <SlotImage {...props} source={isCameraDenied ? 'library' : 'camera'} />
          </Column>
          {!(isEmpty && isCameraDenied) && (
            <Column gap={8} style={styles.sources}>
              {!isEmpty && !isCameraDenied && <SourceButton {...props} source="camera" />}
              <SourceButton {...props} source="library" />
            </Column>
          )}
        </Row>
      </Column>
    </CardList>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { minHeight: 64, paddingLeft: 16, paddingRight: 4, paddingVertical: 8 },
  body: { paddingHorizontal: 12, paddingBottom: 12 },
  emptySlot: { flexGrow: 1, minHeight: 112, backgroundColor: colors.accentContainer },
  sources: { minWidth: 104 },
  sourceButton: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
