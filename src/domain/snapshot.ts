import { z } from 'zod';
import type { DocType } from './docType';
import { AppError } from './errors';
import { photoSchema, type CompletePhotoPair } from './photoPair';
import type { Project } from './project';
import { storedFileSchema } from './storedFile';
import { timestampSchema, type Timestamp } from './timestamp';
import type { Version } from './version';

const SNAPSHOT_SCHEMA_VERSION = 1;

/** A stored format. It refers to files by hash and contains no row ID and no path. */
const snapshotPayloadSchema = z.object({
  schemaVersion: z.literal(SNAPSHOT_SCHEMA_VERSION),
  project: z.object({ name: z.string(), site: z.string(), client: z.string(), notes: z.string() }),
  docTypeName: z.string(),
  versionNo: z.int().min(1),
  fileName: z.string(),
  ...storedFileSchema.shape,
  memo: z.string(),
  addedAt: timestampSchema,
  confirmedAt: timestampSchema,
  photoPairs: z.array(z.object({ before: photoSchema, after: photoSchema, caption: z.string() })),
});

export type SnapshotPayload = z.infer<typeof snapshotPayloadSchema>;
export type RecordedPhotoPair = SnapshotPayload['photoPairs'][number];

/** A `photo_addendum` holds only the pairs that were recorded after the confirmation. */
type SnapshotKind = 'confirmation' | 'photo_addendum';

export interface Snapshot {
  id: string;
  projectId: string;
  versionId: string;
  /** Creation order within the project, from 1 without gaps. */
  sequenceNo: number;
  kind: SnapshotKind;
  payloadJson: string;
  createdAt: Timestamp;
}

interface SnapshotSource {
  project: Project;
  docType: DocType;
  version: Version;
  photoPairs: readonly CompletePhotoPair[];
}

/** The schema drops every row property that the payload does not declare. */
export function serializeSnapshotPayload(source: SnapshotSource): string {
  const payload = snapshotPayloadSchema.parse({
    ...source.version,
    schemaVersion: SNAPSHOT_SCHEMA_VERSION,
    project: source.project,
    docTypeName: source.docType.name,
    photoPairs: source.photoPairs,
  });
  return JSON.stringify(payload);
}

export function parseSnapshotPayload(snapshot: Snapshot): SnapshotPayload {
  try {
    return snapshotPayloadSchema.parse(JSON.parse(snapshot.payloadJson));
  } catch (cause) {
    throw new AppError(
      'snapshot_unreadable',
      `payloadJson of snapshot ${snapshot.id} does not match schemaVersion ${SNAPSHOT_SCHEMA_VERSION}`,
      { cause },
    );
  }
}
