import { getAppText } from './appText';
import type { Screenshot } from './captureScreenshots';
import { getScenario } from './states/appState';
import { defineStates } from './states/defineStates';
import { VARIANTS, type Variant } from './variants';

function getVariant(variantName: string): Variant {
  const variant = VARIANTS.find(({ name }) => name === variantName);
  if (variant === undefined) {
    const knownNames = VARIANTS.map(({ name }) => name).join(', ');
    throw new Error(`variant "${variantName}" is unknown, expected one of ${knownNames}`);
  }
  return variant;
}

/** Combines each state whose name matches `statePattern` with each of `variantNames`. */
export function selectScreenshots(statePattern: RegExp, variantNames: string[]): Screenshot[] {
  const screenshots = variantNames.map(getVariant).flatMap((variant) =>
    Object.entries(defineStates(getAppText(variant.language)))
      .filter(([stateName]) => statePattern.test(stateName))
      .map(([stateName, state]) => ({ name: `${stateName}.${variant.name}`, state, variant }))
      // A change of scenario reloads the page, so the states of one scenario stay together.
      .sort((left, right) => getScenario(left.state).localeCompare(getScenario(right.state))),
  );
  if (screenshots.length === 0) {
    throw new Error(`statePattern ${statePattern} matches no state`);
  }
  return screenshots;
}
