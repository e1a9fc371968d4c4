import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { savePhotoPair } from '../../../commands/photoPairs';
import { hasErrorCode } from '../../../domain/errors';
import { MAX_TEXT_LENGTH } from '../../../domain/limits';
import { captionSchema, listPairPhotos } from '../../../domain/photoPair';
import { photoMessages } from '../../../i18n/messages/photos';
import { termMessages } from '../../../i18n/messages/terms';
import type { VersionDetail } from '../../../queries/getVersionDetail';
import { Button } from '../../components/Button';
import { FormContent } from '../../components/FormContent';
import { FormField } from '../../components/FormField';
import { ErrorNotice, Notice } from '../../components/Notice';
import { ScreenFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { Footnote } from '../../components/Section';
import { useVersionDetail } from '../../hooks/sharedQueries';
import { useCommand } from '../../hooks/useCommand';
import { useGeneratedId } from '../../hooks/useGeneratedId';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import type { RouteProps } from '../../navigation/routes';
import { useToast } from '../../overlays/ToastProvider';
import { PhotoSlotsCard } from './PhotoSlotsCard';
import { usePhotoSlots, type PhotoSlots } from './usePhotoSlots';

const formSchema = z.object({ caption: captionSchema });

function ImportErrorNotice({ slots: { error, clearError } }: { slots: PhotoSlots }): ReactNode {
  const { device } = useServices();
  const { form } = useMessages(photoMessages);
  const settingsCommand = useCommand(async () => {
    await device.openAppSettings();
    clearError();
  });
  const isDenied = hasErrorCode(error, 'camera_denied') || hasErrorCode(error, 'library_denied');
  return (
    error && (
      <ErrorNotice
        error={error}
        action={isDenied && { label: form.openSettings, onPress: settingsCommand.run }}
      />
    )
  );
}

function PhotoPairForm({
  route,
  navigation,
  detail,
}: RouteProps<'PhotoPairForm'> & { detail: VersionDetail }): ReactNode {
  const services = useServices();
  const messages = useMessages(photoMessages).form;
  const terms = useMessages(termMessages);
  const showToast = useToast();
  const generatedId = useGeneratedId();
  const { versionId, photoPairId = generatedId, pendingPair } = route.params;
  const savedPair = detail.photoPairs.find((pair) => pair.id === photoPairId);
  const initialValues = pendingPair ?? savedPair ?? { before: null, after: null, caption: '' };
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { caption: initialValues.caption },
  });
  const slots = usePhotoSlots({
    photoPairId,
    versionId,
    initialPhotos: initialValues,
    recoveredSide: pendingPair?.targetSide,
    getCaption: () => form.getValues('caption'),
  });
  const { before, after } = slots.photos;
  const isImporting = slots.busySide !== null;
  const hasImportTime = listPairPhotos(slots.photos).some(
    (photo) => photo.captureTime.source === 'import',
  );
  const { disableGuard } = useLeaveGuard(
    form.formState.isDirty || slots.hasUnsavedPhotos || isImporting,
    {
      onLeave: slots.discardPhotos,
    },
  );

  const saveCommand = useCommand(async ({ caption }: z.infer<typeof formSchema>) => {
    if (before === null) {
      return;
    }
    await savePhotoPair(services, { photoPairId, versionId, before, after, caption });
    disableGuard();
    showToast(messages.saved);
    navigation.goBack();
  });
  const submitForm = form.handleSubmit(saveCommand.run);

  return (
    <Screen
      title={savedPair ? messages.editTitle : messages.newTitle}
      subtitle={terms.docTypeVersion(detail.docType.name, detail.version.versionNo)}
      exit="close"
    >
      <FormContent
        actions={
          <Button
            label={before && !after ? messages.saveBeforeOnly : messages.savePair}
            isDisabled={before === null || isImporting}
            isBusy={saveCommand.isRunning}
            onPress={() => void submitForm()}
          />
        }
      >
        {pendingPair && <Notice tone="accent" icon="restore" title={messages.recovered} />}
        <ImportErrorNotice slots={slots} />
        <PhotoSlotsCard slots={slots} />
        {hasImportTime && <Footnote>{messages.importTimeHint}</Footnote>}
        <FormField
          control={form.control}
          name="caption"
          label={terms.caption}
          placeholder={messages.captionPlaceholder}
          maxLength={MAX_TEXT_LENGTH.caption}
          isOptional
          multiline
        />
      </FormContent>
    </Screen>
  );
}

export function PhotoPairFormScreen(props: RouteProps<'PhotoPairForm'>): ReactNode {
  const query = useVersionDetail(props.route.params.versionId);
  return query.isSuccess ? (
    <PhotoPairForm {...props} detail={query.data} />
  ) : (
    <ScreenFallback query={query} />
  );
}
