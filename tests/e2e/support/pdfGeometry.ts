import type { Page } from '@playwright/test';

export interface InkBox {
  label: string;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Returns, for each page, the box in points of each image and of the glyphs of each line. */
export function measureInkBoxes(page: Page): Promise<InkBox[][]> {
  return page.locator('svg').evaluateAll((svgs) => {
    const canvas = document.createElement('canvas').getContext('2d');
    return svgs.map((svg) =>
      Array.from(svg.querySelectorAll<SVGGraphicsElement>('text, image'), (element) => {
        const { x, y, width, height } = element.getBBox();
        if (element.tagName === 'image') {
          return { label: 'image', left: x, top: y, right: x + width, bottom: y + height };
        }
        const { fontWeight, fontSize, fontFamily } = getComputedStyle(element);
        canvas.font = `${fontWeight} ${fontSize} ${fontFamily}`;
        const metrics = canvas.measureText(element.textContent);
        const {
          a: scale,
          e: originX,
          f: baseline,
        } = element.transform.baseVal.consolidate().matrix;
        return {
          label: element.textContent,
          left: originX + x * scale,
          right: originX + (x + width) * scale,
          top: baseline - metrics.actualBoundingBoxAscent * scale,
          bottom: baseline + metrics.actualBoundingBoxDescent * scale,
        };
      }),
    );
  });
}

export function listOverlaps(boxes: InkBox[]) {
  return boxes.flatMap((box, index) =>
    boxes
      .slice(index + 1)
      .filter(({ left, right }) => left < box.right && right > box.left)
      .filter(({ top, bottom }) => top < box.bottom && bottom > box.top)
      .map(({ label }) => [box.label, label]),
  );
}
