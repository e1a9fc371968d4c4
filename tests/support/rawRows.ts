const TIME = '2027-01-08T09:41:00+09:00';

export const DOCUMENT_HASH = 'd'.repeat(64);
export const BEFORE_HASH = 'b'.repeat(64);
export const AFTER_HASH = 'a'.repeat(64);
export const PENDING_HASH = 'c'.repeat(64);
export const UNKNOWN_HASH = 'f'.repeat(64);

export const CONFIRMED_COLUMNS = { state: 'confirmed', confirmed_at: TIME };

export function createPhotoJson(sha256: string) {
  return JSON.stringify({ sha256 });
}

/** For each table, a row that can be inserted after `SEED_SQL`. */
export const VALID_ROWS = {
  projects: {
    id: 'new',
    name: 'House',
    site: '',
    client: '',
    notes: '',
    search_key: 'house',
    status: 'open',
    created_at: TIME,
    updated_at: TIME,
    update_sequence: 1,
  },
  doc_types: {
    id: 'new',
    project_id: 'open',
    name: 'New',
    name_key: 'new',
    sort_order: 1,
    next_version_no: 10,
  },
  versions: {
    id: 'new',
    project_id: 'open',
    doc_type_id: 'open-type',
    version_no: 9,
    state: 'draft',
    file_name: 'plan.pdf',
    file_size: 3,
    sha256: DOCUMENT_HASH,
    memo: '',
    added_at: TIME,
  },
  snapshots: {
    id: 'new',
    project_id: 'open',
    version_id: 'open-confirmed',
    sequence_no: 3,
    kind: 'photo_addendum',
    payload_json: '{}',
    created_at: TIME,
  },
  photo_pairs: {
    id: 'new',
    project_id: 'open',
    version_id: 'open-draft',
    sequence_no: 3,
    before_json: createPhotoJson(BEFORE_HASH),
    after_json: createPhotoJson(AFTER_HASH),
    caption: '',
    created_at: TIME,
  },
  closure_entries: {
    doc_type_id: 'open-type',
    project_id: 'open',
    doc_type_name: 'New',
    snapshot_id: 'open-snapshot',
  },
  project_backups: { project_id: 'open', saved_at: TIME, missing_file_count: 0 },
  pending_photo_pair: {
    id: 1,
    photo_pair_id: 'new',
    version_id: 'open-skipped',
    target_side: 'after',
    before_json: createPhotoJson(PENDING_HASH),
    caption: '',
  },
};

type TableName = keyof typeof VALID_ROWS;
type Columns = Record<string, string | number | null>;

export function buildInsert(tableName: TableName, columns: Columns = {}, verb = 'INSERT') {
  const row = { ...VALID_ROWS[tableName], ...columns };
  const literals = Object.values(row).map((value) =>
    typeof value === 'string' ? `'${value}'` : String(value),
  );
  return `${verb} INTO ${tableName} (${Object.keys(row).join()}) VALUES (${literals.join()})`;
}

export function buildReplace(tableName: TableName, columns: Columns = {}) {
  return buildInsert(tableName, columns, 'INSERT OR REPLACE');
}

function buildProjectInserts(id: string) {
  const project = { project_id: id };
  const version = { ...project, doc_type_id: `${id}-type` };
  const confirmation = { ...project, kind: 'confirmation' };
  return [
    buildInsert('projects', { id }),
    buildInsert('doc_types', { ...project, id: `${id}-type`, name_key: 'drawings' }),
    buildInsert('doc_types', { ...project, id: `${id}-empty-type`, name_key: 'other' }),
    buildInsert('versions', {
      ...version,
      id: `${id}-superseded`,
      version_no: 1,
      state: 'superseded',
      confirmed_at: TIME,
      superseded_at: TIME,
    }),
    buildInsert('versions', { ...version, id: `${id}-skipped`, version_no: 2 }),
    buildInsert('versions', {
      ...version,
      ...CONFIRMED_COLUMNS,
      id: `${id}-confirmed`,
      version_no: 3,
    }),
    buildInsert('versions', { ...version, id: `${id}-draft`, version_no: 5 }),
    buildInsert('snapshots', {
      ...confirmation,
      id: `${id}-old-snapshot`,
      version_id: `${id}-superseded`,
      sequence_no: 1,
    }),
    buildInsert('snapshots', {
      ...confirmation,
      id: `${id}-snapshot`,
      version_id: `${id}-confirmed`,
      sequence_no: 2,
    }),
    buildInsert('photo_pairs', {
      ...project,
      id: `${id}-recorded-pair`,
      version_id: `${id}-confirmed`,
      sequence_no: 1,
      snapshot_id: `${id}-snapshot`,
    }),
    buildInsert('photo_pairs', {
      ...project,
      id: `${id}-pair`,
      version_id: `${id}-draft`,
      sequence_no: 2,
    }),
  ];
}

/** Inserts the projects `open` and `closed`. Each row's ID is its project's ID plus its role. */
export const SEED_SQL = [
  ...[DOCUMENT_HASH, BEFORE_HASH, AFTER_HASH, PENDING_HASH].map(
    (hash) => `INSERT INTO stored_files VALUES ('${hash}')`,
  ),
  ...buildProjectInserts('open'),
  ...buildProjectInserts('closed'),
  buildInsert('pending_photo_pair'),
  buildInsert('closure_entries', {
    project_id: 'closed',
    doc_type_id: 'closed-type',
    snapshot_id: 'closed-snapshot',
  }),
  buildInsert('closure_entries', {
    project_id: 'closed',
    doc_type_id: 'closed-empty-type',
    snapshot_id: null,
  }),
  `UPDATE projects SET status = 'closed', closed_at = '${TIME}' WHERE id = 'closed'`,
].join(';\n');
