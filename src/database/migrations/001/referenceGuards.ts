import { createGuard } from './guard';

type Reference = [table: string, column: string, parentTable: string, parentColumn: string];

const REFERENCES: Reference[] = [
  ['doc_types', 'project_id', 'projects', 'id'],
  ['versions', 'doc_type_id', 'doc_types', 'id'],
  ['versions', 'sha256', 'stored_files', 'sha256'],
  ['photo_pairs', 'version_id', 'versions', 'id'],
  ['photo_pairs', 'before_sha256', 'stored_files', 'sha256'],
  ['photo_pairs', 'after_sha256', 'stored_files', 'sha256'],
  ['closure_entries', 'doc_type_id', 'doc_types', 'id'],
  ['project_backups', 'project_id', 'projects', 'id'],
  ['pending_photo_pair', 'version_id', 'versions', 'id'],
  ['pending_photo_pair', 'before_sha256', 'stored_files', 'sha256'],
  ['pending_photo_pair', 'after_sha256', 'stored_files', 'sha256'],
];

function createReferenceGuards([table, column, parentTable, parentColumn]: Reference): string[] {
  const isOrphan = `NEW.${column} IS NOT NULL
    AND NOT EXISTS (SELECT 1 FROM ${parentTable} WHERE ${parentColumn} = NEW.${column})`;
  const isReferenced = `EXISTS (SELECT 1 FROM ${table} WHERE ${column} = OLD.${parentColumn})`;
  return [
    createGuard(table, 'INSERT', `${column} has no parent row`, isOrphan),
    createGuard(table, 'UPDATE', `${column} has no parent row`, isOrphan),
    createGuard(parentTable, 'DELETE', `row is referenced by ${table}.${column}`, isReferenced),
  ];
}

/**
 * expo-sqlite opens each transaction on a connection with `foreign_keys` off, so triggers repeat the
 * foreign keys. The references from and to `snapshots` have stricter guards in `ruleGuards.ts`.
 */
export const REFERENCE_GUARDS: string[] = REFERENCES.flatMap(createReferenceGuards);
