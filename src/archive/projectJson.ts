import { z } from 'zod';
import { AppError } from '../domain/errors';
import { sha256Schema } from '../domain/hash';
import { listReferencedFiles, type ProjectRows } from '../domain/projectRows';
import { mapInTimeSlices } from '../domain/timeSlices';
import { parseValue, requireRule } from './rowRules';
import {
  closureBundleSchema,
  docTypeSchema,
  photoPairSchema,
  projectSchema,
  snapshotSchema,
  versionSchema,
} from './rowSchemas';

const FORMAT = 'energy-document-version-control/project-archive';
const FORMAT_VERSION = 1;

/** The content of the project JSON. It depends on no language, clock or device. */
export interface ProjectArchive {
  rows: ProjectRows;
  /** The referenced files that the archive does not hold. */
  missingHashes: ReadonlySet<string>;
}

const headerSchema = z.object({ format: z.literal(FORMAT), formatVersion: z.int().min(1) });

/** The lists are parsed row by row afterwards, so that a large project does not block the thread. */
const rowListsSchema = z.object({
  project: projectSchema,
  docTypes: z.array(z.unknown()),
  versions: z.array(z.unknown()),
  photoPairs: z.array(z.unknown()),
  snapshots: z.array(z.unknown()),
  closureBundle: closureBundleSchema.nullable(),
});

const missingFilesSchema = z.object({ missingFiles: z.array(sha256Schema) });

/** The result has only the declared keys, in the declared order. */
async function parseRows(input: unknown): Promise<ProjectRows> {
  const { project, closureBundle, ...lists } = parseValue(rowListsSchema, input, 'json');
  function parseList<Row>(listName: keyof typeof lists, schema: z.ZodType<Row>): Promise<Row[]> {
    return mapInTimeSlices(lists[listName], (row, index) =>
      parseValue(schema, row, `${listName}.${index}`),
    );
  }
  return {
    project,
    docTypes: await parseList('docTypes', docTypeSchema),
    versions: await parseList('versions', versionSchema),
    photoPairs: await parseList('photoPairs', photoPairSchema),
    snapshots: await parseList('snapshots', snapshotSchema),
    closureBundle,
  };
}

/** Equal content gives equal text. */
export async function serializeProjectJson(archive: ProjectArchive): Promise<string> {
  const json = {
    format: FORMAT,
    formatVersion: FORMAT_VERSION,
    ...(await parseRows(archive.rows)),
    missingFiles: [...archive.missingHashes].sort(),
  };
  return `${JSON.stringify(json, null, 2)}\n`;
}

/** Returns the JSON value of `text`, or null when it is not JSON of this format. */
export function identifyProjectJson(text: string): unknown {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return null;
  }
  const header = headerSchema.safeParse(json).data;
  if (header !== undefined && header.formatVersion > FORMAT_VERSION) {
    throw new AppError(
      'archive_too_new',
      `formatVersion ${header.formatVersion} exceeds FORMAT_VERSION ${FORMAT_VERSION}`,
    );
  }
  return header === undefined ? null : json;
}

/** Validates each value of the result of `identifyProjectJson`, but not the rules between rows. */
export async function parseProjectJson(json: unknown): Promise<ProjectArchive> {
  const rows = await parseRows(json);
  const { missingFiles } = parseValue(missingFilesSchema, json, 'json');
  const referencedHashes = new Set(listReferencedFiles(rows).map((file) => file.sha256));
  for (const sha256 of missingFiles) {
    requireRule(referencedHashes.has(sha256), `missingFiles has the unreferenced sha256 ${sha256}`);
  }
  return { rows, missingHashes: new Set(missingFiles) };
}
