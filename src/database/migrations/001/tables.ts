/** No table has a rowid: REPLACE on that implicit key would delete a row and fire no trigger. */
export const CREATE_TABLES = `
CREATE TABLE stored_files (
  sha256 TEXT PRIMARY KEY CHECK (length(sha256) = 64 AND sha256 NOT GLOB '*[^0-9a-f]*')
) STRICT, WITHOUT ROWID;

CREATE TABLE projects (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 100),
  site TEXT NOT NULL CHECK (length(site) <= 200),
  client TEXT NOT NULL CHECK (length(client) <= 100),
  notes TEXT NOT NULL CHECK (length(notes) <= 1000),
  search_key TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('open', 'closed')),
  closed_at TEXT CHECK ((closed_at IS NOT NULL) = (status = 'closed')),
  duplicated_from_id TEXT,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  update_sequence INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX projects_by_update_sequence ON projects (update_sequence);

CREATE TABLE doc_types (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects (id),
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 50),
  name_key TEXT NOT NULL,
  sort_order INTEGER NOT NULL,
  next_version_no INTEGER NOT NULL CHECK (next_version_no >= 1),
  UNIQUE (project_id, name_key)
) STRICT, WITHOUT ROWID;
CREATE INDEX doc_types_by_project ON doc_types (project_id, sort_order, name);

CREATE TABLE versions (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects (id),
  doc_type_id TEXT NOT NULL REFERENCES doc_types (id),
  version_no INTEGER NOT NULL CHECK (version_no >= 1),
  state TEXT NOT NULL CHECK (state IN ('draft', 'confirmed', 'superseded')),
  file_name TEXT NOT NULL,
  file_size INTEGER NOT NULL CHECK (file_size BETWEEN 1 AND 104857600),
  sha256 TEXT NOT NULL REFERENCES stored_files (sha256),
  memo TEXT NOT NULL CHECK (length(memo) <= 2000),
  added_at TEXT NOT NULL,
  confirmed_at TEXT CHECK ((confirmed_at IS NULL) = (state = 'draft')),
  superseded_at TEXT CHECK ((superseded_at IS NOT NULL) = (state = 'superseded')),
  UNIQUE (doc_type_id, version_no)
) STRICT, WITHOUT ROWID;
CREATE UNIQUE INDEX versions_one_confirmed ON versions (doc_type_id) WHERE state = 'confirmed';
CREATE INDEX versions_by_doc_type ON versions (doc_type_id, version_no, state);
CREATE INDEX versions_by_project ON versions (project_id, sha256, file_size);
CREATE INDEX versions_by_sha256 ON versions (sha256, file_size);

CREATE TABLE snapshots (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects (id),
  version_id TEXT NOT NULL REFERENCES versions (id),
  sequence_no INTEGER NOT NULL CHECK (sequence_no >= 1),
  kind TEXT NOT NULL CHECK (kind IN ('confirmation', 'photo_addendum')),
  payload_json TEXT NOT NULL CHECK (json_valid(payload_json)),
  created_at TEXT NOT NULL,
  UNIQUE (project_id, sequence_no)
) STRICT, WITHOUT ROWID;
CREATE INDEX snapshots_by_version ON snapshots (version_id, kind);

-- A photo is stored as the same JSON object that a snapshot payload holds.
CREATE TABLE photo_pairs (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects (id),
  version_id TEXT NOT NULL REFERENCES versions (id),
  sequence_no INTEGER NOT NULL,
  before_json TEXT NOT NULL,
  after_json TEXT,
  before_sha256 TEXT NOT NULL AS (before_json ->> 'sha256') STORED REFERENCES stored_files (sha256),
  after_sha256 TEXT AS (after_json ->> 'sha256') STORED REFERENCES stored_files (sha256),
  caption TEXT NOT NULL CHECK (length(caption) <= 300),
  snapshot_id TEXT REFERENCES snapshots (id),
  created_at TEXT NOT NULL,
  CHECK (snapshot_id IS NULL OR after_sha256 IS NOT NULL)
) STRICT, WITHOUT ROWID;
CREATE INDEX photo_pairs_by_project ON photo_pairs (project_id, sequence_no);
CREATE INDEX photo_pairs_by_version ON photo_pairs (version_id, sequence_no);
CREATE INDEX photo_pairs_by_before_sha256 ON photo_pairs (before_sha256);
CREATE INDEX photo_pairs_by_after_sha256 ON photo_pairs (after_sha256, project_id);

CREATE TABLE closure_entries (
  doc_type_id TEXT PRIMARY KEY REFERENCES doc_types (id),
  project_id TEXT NOT NULL REFERENCES projects (id),
  doc_type_name TEXT NOT NULL,
  snapshot_id TEXT REFERENCES snapshots (id)
) STRICT, WITHOUT ROWID;
CREATE INDEX closure_entries_by_project ON closure_entries (project_id);

-- The remaining tables hold device state. They are not part of any project's record.

CREATE TABLE project_backups (
  project_id TEXT PRIMARY KEY REFERENCES projects (id),
  saved_at TEXT NOT NULL,
  -- projects.update_sequence at the time of the backup; NULL once a missing file was repaired.
  update_sequence INTEGER,
  missing_file_count INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE pending_photo_pair (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  photo_pair_id TEXT NOT NULL,
  version_id TEXT NOT NULL REFERENCES versions (id),
  target_side TEXT NOT NULL CHECK (target_side IN ('before', 'after')),
  before_json TEXT,
  after_json TEXT,
  before_sha256 TEXT AS (before_json ->> 'sha256') STORED REFERENCES stored_files (sha256),
  after_sha256 TEXT AS (after_json ->> 'sha256') STORED REFERENCES stored_files (sha256),
  caption TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  language TEXT NOT NULL,
  appearance TEXT NOT NULL
) STRICT, WITHOUT ROWID;
`;
