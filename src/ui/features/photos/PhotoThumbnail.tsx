import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Photo } from '../../../domain/photoPair';
import { photoMessages } from '../../../i18n/messages/photos';
import { termMessages } from '../../../i18n/messages/terms';
import { getThumbnailSource } from '../../../queries/storedFiles';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import type { ColorRole } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeProvider';

/** A 4:3 tile that grows taller when enlarged text needs the room. */
export function PhotoFrame({ children }: { children?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.minimumSize} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

interface PhotoPlaceholderProps {
  icon: IconName;
  text: string;
  color?: ColorRole;
}

export function PhotoPlaceholder({ icon, text, color }: PhotoPlaceholderProps): ReactNode {
  return (
    <PhotoFrame>
      <Icon name={icon} size={28} color={color} />
      <Text variant="secondary" color={color} align="center">
        {text}
      </Text>
    </PhotoFrame>
  );
}

/** Shows the photo's small derivative, so that a list never decodes an original. */
export function PhotoThumbnail({ photo }: { photo: Photo }): ReactNode {
  const services = useServices();
  const terms = useMessages(termMessages);
  const messages = useMessages(photoMessages);
  const { data: uri, isError } = useQuery({
    queryKey: ['thumbnail', photo],
    queryFn: () => getThumbnailSource(services, photo),
  });
  if (uri === null) {
    return <PhotoPlaceholder icon="image-off-outline" text={terms.photoMissing} color="error" />;
  }
  if (isError) {
    return <PhotoPlaceholder icon="image-broken-variant" text={messages.previewUnavailable} />;
  }
  return (
    <PhotoFrame>
      {uri !== undefined && (
        <Image
          source={{ uri }}
          recyclingKey={photo.sha256}
          cachePolicy="memory"
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </PhotoFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADII.tile,
    backgroundColor: colors.neutralContainer,
  },
  // The two children overlap, so the taller one sets the height.
  minimumSize: { width: '100%', aspectRatio: 4 / 3, alignSelf: 'flex-start' },
  content: {
    width: '100%',
    marginLeft: '-100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 8,
  },
}));
