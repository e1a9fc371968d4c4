import { InMemoryDatabase } from '../../../../dev/fakes/InMemoryDatabase';
import {
  AFTER_HASH,
  BEFORE_HASH,
  buildInsert,
  buildReplace,
  CONFIRMED_COLUMNS,
  createPhotoJson,
  DOCUMENT_HASH,
  PENDING_HASH,
  SEED_SQL,
  UNKNOWN_HASH,
  VALID_ROWS,
} from '../../../../tests/support/rawRows';
import { readTables, selectColumn } from '../../../../tests/support/storageState';
import { migrateDatabase } from '../../migrateDatabase';

const SET_CONFIRMED = `SET state = 'confirmed', confirmed_at = added_at`;
const SET_SUPERSEDED = `SET state = 'superseded', superseded_at = added_at`;
const UNKNOWN_PHOTO = createPhotoJson(UNKNOWN_HASH);
const RECORD_TABLES = [
  'projects',
  'doc_types',
  'versions',
  'snapshots',
  'photo_pairs',
  'closure_entries',
] as const;

/** For each violation, the expected error and the statements that attempt it. */
const VIOLATIONS: [string, RegExp, string[]][] = [
  [
    'a second confirmed version',
    /type has a confirmed version/,
    [
      buildInsert('versions', CONFIRMED_COLUMNS),
      buildReplace('versions', CONFIRMED_COLUMNS),
      `UPDATE versions ${SET_CONFIRMED} WHERE id = 'open-draft'`,
      `UPDATE OR REPLACE versions ${SET_CONFIRMED} WHERE id = 'open-draft'`,
    ],
  ],
  [
    'an illegal state move',
    /illegal state transition|row is superseded|row is locked/,
    [
      `UPDATE versions SET state = 'draft' WHERE id = 'open-confirmed'`,
      `UPDATE OR IGNORE versions SET state = 'draft', confirmed_at = NULL WHERE id = 'open-confirmed'`,
      `UPDATE OR REPLACE versions SET state = 'confirmed', superseded_at = NULL WHERE id = 'open-superseded'`,
      `UPDATE versions ${SET_SUPERSEDED}, confirmed_at = added_at WHERE id = 'open-skipped'`,
    ],
  ],
  [
    'a change to a locked row',
    /row is locked|row is superseded/,
    [
      `UPDATE versions SET memo = 'x' WHERE id = 'open-confirmed'`,
      `UPDATE versions SET superseded_at = 'x' WHERE id = 'open-superseded'`,
      `DELETE FROM versions WHERE id = 'open-confirmed'`,
      `DELETE FROM versions WHERE id = 'open-superseded'`,
      `UPDATE photo_pairs SET snapshot_id = NULL WHERE id = 'open-recorded-pair'`,
      `DELETE FROM photo_pairs WHERE id = 'open-recorded-pair'`,
    ],
  ],
  [
    'a change to an identity column',
    /column is immutable/,
    [
      `UPDATE versions SET sha256 = '${BEFORE_HASH}' WHERE id = 'open-confirmed'`,
      `UPDATE OR REPLACE versions SET version_no = 3 WHERE id = 'open-draft'`,
      `UPDATE OR REPLACE versions SET id = 'open-confirmed' WHERE id = 'open-draft'`,
      `UPDATE OR REPLACE projects SET id = 'closed' WHERE id = 'open'`,
      `UPDATE OR REPLACE photo_pairs SET id = 'open-recorded-pair' WHERE id = 'open-pair'`,
      `UPDATE doc_types SET project_id = 'closed' WHERE id = 'open-empty-type'`,
      `INSERT INTO stored_files VALUES ('${DOCUMENT_HASH}') ON CONFLICT DO UPDATE SET sha256 = '${UNKNOWN_HASH}'`,
    ],
  ],
  [
    'the reuse of a version number',
    /cannot decrease|conflicts|was not allocated/,
    [
      `UPDATE doc_types SET next_version_no = 6 WHERE id = 'open-type'`,
      buildInsert('versions', { version_no: 4 }),
      buildInsert('versions', { version_no: 10 }),
    ],
  ],
  [
    'an edit of a snapshot or closure entry',
    /append-only/,
    [
      `UPDATE snapshots SET payload_json = '[]' WHERE id = 'open-snapshot'`,
      `DELETE FROM snapshots WHERE id = 'open-old-snapshot'`,
      'UPDATE closure_entries SET snapshot_id = NULL',
      'DELETE FROM closure_entries',
    ],
  ],
  [
    'the replacement of a row',
    /conflicts with an existing row/,
    [
      buildReplace('projects', { id: 'closed' }),
      buildReplace('doc_types', { id: 'closed-type' }),
      buildReplace('doc_types', { name_key: 'drawings' }),
      `UPDATE OR REPLACE doc_types SET name_key = 'drawings' WHERE id = 'open-empty-type'`,
      buildReplace('versions', { id: 'open-confirmed' }),
      buildReplace('versions', { version_no: 3 }),
      buildReplace('snapshots', { id: 'open-snapshot' }),
      buildReplace('snapshots', { sequence_no: 2 }),
      buildInsert('snapshots', { kind: 'confirmation' }),
      buildReplace('photo_pairs', { id: 'open-recorded-pair' }),
      buildReplace('closure_entries', {
        project_id: 'closed',
        doc_type_id: 'closed-type',
        snapshot_id: 'closed-snapshot',
      }),
      `${buildInsert('snapshots', { id: 'open-snapshot' })} ON CONFLICT DO UPDATE SET payload_json = '[]'`,
      `${buildInsert('versions', { id: 'open-confirmed' })} ON CONFLICT DO UPDATE SET state = 'draft'`,
      `${buildInsert('projects', { id: 'closed' })} ON CONFLICT DO UPDATE SET name = 'x'`,
    ],
  ],
  [
    'the replacement of a row through its rowid',
    /no (column named|such column:) rowid/,
    RECORD_TABLES.flatMap((tableName) => [
      buildReplace(tableName, { rowid: 1 }),
      `UPDATE OR REPLACE ${tableName} SET rowid = 1`,
    ]),
  ],
  [
    'a write to a closed project',
    /project is closed/,
    [
      `UPDATE projects SET status = 'open', closed_at = NULL WHERE id = 'closed'`,
      `UPDATE projects SET name = 'x' WHERE id = 'closed'`,
      `DELETE FROM projects WHERE id = 'closed'`,
      buildInsert('doc_types', { project_id: 'closed' }),
      `UPDATE doc_types SET name = 'x' WHERE id = 'closed-type'`,
      `DELETE FROM doc_types WHERE id = 'closed-empty-type'`,
      buildInsert('versions', { project_id: 'closed', doc_type_id: 'closed-type' }),
      `UPDATE versions SET memo = 'x' WHERE id = 'closed-draft'`,
      `DELETE FROM versions WHERE id = 'closed-skipped'`,
      buildInsert('snapshots', { project_id: 'closed', version_id: 'closed-confirmed' }),
      buildInsert('photo_pairs', { project_id: 'closed', version_id: 'closed-draft' }),
      `UPDATE photo_pairs SET caption = 'x' WHERE id = 'closed-pair'`,
      `DELETE FROM photo_pairs WHERE id = 'closed-pair'`,
    ],
  ],
  [
    "a write to a closed project under an open project's ID",
    /another project|of the project/,
    [
      buildInsert('versions', { doc_type_id: 'closed-type' }),
      buildInsert('snapshots', { version_id: 'closed-confirmed' }),
      buildInsert('photo_pairs', { version_id: 'closed-draft' }),
      `UPDATE photo_pairs SET version_id = 'closed-draft' WHERE id = 'open-pair'`,
    ],
  ],
  [
    'a closure without the right bundle',
    /bundle is incomplete|must be open|not the confirmation/,
    [
      `UPDATE projects SET status = 'closed', closed_at = created_at WHERE id = 'open'`,
      buildInsert('projects', { status: 'closed', closed_at: 'x' }),
      buildInsert('closure_entries', { snapshot_id: null }),
      buildInsert('closure_entries', { snapshot_id: 'open-old-snapshot' }),
    ],
  ],
  [
    'a row without a parent',
    /no parent row|of the project|not a snapshot of the version/,
    [
      buildInsert('doc_types', { project_id: 'unknown' }),
      buildInsert('versions', { project_id: 'unknown' }),
      buildInsert('versions', { doc_type_id: 'unknown' }),
      buildInsert('versions', { sha256: UNKNOWN_HASH }),
      buildInsert('snapshots', { project_id: 'unknown' }),
      buildInsert('snapshots', { version_id: 'unknown' }),
      buildInsert('snapshots', { version_id: 'open-draft' }),
      buildInsert('photo_pairs', { version_id: 'unknown' }),
      buildInsert('photo_pairs', { snapshot_id: 'unknown' }),
      buildInsert('photo_pairs', { before_json: UNKNOWN_PHOTO }),
      buildInsert('photo_pairs', { after_json: UNKNOWN_PHOTO }),
      `UPDATE photo_pairs SET after_json = '${UNKNOWN_PHOTO}' WHERE id = 'open-pair'`,
      `UPDATE photo_pairs SET version_id = 'unknown' WHERE id = 'open-pair'`,
      buildInsert('closure_entries', { doc_type_id: 'unknown', snapshot_id: null }),
      buildInsert('project_backups', { project_id: 'unknown' }),
      buildReplace('pending_photo_pair', { version_id: 'unknown' }),
      `UPDATE pending_photo_pair SET after_json = '${UNKNOWN_PHOTO}'`,
    ],
  ],
  [
    'the deletion of a parent',
    /row is referenced/,
    [
      `DELETE FROM projects WHERE id = 'open'`,
      `DELETE FROM doc_types WHERE id = 'open-type'`,
      `DELETE FROM versions WHERE id = 'open-draft'`,
      `DELETE FROM versions WHERE id = 'open-skipped'`,
      ...[DOCUMENT_HASH, BEFORE_HASH, AFTER_HASH, PENDING_HASH].map(
        (hash) => `DELETE FROM stored_files WHERE sha256 = '${hash}'`,
      ),
    ],
  ],
];

let database: InMemoryDatabase;

beforeEach(async () => {
  database = await InMemoryDatabase.open();
  await migrateDatabase(database);
  await database.execAsync(SEED_SQL);
});

describe.each([
  ['on the main connection', (sql: string) => database.execAsync(sql)],
  [
    'in a transaction with foreign keys off',
    (sql: string) =>
      database.withExclusiveTransactionAsync((transaction) => transaction.execAsync(sql)),
  ],
])('raw SQL %s', (_connectionName, executeSql) => {
  it.each(RECORD_TABLES)('can insert a valid row into %s', async (tableName) => {
    await executeSql(buildInsert(tableName));
    expect((await readTables(database))[tableName]).toContainEqual(
      expect.objectContaining(VALID_ROWS[tableName]),
    );
  });

  describe.each(VIOLATIONS)('cannot produce %s', (_violation, expectedError, statements) => {
    it.each(statements)('%s', async (sql) => {
      const initialTables = await readTables(database);
      await expect(executeSql(sql)).rejects.toThrow(expectedError);
      expect(await readTables(database)).toEqual(initialTables);
    });
  });

  it('cannot confirm a draft below the latest version', async () => {
    await expect(
      executeSql(`UPDATE versions ${SET_SUPERSEDED} WHERE id = 'open-confirmed';
        UPDATE versions ${SET_CONFIRMED} WHERE id = 'open-skipped'`),
    ).rejects.toThrow('only the latest version can be confirmed');
  });
});

it('runs a bare transaction with foreign keys off, as expo-sqlite does', async () => {
  expect.assertions(1);
  await database.withExclusiveTransactionAsync(async (transaction) => {
    expect(await selectColumn(transaction, 'PRAGMA foreign_keys')).toEqual([0]);
  });
});
