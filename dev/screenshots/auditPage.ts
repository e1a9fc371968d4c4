import type { Page } from '@playwright/test';

const MIN_CONTROL_SIZE = 48;

const CONTROL_SELECTOR = [
  'a[href], button, input, select, textarea',
  ...['button', 'checkbox', 'link', 'radio', 'switch', 'tab'].map((role) => `[role=${role}]`),
].join(', ');

/** Returns one line for each undersized control, unnamed control and horizontal overflow. */
export function auditPage(page: Page): Promise<string[]> {
  return page.evaluate(
    ({ controlSelector, minSize }) => {
      function listShownElements(selector: string): HTMLElement[] {
        return [...document.querySelectorAll<HTMLElement>(selector)].filter(
          (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
        );
      }

      /** Icons are private-use characters, which a screen reader cannot pronounce. */
      function getName(element: HTMLElement): string {
        return (element.ariaLabel ?? element.innerText).replace(/\p{Private_Use}/gu, '').trim();
      }

      function isInHorizontalScroller({ parentElement }: HTMLElement): boolean {
        return (
          parentElement !== null &&
          (getComputedStyle(parentElement).overflowX === 'auto' ||
            isInHorizontalScroller(parentElement))
        );
      }

      const violations: string[] = [];
      const controls = listShownElements(controlSelector);
      for (const control of controls) {
        const { offsetWidth, offsetHeight } = control;
        const size = `${offsetWidth}×${offsetHeight}`;
        if (getName(control) === '') {
          violations.push(
            `control ${control.role ?? control.localName} of ${size} has no accessible name`,
          );
        }
        if (Math.min(offsetWidth, offsetHeight) < minSize) {
          violations.push(`control "${getName(control)}" is ${size}, below ${minSize}×${minSize}`);
        }
      }

      const { clientWidth, scrollWidth } = document.documentElement;
      if (scrollWidth > clientWidth) {
        violations.push(`page scrollWidth ${scrollWidth} exceeds clientWidth ${clientWidth}`);
      }
      // Screens clip their content, so most overflow does not change the page's scrollWidth.
      const texts = listShownElements('div[dir]');
      for (const element of [...controls, ...texts]) {
        const { left, right } = element.getBoundingClientRect();
        if ((left < -1 || right > clientWidth + 1) && !isInHorizontalScroller(element)) {
          const range = `${Math.round(left)} to ${Math.round(right)}`;
          violations.push(`"${getName(element)}" spans x ${range}, outside 0 to ${clientWidth}`);
        }
      }
      return [...new Set(violations)];
    },
    { controlSelector: CONTROL_SELECTOR, minSize: MIN_CONTROL_SIZE },
  );
}
