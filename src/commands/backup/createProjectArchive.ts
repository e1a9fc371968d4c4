import { createArchiveName } from '../../archive/archiveName';
import { throttleProgress } from '../../archive/progress';
import type { ProgressOptions } from '../../domain/progress';
import type { Language } from '../../domain/settings';
import type { ExportedFile } from '../../services/fileSharer';
import type { Services } from '../../services/services';
import { translateStorageErrors } from '../../storage/storageErrors';
import { createExportUri, discardTemporaryFile } from '../../storage/temporaryFiles';
import { excludeMissingFiles, planCompleteArchive, writeArchive } from './archiveSteps';

interface ArchiveOptions extends ProgressOptions {
  projectId: string;
  /** The language of the paths, the registers and the README inside the archive. */
  language: Language;
}

export interface CreatedArchive {
  file: ExportedFile;
  /** The number of distinct files that the archive records as missing. */
  missingFileCount: number;
}

/** Writes the project's archive into the export cache, for sharing. It records no backup. */
export function createProjectArchive(
  services: Services,
  { projectId, language, ...options }: ArchiveOptions,
): Promise<CreatedArchive> {
  const progress = throttleProgress(options);
  return translateStorageErrors(services, 'io_failed', async () => {
    const completePlan = await planCompleteArchive(services, projectId);
    const plan = await excludeMissingFiles(services, completePlan, progress);
    const fileName = createArchiveName(plan.rows.project, plan.contentDigest);
    const outputUri = await createExportUri(services, fileName, plan.contentDigest);
    try {
      const fileSize = await writeArchive(services, plan, { outputUri, language, ...progress });
      const file = { uri: outputUri, fileName, fileSize };
      return { file, missingFileCount: plan.missingHashes.size };
    } catch (error) {
      await discardTemporaryFile(services, outputUri);
      throw error;
    }
  });
}
