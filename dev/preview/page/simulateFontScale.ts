import { Dimensions } from 'react-native';

/** A rewritten value no longer ends in `px`, so repeated calls do not compound. */
function scaleDeclaration(style: CSSStyleDeclaration): void {
  for (const property of ['font-size', 'line-height']) {
    const value = style.getPropertyValue(property);
    if (value.endsWith('px')) {
      style.setProperty(property, `calc(${value} * var(--font-scale))`);
    }
  }
}

function scaleAllDeclarations(): void {
  const styleRules = [...document.styleSheets]
    .flatMap((styleSheet) => [...styleSheet.cssRules])
    .filter((rule) => rule instanceof CSSStyleRule);
  for (const { style } of [...styleRules, ...document.querySelectorAll<HTMLElement>('[style]')]) {
    scaleDeclaration(style);
  }
}

/** react-native-web always reports a `fontScale` of 1, and resets it when the window is resized. */
function overrideReportedFontScale(fontScale: number): void {
  const assignFontScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  assignFontScale();
  Dimensions.addEventListener('change', assignFontScale);
}

/**
 * Multiplies every font size and line height by `fontScale`. Unlike a phone, it ignores
 * `maxFontSizeMultiplier` and `allowFontScaling`, which react-native-web does not pass to the DOM.
 */
export function simulateFontScale(fontScale: number): void {
  if (fontScale === 1) {
    return;
  }
  document.documentElement.style.setProperty('--font-scale', String(fontScale));
  overrideReportedFontScale(fontScale);
  const observer = new MutationObserver(scaleAllDeclarations);
  observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['style'] });
}
