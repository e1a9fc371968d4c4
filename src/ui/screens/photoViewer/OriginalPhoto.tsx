import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import type { Photo } from '../../../domain/photoPair';
import { commonMessages } from '../../../i18n/messages/common';
import { photoMessages } from '../../../i18n/messages/photos';
import { termMessages } from '../../../i18n/messages/terms';
import { getOriginalPhotoSource } from '../../../queries/storedFiles';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { StatusMessage } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { HashField } from '../../components/HashField';
import { ScrollContent, scrollStyles } from '../../components/ScrollContent';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { ZoomableView } from '../../components/ZoomableView';
import { useRepairFile } from '../../features/files/useRepairFile';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { useColors } from '../../theme/ThemeProvider';

interface PhotoProps {
  photo: Photo;
  caption: string;
}

function PhotoDetails({ photo, caption }: PhotoProps): ReactNode {
  const { timeSource } = useMessages(photoMessages);
  const { formatExactTime } = useTimeFormatter();
  return (
    <>
      {caption !== '' && <Text>{caption}</Text>}
      <Column>
        <Text variant="secondary">{timeSource[photo.captureTime.source]}</Text>
        <Text>{formatExactTime(photo.captureTime)}</Text>
      </Column>
      <HashField sha256={photo.sha256} />
    </>
  );
}

function MissingPhoto(props: PhotoProps): ReactNode {
  const messages = useMessages(photoMessages);
  const terms = useMessages(termMessages);
  const repairCommand = useRepairFile(props.photo.sha256);
  return (
    <ScrollContent>
      <StatusMessage
        icon="image-off-outline"
        tone="error"
        title={terms.photoMissing}
        body={messages.missingHint}
      />
      <ButtonRow>
        <Button
          label={messages.repairFromFiles}
          variant="tonal"
          onPress={() => repairCommand.run('documents')}
        />
        <Button
          label={messages.repairFromLibrary}
          isBusy={repairCommand.isRunning}
          onPress={() => repairCommand.run('library')}
        />
      </ButtonRow>
      <Card>
        <PhotoDetails {...props} />
      </Card>
    </ScrollContent>
  );
}

/** The zoomable original with its details, or the offer to repair it when it is missing. */
export function OriginalPhoto({ label, ...props }: PhotoProps & { label: string }): ReactNode {
  const services = useServices();
  const colors = useColors();
  const common = useMessages(commonMessages);
  const query = useQuery({
    queryKey: ['originalPhoto', props.photo.sha256],
    queryFn: () => getOriginalPhotoSource(services, props.photo),
  });
  const uri = query.data;
  if (query.error) {
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }
  if (uri === null) {
    return <MissingPhoto {...props} />;
  }
  // The view stays mounted while the other side loads, so both sides share the zoom and position.
  return (
    <>
      <ZoomableView
        renderContent={(size) =>
          uri === undefined ? (
            <ActivityIndicator
              size="large"
              color={colors.primary}
              aria-label={common.loading}
              style={size}
            />
          ) : (
            <Image
              source={{ uri }}
              accessible
              accessibilityLabel={label}
              cachePolicy="none"
              contentFit="contain"
              style={size}
            />
          )
        }
      />
      <ScrollView style={styles.details} contentContainerStyle={scrollStyles.content}>
        <PhotoDetails {...props} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ details: { flexGrow: 0, maxHeight: '33%' } });
