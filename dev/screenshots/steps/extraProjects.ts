import type { AppText } from '../appText';
import { pressButton, pressListItem } from './controls';
import { combineSteps, type Step } from './step';

/** Adds a project that has only `name`, and restarts the app. */
export function addEmptyProject(name: string): Step {
  return (page) =>
    page.evaluate(async (name) => {
      await preview.builders.addSampleProject(preview.sampleContext, { name });
      preview.restartApp();
    }, name);
}

/** Adds a project with long texts, 12 types and two drawings versions, and restarts the app. */
export function addLongProject({ input, docTypes }: AppText): Step {
  const { drawings, ...otherPresets } = docTypes.presets;
  const otherTypeNames = [
    ...input.longDocTypeNames,
    ...Object.values(docTypes.suggestions),
    ...Object.values(otherPresets),
  ];
  return (page) =>
    page.evaluate(
      async ({ input, drawings, otherTypeNames }) => {
        const { builders, sampleContext } = preview;
        const projectId = await builders.addSampleProject(sampleContext, input.longProject);
        const drawingsId = await builders.addSampleDocType(sampleContext, projectId, drawings);
        for (const name of otherTypeNames) {
          await builders.addSampleDocType(sampleContext, projectId, name);
        }
        for (const [index, memo] of input.longMemos.entries()) {
          await builders.addSampleVersion(sampleContext, drawingsId, {
            fileName: `${input.longFileStem}${index + 1}.pdf`,
            bytes: builders.createFloorPlanPdf({ jobNumber: '26-044', revisionNo: index + 1 }),
            memo,
            confirmedAt: index === 0 ? builders.SAMPLE_PRESENT_TIME : undefined,
          });
        }
        preview.restartApp();
      },
      { input, drawings, otherTypeNames },
    );
}

/** Adds the long project and opens the version history of its drawings. */
export function openLongDrawings(text: AppText): Step {
  return combineSteps(
    addLongProject(text),
    pressListItem(text.input.longProject.name),
    pressButton(text.docTypes.presets.drawings),
  );
}
