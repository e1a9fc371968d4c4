import { getGeneration, type Generation } from '../../archive/generation';
import { serializeProjectJson } from '../../archive/projectJson';
import type { Bag } from '../../archive/readBag';
import { replaceRowIds } from '../../archive/replaceRowIds';
import { readProjectRows } from '../../database/projectRows';
import { findProject } from '../../database/projects';
import type { ProjectRows } from '../../domain/projectRows';
import type { SqlExecutor } from '../../services/database';

export type ProjectMatch =
  | { status: 'new' }
  | { status: 'identical'; projectId: string }
  | { status: 'different'; localGeneration: Generation };

/** A separate copy takes its ID from the content, so that a second restore recognizes it. */
export function getSeparateProjectId(bag: Bag): string {
  // Formats 30 digits of the digest as a version 8 (custom) UUID.
  return bag.contentDigest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

async function findProjectRows(executor: SqlExecutor, id: string): Promise<ProjectRows | null> {
  return (await findProject(executor, id)) && readProjectRows(executor, id);
}

function serializeWithoutIds(rows: ProjectRows): Promise<string> {
  let idCount = 0;
  const numberedRows = replaceRowIds(rows, '0', () => String((idCount += 1)));
  return serializeProjectJson({ rows: numberedRows, missingHashes: new Set() });
}

async function hasSameContent(left: ProjectRows, right: ProjectRows): Promise<boolean> {
  return (
    left.project.updatedAt === right.project.updatedAt &&
    (await serializeWithoutIds(left)) === (await serializeWithoutIds(right))
  );
}

/** Compares an archive with the projects on this device. The caller must hold the write queue. */
export async function matchProject(executor: SqlExecutor, bag: Bag): Promise<ProjectMatch> {
  const localRows = await findProjectRows(executor, bag.rows.project.id);
  const separateRows = await findProjectRows(executor, getSeparateProjectId(bag));
  for (const rows of [localRows, separateRows]) {
    if (rows !== null && (await hasSameContent(rows, bag.rows))) {
      return { status: 'identical', projectId: rows.project.id };
    }
  }
  return localRows === null
    ? { status: 'new' }
    : { status: 'different', localGeneration: getGeneration(localRows) };
}
