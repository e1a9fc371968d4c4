import { Mutex } from 'async-mutex';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { discardPendingPhotoPair, savePendingPhotoPair } from '../../../commands/photoPairs';
import { discardStagedFile, stagePhoto, type StagedPhoto } from '../../../commands/staging';
import { hasErrorCode } from '../../../domain/errors';
import type { PendingPhotoPair, PhotoSide } from '../../../domain/photoPair';
import type { PhotoSource, PickedPhoto } from '../../../services/pickers';
import { useCommand } from '../../hooks/useCommand';
import { useServices } from '../../hooks/useServices';

type Photos = Pick<PendingPhotoPair, PhotoSide>;

interface PickRequest {
  side: PhotoSide;
  launchPicker: () => Promise<PickedPhoto | null>;
}

interface PhotoSlotsOptions {
  photoPairId: string;
  versionId: string;
  initialPhotos: Photos;
  /** The slot whose picker was open when the previous process ended. */
  recoveredSide: PhotoSide | undefined;
  getCaption: () => string;
}

export interface PhotoSlots {
  photos: Photos;
  hasUnsavedPhotos: boolean;
  /** The slot whose photo is being imported. */
  busySide: PhotoSide | null;
  /** The slot of the latest request, to which `error` belongs. */
  requestedSide: PhotoSide;
  error: Error | null;
  isCameraDenied: boolean;
  clearError: () => void;
  pickPhoto: (side: PhotoSide, source: PhotoSource) => void;
  removeAfterPhoto: () => void;
  /** Deletes the unsaved photos. Unmounting does not: Android unmounts the app behind the camera. */
  discardPhotos: () => void;
}

/** The form's two photos. The form is persisted around pickers and on leaving the foreground. */
export function usePhotoSlots(options: PhotoSlotsOptions): PhotoSlots {
  const { photoPairId, versionId, recoveredSide, getCaption } = options;
  const services = useServices();
  const [photos, setPhotos] = useState(options.initialPhotos);
  const [hasUnsavedPhotos, setHasUnsavedPhotos] = useState(recoveredSide !== undefined);
  const [busySide, setBusySide] = useState<PhotoSide | null>(null);
  const [requestedSide, setRequestedSide] = useState<PhotoSide>('before');
  const stagedPhotosRef = useRef<StagedPhoto[]>([]);
  // Orders a discard after a running import, which would otherwise persist the form again.
  const [importLock] = useState(() => new Mutex());

  function changePhotos(nextPhotos: Photos): void {
    setPhotos(nextPhotos);
    setHasUnsavedPhotos(true);
  }

  function persistForm(targetSide: PhotoSide, { before, after }: Photos): Promise<void> {
    return savePendingPhotoPair(services, {
      photoPairId,
      versionId,
      targetSide,
      before,
      after,
      caption: getCaption(),
    });
  }

  async function importPhoto({ side, launchPicker }: PickRequest): Promise<void> {
    setRequestedSide(side);
    let stagedPhoto: StagedPhoto | null = null;
    try {
      await persistForm(side, photos);
      const pickedPhoto = await launchPicker();
      if (pickedPhoto !== null) {
        setBusySide(side);
        stagedPhoto = await stagePhoto(services, pickedPhoto);
        stagedPhotosRef.current.push(stagedPhoto);
        const nextPhotos = { ...photos, [side]: stagedPhoto };
        changePhotos(nextPhotos);
        await persistForm(side, nextPhotos);
      }
    } finally {
      setBusySide(null);
      if (stagedPhoto === null && !hasUnsavedPhotos) {
        await discardPendingPhotoPair(services);
      }
    }
  }

  const importCommand = useCommand(
    (request: PickRequest) => importLock.runExclusive(() => importPhoto(request)),
    { hasInlineError: true },
  );
  const discardCommand = useCommand(async () => {
    await importLock.waitForUnlock();
    await discardPendingPhotoPair(services);
    for (const stagedPhoto of stagedPhotosRef.current) {
      await discardStagedFile(services, stagedPhoto);
    }
  });

  const onRecover = useEffectEvent((side: PhotoSide) =>
    importCommand.run({ side, launchPicker: () => services.photoPicker.getPendingPhoto() }),
  );
  useEffect(() => {
    if (recoveredSide !== undefined) {
      onRecover(recoveredSide);
    }
  }, [recoveredSide]);

  const persistCommand = useCommand(() => persistForm('after', photos));
  const onAppStateChange = useEffectEvent((appState: AppStateStatus) => {
    // A running import has persisted the form already, together with its target slot.
    if (appState !== 'active' && hasUnsavedPhotos && !importLock.isLocked()) {
      persistCommand.run();
    }
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      onAppStateChange(appState),
    );
    return () => subscription.remove();
  }, []);

  return {
    photos,
    hasUnsavedPhotos,
    busySide,
    requestedSide,
    error: importCommand.error,
    isCameraDenied: hasErrorCode(importCommand.error, 'camera_denied'),
    clearError: importCommand.clearError,
    pickPhoto: (side, source) =>
      importCommand.run({ side, launchPicker: () => services.photoPicker.pickPhoto(source) }),
    removeAfterPhoto: () => changePhotos({ ...photos, after: null }),
    discardPhotos: discardCommand.run,
  };
}
