import { z } from 'zod';
import { MAX_TEXT_LENGTH } from './limits';
import { createSearchKey } from './searchKey';
import { createTextSchema } from './text';
import type { Timestamp } from './timestamp';

export const projectFieldsSchema = z.object({
  name: createTextSchema({ maxLength: MAX_TEXT_LENGTH.projectName, isRequired: true }),
  site: createTextSchema({ maxLength: MAX_TEXT_LENGTH.site }),
  client: createTextSchema({ maxLength: MAX_TEXT_LENGTH.client }),
  notes: createTextSchema({ maxLength: MAX_TEXT_LENGTH.notes, isMultiline: true }),
});

/** The fields that the user types. An omitted optional field is the empty string. */
export type ProjectFields = z.infer<typeof projectFieldsSchema>;

export type ProjectStatus = 'open' | 'closed';

export interface Project extends ProjectFields {
  id: string;
  status: ProjectStatus;
  closedAt: Timestamp | null;
  /** May name a project that was deleted or never restored to this device. */
  duplicatedFromId: string | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export function getProjectFields({ name, site, client, notes }: ProjectFields): ProjectFields {
  return { name, site, client, notes };
}

/** The first eight digits of the project ID, as printed on every page: `7F3A-91C2`. */
export function formatRecordId(projectId: string): string {
  return `${projectId.slice(0, 4)}-${projectId.slice(4, 8)}`.toUpperCase();
}

/** Search terms contain no whitespace, so the separator prevents a match across two fields. */
export function createProjectSearchKey({ name, site, client, notes }: ProjectFields): string {
  return [name, site, client, notes].map(createSearchKey).join('\n');
}
