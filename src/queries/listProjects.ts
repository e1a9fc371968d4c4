import type { ProjectStatus } from '../domain/project';
import { createSearchTerms } from '../domain/searchKey';
import type { Timestamp } from '../domain/timestamp';
import type { VersionState } from '../domain/version';
import type { Services } from '../services/services';

interface DocTypeBadge {
  name: string;
  /** The state of the type's highest-numbered version. */
  state: VersionState | 'none';
}

export interface ProjectSummary {
  id: string;
  name: string;
  site: string;
  status: ProjectStatus;
  updatedAt: Timestamp;
  searchKey: string;
  /** The number of photo pairs that have no after photo yet. */
  incompletePairCount: number;
  badges: DocTypeBadge[];
}

/** Lists every project with one statement, the most recently changed first. */
export async function listProjects({ database }: Services): Promise<ProjectSummary[]> {
  const rows = await database.getAllAsync<Omit<ProjectSummary, 'badges'> & { badges: string }>(
    `SELECT id, name, site, status, updated_at AS updatedAt, search_key AS searchKey,
       (SELECT count(*) FROM photo_pairs WHERE after_sha256 IS NULL AND project_id = projects.id)
         AS incompletePairCount,
       (SELECT json_group_array(json_object('name', doc_types.name, 'state', coalesce(
            (SELECT state FROM versions WHERE doc_type_id = doc_types.id
             ORDER BY version_no DESC LIMIT 1), 'none')) ORDER BY sort_order)
        FROM doc_types WHERE project_id = projects.id) AS badges
     FROM projects ORDER BY update_sequence DESC`,
    [],
  );
  return rows.map((row) => ({ ...row, badges: JSON.parse(row.badges) as DocTypeBadge[] }));
}

/** Keeps the projects whose name, site, client or notes contain every word of `query`. */
export function searchProjects(projects: ProjectSummary[], query: string): ProjectSummary[] {
  const terms = createSearchTerms(query);
  return projects.filter((project) => terms.every((term) => project.searchKey.includes(term)));
}
