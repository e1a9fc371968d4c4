import type { AppText } from '../appText';
import { pressButton, pressControl } from '../steps/controls';
import { openLongDrawings } from '../steps/extraProjects';
import { openDrawings } from '../steps/sampleNavigation';
import { combineSteps } from '../steps/step';
import type { AppStates } from './appState';

export function defineCompareStates(text: AppText): AppStates {
  const { compare, sample, terms } = text;
  const openCompare = combineSteps(openDrawings(text, 'house'), pressButton(compare.title));
  return {
    'compare-two-versions': { steps: [openCompare], expectedText: compare.notConfirmed },
    'compare-version-picker': {
      steps: [openCompare, pressButton(compare.leftVersion)],
      expectedText: sample.house.drawingsV2.fileName,
    },
    'compare-same-version': {
      steps: [
        openCompare,
        pressButton(compare.leftVersion),
        pressControl('radio', terms.version(4)),
      ],
      expectedText: compare.sameTitle,
    },
    'compare-too-few': {
      steps: [openDrawings(text, 'nursery'), pressButton(compare.title)],
      expectedText: compare.tooFewTitle,
    },
    'compare-long-memos': {
      scenario: 'empty',
      steps: [openLongDrawings(text), pressButton(compare.title)],
      expectedText: compare.notConfirmed,
    },
  };
}
