import type { AppText } from '../appText';
import {
  fillField,
  pinchToZoom,
  pressButton,
  waitForText,
  waitForTextRemoval,
} from '../steps/controls';
import { openProject } from '../steps/sampleNavigation';
import {
  deleteStoredFiles,
  failOperation,
  suspendOperation,
  waitForOperation,
} from '../steps/standIns';
import { combineSteps, type Step } from '../steps/step';
import type { AppStates } from './appState';

/** A page's accessible name includes the page count, which depends on the layout of the record. */
function pressFirstPage(): Step {
  return (page) =>
    page
      .getByRole('button')
      .filter({ has: page.locator('svg') })
      .first()
      .tap();
}

export function definePdfPreviewStates(text: AppText): AppStates {
  const { common, input, pdfPreview, photos, project, projectForm, sample, terms, getErrorTitle } =
    text;
  const openHouse = openProject(text, 'house');
  const openClinic = openProject(text, 'clinic');
  const exportPdf = pressButton(project.exportPdf);
  const openPage = combineSteps(
    openHouse,
    exportPdf,
    pressFirstPage(),
    waitForText(pdfPreview.nextPage),
  );
  return {
    'pdf-progress': {
      steps: [
        openHouse,
        suspendOperation(/^pdfPrinter/),
        exportPdf,
        waitForOperation(/^pdfPrinter/),
      ],
      expectedText: pdfPreview.progressTitle,
    },
    'pdf-ready': { steps: [openClinic, exportPdf], expectedText: pdfPreview.tapHint },
    'pdf-nothing-confirmed': {
      steps: [openProject(text, 'nursery'), exportPdf],
      expectedText: pdfPreview.unconfirmedTitle,
    },
    'pdf-unrecorded-pairs': {
      steps: [openHouse, exportPdf],
      expectedText: photos.unrecordedCount(1),
    },
    'pdf-missing-files': {
      steps: [deleteStoredFiles(), openClinic, exportPdf],
      expectedText: pdfPreview.missingBody,
    },
    'pdf-renamed-project': {
      steps: [
        openClinic,
        pressButton(projectForm.editTitle),
        fillField(terms.projectName, input.longProject.name),
        pressButton(common.save),
        exportPdf,
        waitForTextRemoval(projectForm.saved),
      ],
      expectedText: pdfPreview.renamedTitle(sample.clinic.fields.name),
    },
    'pdf-failed': {
      steps: [openHouse, failOperation(/^pdfPrinter/), exportPdf],
      expectedText: getErrorTitle('export_failed'),
    },
    'pdf-page': { steps: [openPage], expectedText: pdfPreview.zoomHint },
    'pdf-page-zoomed': { steps: [openPage, pinchToZoom('svg')], expectedText: pdfPreview.zoomHint },
  };
}
