import { expect, test } from '@playwright/test';
import { auditPage } from '../../dev/screenshots/auditPage';

test.use({ viewport: { width: 320, height: 568 } });

const CASES = [
  {
    title: 'accepts a named control of 48×48',
    html: '<button style="width: 48px; height: 48px">OK</button>',
    expectedViolations: [],
  },
  {
    title: 'reports a control that is 47 high',
    html: '<button style="width: 48px; height: 47px">OK</button>',
    expectedViolations: ['control "OK" is 48×47, below 48×48'],
  },
  {
    title: 'reports a control whose only text is an icon',
    html: '<button style="width: 48px; height: 48px">\u{F0156}</button>',
    expectedViolations: ['control button of 48×48 has no accessible name'],
  },
  {
    title: 'ignores a control on a covered screen',
    html: '<div aria-hidden="true"><button></button></div>',
    expectedViolations: [],
  },
  {
    title: 'reports a page that is wider than the viewport',
    html: '<div style="width: 400px">Memo</div>',
    expectedViolations: ['page scrollWidth 400 exceeds clientWidth 320'],
  },
  {
    title: 'reports text that the screen clips at its edge',
    html: '<div style="overflow: hidden"><div dir="auto" style="width: 400px">Memo</div></div>',
    expectedViolations: ['"Memo" spans x 0 to 400, outside 0 to 320'],
  },
];

for (const { title, html, expectedViolations } of CASES) {
  test(`auditPage ${title}`, async ({ page }) => {
    await page.setContent(`<!doctype html><body style="margin: 0">${html}`);

    expect(await auditPage(page)).toEqual(expectedViolations);
  });
}
