import { MAX_TEXT_LENGTH } from './limits';
import { createSearchKey } from './searchKey';
import { createTextSchema } from './text';

export const docTypeNameSchema = createTextSchema({
  maxLength: MAX_TEXT_LENGTH.docTypeName,
  isRequired: true,
});

export interface DocType {
  id: string;
  projectId: string;
  name: string;
  sortOrder: number;
  nextVersionNo: number;
}

/** Type names are unique within a project by their search key. */
export function isDocTypeNameTaken(name: string, otherNames: readonly string[]): boolean {
  return otherNames.map(createSearchKey).includes(createSearchKey(name));
}
