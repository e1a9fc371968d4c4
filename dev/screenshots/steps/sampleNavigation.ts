import type { AppText } from '../appText';
import { pressButton, pressControl, pressListItem } from './controls';
import { combineSteps, type Step } from './step';

type SampleProjectKey = 'house' | 'clinic' | 'apartments' | 'annex' | 'nursery' | 'office';

export function openProject({ sample }: AppText, projectKey: SampleProjectKey): Step {
  return pressListItem(sample[projectKey].fields.name);
}

export function selectTab({ project }: AppText, tab: keyof AppText['project']['tabs']): Step {
  return pressControl('tab', project.tabs[tab]);
}

export function openDrawings(text: AppText, projectKey: SampleProjectKey): Step {
  return combineSteps(openProject(text, projectKey), pressButton(text.sample.docTypes.drawings));
}

export function openDrawingsVersion(
  text: AppText,
  projectKey: SampleProjectKey,
  versionNo: number,
): Step {
  return combineSteps(openDrawings(text, projectKey), pressListItem(text.terms.version(versionNo)));
}
