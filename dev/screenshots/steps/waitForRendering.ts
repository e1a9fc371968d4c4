import type { Page } from '@playwright/test';

const STABLE_FRAME_COUNT = 4;

/** Resolves when fonts and images have loaded and the DOM has stopped changing. */
export async function waitForRendering(page: Page): Promise<void> {
  // Unlike `evaluate`, `waitForFunction` applies the page's timeout.
  await page.waitForFunction(async (stableFrameCount) => {
    let unchangedFrameCount = 0;
    const observer = new MutationObserver(() => (unchangedFrameCount = 0));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    while (unchangedFrameCount < stableFrameCount) {
      // `decode` never settles for a lazy image outside the viewport.
      for (const lazyImage of document.querySelectorAll('img[loading=lazy]')) {
        lazyImage.setAttribute('loading', 'eager');
      }
      const images = [...document.querySelectorAll<HTMLImageElement>('img, image')];
      const finiteAnimations = document
        .getAnimations()
        .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
      await Promise.allSettled([
        document.fonts.ready,
        ...images.filter((image) => image.checkVisibility()).map((image) => image.decode()),
        ...finiteAnimations.map(({ finished }) => finished),
      ]);
      await new Promise(requestAnimationFrame);
      unchangedFrameCount += 1;
    }
    observer.disconnect();
    return true;
  }, STABLE_FRAME_COUNT);
}
