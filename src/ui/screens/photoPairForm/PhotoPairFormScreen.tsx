import { Fragment, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { savePhotoPair } from '../../../commands/photoPairs';
import { hasErrorCode } from '../../../domain/errors';
import { MAX_TEXT_LENGTH } from '../../../domain/limits';
import { PHOTO_SIDES, captionSchema, listPairPhotos } from '../../../domain/photoPair';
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
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useGeneratedId } from '../../hooks/useGeneratedId';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import type { RouteProps } from '../../navigation/routes';
import { PhotoSlotCard } from './PhotoSlotCard';
import { usePhotoSlots, type PhotoSlots } from './usePhotoSlots';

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
  detail,
}: RouteProps<'PhotoPairForm'> & { detail: VersionDetail }): ReactNode {
  const services = useServices();
  const messages = useMessages(photoMessages).form;
  const terms = useMessages(termMessages);
  const generatedId = useGeneratedId();
  const { versionId, photoPairId = generatedId, pendingPair } = route.params;
  const savedPair = detail.photoPairs.find((pair) => pair.id === photoPairId);
  const initialValues = pendingPair ?? savedPair ?? { before: null, after: null, caption: '' };
  const form = useForm({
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
  const submitProps = useFormSubmission({
    form,
    hasOtherInput: slots.hasUnsavedPhotos || isImporting,
    saveValues:
      before === null || isImporting
        ? null
        : ({ caption }) =>
            savePhotoPair(services, { photoPairId, versionId, before, after, caption }),
    successMessage: messages.saved,
    onDiscard: slots.discardPhotos,
  });
  // Until there is something to save, the bottom bar opens the camera for the first empty slot.
  const emptySide = PHOTO_SIDES.find((side) => slots.photos[side] === null);
  const hasChangesToSave = before !== null && (slots.hasUnsavedPhotos || form.formState.isDirty);
  const offersCamera =
    emptySide !== undefined && !hasChangesToSave && !isImporting && !slots.isCameraDenied;

  return (
    <Screen
      title={savedPair ? messages.editTitle : messages.newTitle}
      subtitle={terms.docTypeVersion(detail.docType.name, detail.version.versionNo)}
      exit="close"
    >
      <FormContent
        actions={
          offersCamera ? (
            <Button
              label={messages.takePhoto[emptySide]}
              icon="camera-outline"
              onPress={() => slots.pickPhoto(emptySide, 'camera')}
            />
          ) : (
            <Button
              label={before && !after ? messages.saveBeforeOnly : messages.savePair}
              {...submitProps}
            />
          )
        }
      >
        {pendingPair && before && (
          <Notice tone="accent" icon="restore" title={messages.recovered} />
        )}
        {PHOTO_SIDES.map((side) => (
          <Fragment key={side}>
            {side === slots.requestedSide && <ImportErrorNotice slots={slots} />}
            <PhotoSlotCard slots={slots} side={side} />
          </Fragment>
        ))}
        {hasImportTime && <Footnote>{messages.importTimeHint}</Footnote>}
        <FormField
          control={form.control}
          name="caption"
          schema={captionSchema}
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
