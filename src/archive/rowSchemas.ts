import { z } from 'zod';
import type { ClosureBundle } from '../domain/closureBundle';
import { docTypeNameSchema, type DocType } from '../domain/docType';
import { captionSchema, photoSchema, type PhotoPair } from '../domain/photoPair';
import { projectFieldsSchema, type Project } from '../domain/project';
import type { Snapshot } from '../domain/snapshot';
import { storedFileSchema } from '../domain/storedFile';
import { timestampSchema } from '../domain/timestamp';
import { memoSchema, type Version } from '../domain/version';

// The order of the keys below is their order in the project JSON, so it affects archive names.

/** A project's ID becomes part of a file name, so its alphabet is restricted. */
const idSchema = z.string().regex(/^[0-9a-z-]{1,64}$/);

export const projectSchema: z.ZodType<Project> = z.object({
  id: idSchema,
  ...projectFieldsSchema.shape,
  status: z.enum(['open', 'closed']),
  closedAt: timestampSchema.nullable(),
  duplicatedFromId: idSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const docTypeSchema: z.ZodType<DocType> = z.object({
  id: idSchema,
  projectId: idSchema,
  name: docTypeNameSchema,
  sortOrder: z.int32(),
  nextVersionNo: z.int32().min(1),
});

export const versionSchema: z.ZodType<Version> = z.object({
  id: idSchema,
  projectId: idSchema,
  docTypeId: idSchema,
  versionNo: z.int32().min(1),
  state: z.enum(['draft', 'confirmed', 'superseded']),
  fileName: z.string().refine((fileName) => !fileName.includes('\0'), 'contains U+0000'),
  ...storedFileSchema.shape,
  memo: memoSchema,
  addedAt: timestampSchema,
  confirmedAt: timestampSchema.nullable(),
  supersededAt: timestampSchema.nullable(),
});

export const photoPairSchema: z.ZodType<PhotoPair> = z.object({
  id: idSchema,
  projectId: idSchema,
  versionId: idSchema,
  sequenceNo: z.int32().min(1),
  before: photoSchema,
  after: photoSchema.nullable(),
  caption: captionSchema,
  snapshotId: idSchema.nullable(),
  createdAt: timestampSchema,
});

export const snapshotSchema: z.ZodType<Snapshot> = z.object({
  id: idSchema,
  projectId: idSchema,
  versionId: idSchema,
  sequenceNo: z.int32().min(1),
  kind: z.enum(['confirmation', 'photo_addendum']),
  payloadJson: z.string(),
  createdAt: timestampSchema,
});

export const closureBundleSchema: z.ZodType<ClosureBundle> = z.object({
  closedAt: timestampSchema,
  entries: z.array(
    z.object({ docTypeId: idSchema, docTypeName: z.string(), snapshotId: idSchema.nullable() }),
  ),
});
