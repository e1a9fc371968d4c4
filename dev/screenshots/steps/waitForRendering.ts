import type { Page } from '@playwright/test';

const STABLE_FRAME_COUNT = 4;
const MAX_FRAME_COUNT = 600;

/** Resolves when fonts and images have loaded and the DOM has stopped changing. */
export function waitForRendering(page: Page): Promise<void> {
  return page.evaluate(
    async ({ stableFrameCount, maxFrameCount }) => {
      let unchangedFrameCount = 0;
      const observer = new MutationObserver(() => (unchangedFrameCount = 0));
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      for (let frameIndex = 0; unchangedFrameCount < stableFrameCount; frameIndex++) {
        if (frameIndex === maxFrameCount) {
          throw new Error(`the DOM still changes after maxFrameCount ${maxFrameCount}`);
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
    },
    { stableFrameCount: STABLE_FRAME_COUNT, maxFrameCount: MAX_FRAME_COUNT },
  );
}
