import { createGuard } from './guard';

function createClosedProjectGuards(table: string): string[] {
  return (['INSERT', 'UPDATE', 'DELETE'] as const).map((event) => {
    const row = event === 'INSERT' ? 'NEW' : 'OLD';
    const isClosed = `(SELECT status FROM projects WHERE id = ${row}.project_id) = 'closed'`;
    return createGuard(table, event, 'project is closed', isClosed);
  });
}

function createAppendOnlyGuards(table: string): string[] {
  return [
    createGuard(table, 'UPDATE', 'table is append-only', 'TRUE'),
    createGuard(table, 'DELETE', 'table is append-only', 'TRUE'),
  ];
}

function createImmutableColumnGuard(table: string, columns: string): string {
  return createGuard(table, `UPDATE OF ${columns}`, 'column is immutable', 'TRUE');
}

/** REPLACE deletes a conflicting row without firing its DELETE triggers, so conflicts abort first. */
function createConflictGuard(table: string, conflictCondition: string): string {
  const hasConflict = `EXISTS (SELECT 1 FROM ${table} WHERE ${conflictCondition})`;
  return createGuard(table, 'INSERT', 'row conflicts with an existing row', hasConflict);
}

const PROJECT_GUARDS = [
  createConflictGuard('projects', 'id = NEW.id'),
  createImmutableColumnGuard('projects', 'id, duplicated_from_id, created_at'),
  createGuard('projects', 'INSERT', 'initial status must be open', `NEW.status <> 'open'`),
  createGuard('projects', 'UPDATE', 'project is closed', `OLD.status = 'closed'`),
  createGuard('projects', 'DELETE', 'project is closed', `OLD.status = 'closed'`),
  createGuard(
    'projects',
    'UPDATE OF status',
    'closure bundle is incomplete',
    `NEW.status = 'closed' AND EXISTS (
      SELECT 1 FROM doc_types WHERE project_id = NEW.id
      AND NOT EXISTS (SELECT 1 FROM closure_entries WHERE doc_type_id = doc_types.id))`,
  ),
];

const DOC_TYPE_GUARDS = [
  createConflictGuard(
    'doc_types',
    'id = NEW.id OR (project_id = NEW.project_id AND name_key = NEW.name_key)',
  ),
  createImmutableColumnGuard('doc_types', 'id, project_id'),
  createGuard(
    'doc_types',
    'UPDATE OF name_key',
    'row conflicts with an existing row',
    `EXISTS (SELECT 1 FROM doc_types
      WHERE project_id = NEW.project_id AND name_key = NEW.name_key AND id <> NEW.id)`,
  ),
  createGuard(
    'doc_types',
    'UPDATE OF next_version_no',
    'next_version_no cannot decrease',
    'NEW.next_version_no < OLD.next_version_no',
  ),
];

const IS_SECOND_CONFIRMED_VERSION = `NEW.state = 'confirmed' AND EXISTS (SELECT 1 FROM versions
  WHERE doc_type_id = NEW.doc_type_id AND state = 'confirmed' AND id <> NEW.id)`;

const VERSION_GUARDS = [
  createConflictGuard(
    'versions',
    'id = NEW.id OR (doc_type_id = NEW.doc_type_id AND version_no >= NEW.version_no)',
  ),
  createImmutableColumnGuard(
    'versions',
    'id, project_id, doc_type_id, version_no, file_name, file_size, sha256, added_at',
  ),
  createGuard(
    'versions',
    'INSERT',
    'version_no was not allocated by a type of the project',
    `NOT EXISTS (SELECT 1 FROM doc_types
      WHERE id = NEW.doc_type_id AND project_id = NEW.project_id AND next_version_no > NEW.version_no)`,
  ),
  createGuard('versions', 'INSERT', 'type has a confirmed version', IS_SECOND_CONFIRMED_VERSION),
  createGuard('versions', 'UPDATE', 'type has a confirmed version', IS_SECOND_CONFIRMED_VERSION),
  createGuard(
    'versions',
    'UPDATE OF state',
    'illegal state transition',
    `(OLD.state, NEW.state) NOT IN (VALUES ('draft', 'confirmed'), ('confirmed', 'superseded'))`,
  ),
  createGuard(
    'versions',
    'UPDATE OF state',
    'only the latest version can be confirmed',
    `NEW.state = 'confirmed' AND EXISTS (SELECT 1 FROM versions
      WHERE doc_type_id = NEW.doc_type_id AND version_no > NEW.version_no)`,
  ),
  createGuard(
    'versions',
    'UPDATE OF state',
    'the latest version cannot be superseded',
    `NEW.state = 'superseded' AND NOT EXISTS (SELECT 1 FROM versions
      WHERE doc_type_id = NEW.doc_type_id AND version_no > NEW.version_no)`,
  ),
  createGuard('versions', 'UPDATE OF memo, confirmed_at', 'row is locked', `OLD.state <> 'draft'`),
  createGuard('versions', 'UPDATE', 'row is superseded', `OLD.state = 'superseded'`),
  createGuard('versions', 'DELETE', 'row is locked', `OLD.state <> 'draft'`),
];

const SNAPSHOT_GUARDS = [
  ...createAppendOnlyGuards('snapshots'),
  createConflictGuard(
    'snapshots',
    `id = NEW.id OR (project_id = NEW.project_id AND sequence_no >= NEW.sequence_no)
      OR (version_id = NEW.version_id AND kind = 'confirmation' AND NEW.kind = 'confirmation')`,
  ),
  createGuard(
    'snapshots',
    'INSERT',
    'version_id is not a confirmed or superseded version of the project',
    `NOT EXISTS (SELECT 1 FROM versions
      WHERE id = NEW.version_id AND project_id = NEW.project_id AND state <> 'draft')`,
  ),
];

const PHOTO_PAIR_GUARDS = [
  createConflictGuard('photo_pairs', 'id = NEW.id'),
  createImmutableColumnGuard('photo_pairs', 'id, project_id, sequence_no, created_at'),
  createGuard('photo_pairs', 'UPDATE', 'row is locked', 'OLD.snapshot_id IS NOT NULL'),
  createGuard('photo_pairs', 'DELETE', 'row is locked', 'OLD.snapshot_id IS NOT NULL'),
  ...(['INSERT', 'UPDATE'] as const).flatMap((event) => [
    createGuard(
      'photo_pairs',
      event,
      'version_id belongs to another project',
      '(SELECT project_id FROM versions WHERE id = NEW.version_id) <> NEW.project_id',
    ),
    createGuard(
      'photo_pairs',
      event,
      'snapshot_id is not a snapshot of the version',
      `NEW.snapshot_id IS NOT NULL AND NOT EXISTS (SELECT 1 FROM snapshots
        WHERE id = NEW.snapshot_id AND version_id = NEW.version_id)`,
    ),
  ]),
];

const CLOSURE_ENTRY_GUARDS = [
  ...createAppendOnlyGuards('closure_entries'),
  createConflictGuard('closure_entries', 'doc_type_id = NEW.doc_type_id'),
  createGuard(
    'closure_entries',
    'INSERT',
    'doc_type_id belongs to another project',
    '(SELECT project_id FROM doc_types WHERE id = NEW.doc_type_id) <> NEW.project_id',
  ),
  createGuard(
    'closure_entries',
    'INSERT',
    'snapshot_id is not the confirmation of the confirmed version',
    `NEW.snapshot_id IS NOT (SELECT snapshots.id FROM versions
      JOIN snapshots ON snapshots.version_id = versions.id AND kind = 'confirmation'
      WHERE versions.doc_type_id = NEW.doc_type_id AND state = 'confirmed')`,
  ),
];

/** The domain rules, enforced against any SQL statement and not only against the commands. */
export const RULE_GUARDS: string[] = [
  createImmutableColumnGuard('stored_files', 'sha256'),
  ...PROJECT_GUARDS,
  ...DOC_TYPE_GUARDS,
  ...VERSION_GUARDS,
  ...SNAPSHOT_GUARDS,
  ...PHOTO_PAIR_GUARDS,
  ...CLOSURE_ENTRY_GUARDS,
  ...['doc_types', 'versions', 'snapshots', 'photo_pairs'].flatMap(createClosedProjectGuards),
];
