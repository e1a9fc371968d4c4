import { expect, type Locator, type Page } from '@playwright/test';
import { combineSteps, type Step } from './step';
import { waitForRendering } from './waitForRendering';

type ControlRole = 'button' | 'checkbox' | 'radio' | 'tab' | 'textbox' | 'searchbox';

export const STEP_TIMEOUT_MILLISECONDS = 30_000;

/** An accessible name is a comma-separated list of parts, and `name` matches the leading ones. */
export function getControl(page: Page, role: ControlRole, name: string): Locator {
  return page.getByRole(role, { name: new RegExp(`^${RegExp.escape(name)}(,|$)`) }).first();
}

/** Matches a text or an accessible name, except on a covered screen or an unselected tab. */
export function getShownText(page: Page, text: string): Locator {
  return page
    .getByText(text)
    .or(page.getByLabel(text))
    .and(page.locator(':not([aria-hidden=true] *)'))
    .filter({ visible: true })
    .first();
}

export function pressControl(role: ControlRole, name: string): Step {
  return (page) => getControl(page, role, name).tap();
}

export function pressButton(name: string): Step {
  return pressControl('button', name);
}

export function fillField(label: string, value: string, role: ControlRole = 'textbox'): Step {
  return (page) => getControl(page, role, label).fill(value);
}

export function waitForText(text: string): Step {
  return (page) => getShownText(page, text).waitFor();
}

export function waitForEnabledButton(name: string): Step {
  return (page) =>
    expect(getControl(page, 'button', name)).toBeEnabled({ timeout: STEP_TIMEOUT_MILLISECONDS });
}

export function waitForTextRemoval(text: string): Step {
  return (page) => page.getByText(text, { exact: true }).waitFor({ state: 'detached' });
}

/** Runs in the page. Scrolls each shown list by half its height, and from its end to its start. */
function advanceScrollPositions(): void {
  for (const element of document.querySelectorAll('div:not([aria-hidden=true] *)')) {
    const { scrollTop, scrollHeight, clientHeight } = element;
    if (scrollHeight > clientHeight && getComputedStyle(element).overflowY === 'auto') {
      const isAtEnd = scrollTop + clientHeight >= scrollHeight - 1;
      element.scrollTop = isAtEnd ? 0 : scrollTop + clientHeight / 2;
    }
  }
}

/** A virtualized list renders an item only when the item is near the viewport. */
export function scrollToButton(name: string): Step {
  return async (page) => {
    const button = getControl(page, 'button', name);
    let attemptCount = 0;
    await expect(async () => {
      if (attemptCount++ > 0) {
        await page.evaluate(advanceScrollPositions);
      }
      await waitForRendering(page);
      expect(await button.count(), `button count for name "${name}"`).toBe(1);
    }).toPass({ intervals: [0], timeout: STEP_TIMEOUT_MILLISECONDS });
    await button.scrollIntoViewIfNeeded();
  };
}

export function pressListItem(name: string): Step {
  return combineSteps(scrollToButton(name), pressButton(name));
}

/** Spreads two fingers, and fails unless the last shown element that matches `selector` grows. */
export function pinchToZoom(selector: string): Step {
  return async (page) => {
    const content = page.locator(selector).filter({ visible: true }).last();
    const getBounds = (): Promise<DOMRect> =>
      content.evaluate((element) => element.getBoundingClientRect().toJSON());
    await content.waitFor();
    await waitForRendering(page);
    const { x, y, width, height } = await getBounds();
    const session = await page.context().newCDPSession(page);
    for (const [index, distance] of [30, 40, 50, 70, 90, 110].entries()) {
      await session.send('Input.dispatchTouchEvent', {
        type: index === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [-distance, distance].map((offset, id) => ({
          id,
          x: x + width / 2 + offset,
          y: y + height / 2,
        })),
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
    await waitForRendering(page);
    expect((await getBounds()).width, 'content width after the pinch').toBeGreaterThan(width);
  };
}
