import type { PhotoSide } from '../../../src/domain/photoPair';
import type { PhotoSource } from '../../../src/services/pickers';
import { renderJpeg } from '../../node/renderJpeg';
import { createPhotoSvg } from '../../sample-data/photos/createPhotoSvg';
import type { AppText } from '../appText';
import {
  fillField,
  pinchToZoom,
  pressButton,
  pressControl,
  pressListItem,
  waitForEnabledButton,
  waitForText,
} from '../steps/controls';
import { openDrawingsVersion, openProject, selectTab } from '../steps/sampleNavigation';
import {
  deleteStoredFiles,
  denyPhotoSource,
  enqueuePhoto,
  restartApp,
  suspendOperation,
} from '../steps/standIns';
import { combineSteps, runSteps, type Step } from '../steps/step';
import type { AppStates } from './appState';

export function definePhotoFormStates(text: AppText): AppStates {
  const { common, photos, sample, terms, getErrorTitle } = text;
  const { form } = photos;

  function pressSource(side: PhotoSide, source: PhotoSource): Step {
    return pressButton(`${photos.photoLabel[side]}, ${form.source[source]}`);
  }

  function pickPhoto(side: PhotoSide, exifTime: string | null): Step {
    const exif = exifTime ? { DateTimeOriginal: exifTime, OffsetTimeOriginal: '+09:00' } : null;
    return async (page) => {
      const content = await renderJpeg(createPhotoSvg({ scene: 'windowTaping', side, variant: 8 }));
      await runSteps(page, [
        enqueuePhoto({ fileName: 'photo.jpg', content: new Uint8Array(content), exif }),
        pressSource(side, 'library'),
      ]);
    };
  }

  const openForm = combineSteps(openDrawingsVersion(text, 'house', 4), pressButton(photos.addPair));
  const fillCaption = fillField(terms.caption, sample.captions.windowTaping);
  const pickBeforePhoto = combineSteps(
    pickPhoto('before', '2027:01:06 10:14:32'),
    waitForEnabledButton(form.saveBeforeOnly),
  );
  return {
    'photo-form-empty': { steps: [openForm], expectedText: form.slotHint.before },
    'photo-form-importing': {
      steps: [openForm, suspendOperation(/^imageProcessor/), pickPhoto('before', null)],
      expectedText: common.loading,
    },
    'photo-form-before-only': {
      steps: [openForm, pickBeforePhoto],
      expectedText: form.saveBeforeOnly,
    },
    'photo-form-complete': {
      steps: [openForm, fillCaption, pickBeforePhoto, pickPhoto('after', '2027:01:08 09:26:05')],
      expectedText: form.removeAfterPhoto,
    },
    'photo-form-import-time': {
      steps: [openForm, pickBeforePhoto, pickPhoto('after', null)],
      expectedText: form.importTimeHint,
    },
    'photo-form-edit': {
      steps: [
        openProject(text, 'house'),
        selectTab(text, 'Photos'),
        pressListItem(photos.addAfterPhoto),
      ],
      expectedText: form.editTitle,
    },
    'photo-form-recovered': {
      steps: [openForm, fillCaption, pickBeforePhoto, restartApp()],
      expectedText: form.recovered,
    },
    'photo-form-camera-denied': {
      steps: [openForm, denyPhotoSource('camera'), pressSource('before', 'camera')],
      expectedText: getErrorTitle('camera_denied'),
    },
    'photo-form-library-denied': {
      steps: [openForm, denyPhotoSource('library'), pressSource('before', 'library')],
      expectedText: getErrorTitle('library_denied'),
    },
    'photo-form-unreadable': {
      steps: [
        openForm,
        enqueuePhoto({ fileName: 'photo.jpg', content: 'not an image' }),
        pressSource('before', 'library'),
      ],
      expectedText: getErrorTitle('image_unreadable'),
    },
  };
}

export function definePhotoViewerStates(text: AppText): AppStates {
  const { photos, sample, terms } = text;
  const openViewer = combineSteps(
    openProject(text, 'house'),
    selectTab(text, 'Photos'),
    pressListItem(`${photos.photoLabel.before}, ${sample.captions.insulationGap}`),
  );
  return {
    'photo-viewer-before': { steps: [openViewer], expectedText: photos.timeSource.exif },
    'photo-viewer-after': {
      steps: [openViewer, pressControl('radio', terms.side.after)],
      expectedText: photos.timeSource.import,
    },
    'photo-viewer-zoomed': {
      steps: [openViewer, waitForText(photos.timeSource.exif), pinchToZoom('img')],
      expectedText: photos.timeSource.exif,
    },
    'photo-viewer-missing': {
      steps: [deleteStoredFiles(), openViewer],
      expectedText: photos.missingHint,
    },
  };
}
