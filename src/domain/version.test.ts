import { isSkippedDraft, type Version } from './version';

it.each([
  [true, { state: 'draft', versionNo: 1 }, { versionNo: 2 }],
  [false, { state: 'draft', versionNo: 3 }, { versionNo: 2 }],
  [false, { state: 'superseded', versionNo: 1 }, { versionNo: 2 }],
  [false, { state: 'draft', versionNo: 1 }, null],
])(
  'isSkippedDraft returns %p for %j with confirmedVersion %j',
  (isSkipped, version, confirmedVersion) => {
    expect(isSkippedDraft(version as Version, confirmedVersion as Version | null)).toBe(isSkipped);
  },
);
