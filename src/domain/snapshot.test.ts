import { parseSnapshotPayload, type Snapshot } from './snapshot';

const PAYLOAD = {
  schemaVersion: 1,
  project: { name: 'Maple Street House', site: '', client: '', notes: '' },
  docTypeName: 'Drawings',
  versionNo: 1,
  fileName: 'plan.pdf',
  sha256: 'a'.repeat(64),
  fileSize: 3,
  memo: '',
  addedAt: '2027-01-08T09:41:00+09:00',
  confirmedAt: '2027-01-09T10:00:00+09:00',
  photoPairs: [],
};

it('parses a payload of schemaVersion 1', () => {
  expect(parseSnapshotPayload({ payloadJson: JSON.stringify(PAYLOAD) } as Snapshot)).toEqual(
    PAYLOAD,
  );
});

it.each([
  ['truncated JSON', '{"schemaVersion":1'],
  ['a newer schemaVersion', JSON.stringify({ ...PAYLOAD, schemaVersion: 2 })],
  ['a malformed hash', JSON.stringify({ ...PAYLOAD, sha256: '../logbook' })],
])('rejects %s', (_description, payloadJson) => {
  expect(() => parseSnapshotPayload({ payloadJson } as Snapshot)).toThrow(
    expect.objectContaining({ code: 'snapshot_unreadable' }),
  );
});
