import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import type { Photo } from '../../../domain/photoPair';
import { commonMessages } from '../../../i18n/messages/common';
import { photoMessages } from '../../../i18n/messages/photos';
import { termMessages } from '../../../i18n/messages/terms';
import { getOriginalPhotoSource } from '../../../queries/storedFiles';
import { BottomBar } from '../../components/BottomBar';
import { Button, TextButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { HashField } from '../../components/HashField';
import { Screen } from '../../components/Screen';
import { scrollStyles } from '../../components/ScrollContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Column } from '../../components/Stack';
import { SystemBars } from '../../components/SystemBars';
import { Text } from '../../components/Text';
import { ZoomableView } from '../../components/ZoomableView';
import { useRepairFile } from '../../features/files/useRepairFile';
import { PHOTO_SIDES } from '../../features/photos/PhotoPairContent';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import type { RouteProps } from '../../navigation/routes';
import { DarkAppearance, useColors } from '../../theme/ThemeProvider';

function MissingPhoto({ photo }: { photo: Photo }): ReactNode {
  const messages = useMessages(photoMessages);
  const terms = useMessages(termMessages);
  const repairCommand = useRepairFile(photo.sha256);
  return (
    <EmptyState
      icon="image-off-outline"
      tone="error"
      title={terms.photoMissing}
      body={messages.missingHint}
    >
      <Button
        label={messages.repairFromLibrary}
        isBusy={repairCommand.isRunning}
        onPress={() => repairCommand.run('library')}
      />
      <TextButton label={messages.repairFromFiles} onPress={() => repairCommand.run('documents')} />
    </EmptyState>
  );
}

function OriginalPhoto({ photo, label }: { photo: Photo; label: string }): ReactNode {
  const services = useServices();
  const colors = useColors();
  const common = useMessages(commonMessages);
  const {
    data: uri,
    error,
    refetch,
  } = useQuery({
    queryKey: ['originalPhoto', photo.sha256],
    queryFn: () => getOriginalPhotoSource(services, photo),
  });
  if (error) {
    return <ErrorState error={error} onRetry={() => void refetch()} />;
  }
  if (uri === null) {
    return <MissingPhoto photo={photo} />;
  }
  // The view stays mounted while the other side loads, so both sides share the zoom and position.
  return (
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
            alt={label}
            cachePolicy="none"
            contentFit="contain"
            style={size}
          />
        )
      }
    />
  );
}

export function PhotoViewerScreen({ route }: RouteProps<'PhotoViewer'>): ReactNode {
  const { title, photoPair } = route.params;
  const messages = useMessages(photoMessages);
  const terms = useMessages(termMessages);
  const { formatExactTime } = useTimeFormatter();
  const [side, setSide] = useState(route.params.side);
  const photo = photoPair[side] ?? photoPair.before;
  const availableSides = PHOTO_SIDES.filter((value) => photoPair[value] !== null);
  return (
    <DarkAppearance>
      <SystemBars />
      <Screen title={messages.photoLabel[side]} subtitle={title} exit="close">
        <Column fill>
          <OriginalPhoto photo={photo} label={messages.photoLabel[side]} />
        </Column>
        <ScrollView style={styles.details} contentContainerStyle={scrollStyles.content}>
          {photoPair.caption !== '' && <Text>{photoPair.caption}</Text>}
          <Column>
            <Text variant="secondary">{messages.timeSource[photo.captureTime.source]}</Text>
            <Text>{formatExactTime(photo.captureTime)}</Text>
          </Column>
          <HashField sha256={photo.sha256} />
        </ScrollView>
        <BottomBar>
          <SegmentedControl
            options={availableSides.map((value) => ({ value, label: terms.side[value] }))}
            selectedValue={side}
            onSelect={setSide}
          />
        </BottomBar>
      </Screen>
    </DarkAppearance>
  );
}

const styles = StyleSheet.create({ details: { flexGrow: 0, maxHeight: '30%' } });
