import { REFERENCE_GUARDS } from './001/referenceGuards';
import { RULE_GUARDS } from './001/ruleGuards';
import { CREATE_TABLES } from './001/tables';

/** The script at index N upgrades `user_version` N to N + 1. A released script is never edited. */
export const MIGRATIONS: readonly string[] = [
  [CREATE_TABLES, ...REFERENCE_GUARDS, ...RULE_GUARDS].join('\n'),
];
