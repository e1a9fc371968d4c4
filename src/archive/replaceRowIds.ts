import type { ProjectRows } from '../domain/projectRows';

/** Returns `rows` as the project `projectId`, with an ID from `generateId` for every other row. */
export function replaceRowIds(
  rows: ProjectRows,
  projectId: string,
  generateId: () => string,
): ProjectRows {
  const newIds = new Map<string, string>();

  function mapId(id: string): string {
    const newId = newIds.get(id) ?? generateId();
    newIds.set(id, newId);
    return newId;
  }

  function mapRow<Row extends { id: string }>(row: Row): Row {
    return { ...row, id: mapId(row.id), projectId };
  }

  return {
    project: { ...rows.project, id: projectId },
    docTypes: rows.docTypes.map(mapRow),
    versions: rows.versions.map((row) => ({ ...mapRow(row), docTypeId: mapId(row.docTypeId) })),
    photoPairs: rows.photoPairs.map((row) => ({
      ...mapRow(row),
      versionId: mapId(row.versionId),
      snapshotId: row.snapshotId && mapId(row.snapshotId),
    })),
    snapshots: rows.snapshots.map((row) => ({ ...mapRow(row), versionId: mapId(row.versionId) })),
    closureBundle: rows.closureBundle && {
      ...rows.closureBundle,
      entries: rows.closureBundle.entries.map((entry) => ({
        ...entry,
        docTypeId: mapId(entry.docTypeId),
        snapshotId: entry.snapshotId && mapId(entry.snapshotId),
      })),
    },
  };
}
