import { readProjectRows } from '../database/projectRows';
import { parseSnapshotPayload } from '../domain/snapshot';
import { forEachInTimeSlices } from '../domain/timeSlices';
import { createPdfRecord, type ParsedSnapshot, type PdfRecord } from '../pdf/pdfRecord';
import type { Services } from '../services/services';
import { isFileStored } from '../storage/fileStore';

/** Rejects with `snapshot_unreadable` rather than omit a snapshot from the record. */
export function getPdfRecord(services: Services, projectId: string): Promise<PdfRecord> {
  return services.writeQueue.runExclusive(async () => {
    const rows = await readProjectRows(services.database, projectId);
    const snapshots: ParsedSnapshot[] = [];
    const missingHashes = new Set<string>();
    await forEachInTimeSlices(rows.snapshots, async (snapshot) => {
      const payload = parseSnapshotPayload(snapshot);
      snapshots.push({ ...snapshot, payload });
      if (!(await isFileStored(services.fileSystem, payload))) {
        missingHashes.add(payload.sha256);
      }
    });
    return createPdfRecord({ ...rows, snapshots, missingHashes });
  });
}
