export type ErrorCode =
  | 'invalid_input'
  | 'not_found'
  | 'project_closed'
  | 'project_has_snapshots'
  | 'doc_type_name_taken'
  | 'doc_type_has_versions'
  | 'version_locked'
  | 'version_not_latest'
  | 'photo_pair_locked'
  | 'file_empty'
  | 'file_too_large'
  | 'file_unreadable'
  | 'file_missing'
  | 'file_corrupt'
  | 'file_hash_mismatch'
  | 'image_unreadable'
  | 'camera_denied'
  | 'library_denied'
  | 'viewer_unavailable'
  | 'storage_full'
  | 'io_failed'
  | 'database_unreadable'
  | 'database_too_new'
  | 'snapshot_unreadable'
  | 'export_failed'
  | 'export_timeout'
  | 'cancelled'
  | 'archive_too_large'
  | 'archive_truncated'
  | 'archive_unrelated'
  | 'archive_unsupported_zip'
  | 'archive_hash_mismatch'
  | 'archive_entry_missing'
  | 'archive_too_new'
  | 'archive_unsafe_path'
  | 'archive_entry_too_large'
  | 'archive_names_not_utf8'
  | 'archive_invalid_data';

/** An expected failure. `code` selects the text that users see; `message` is for developers. */
export class AppError extends Error {
  override readonly name = 'AppError';
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof AppError && error.code === code;
}

/** Returns `row`, or throws `not_found` when the look-up of `id` in `tableName` gave null. */
export function requireRow<Row>(row: Row | null, tableName: string, id: string): Row {
  if (row === null) {
    throw new AppError('not_found', `${tableName} has no row with id ${id}`);
  }
  return row;
}
