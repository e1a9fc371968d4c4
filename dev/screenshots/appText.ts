import type { Language } from '../../src/domain/settings';
import { backupMessages } from '../../src/i18n/messages/backup';
import { checkFileMessages } from '../../src/i18n/messages/checkFile';
import { commonMessages } from '../../src/i18n/messages/common';
import { compareMessages } from '../../src/i18n/messages/compare';
import { docTypeMessages } from '../../src/i18n/messages/docTypes';
import { describeErrorCode } from '../../src/i18n/messages/errors';
import { historyMessages } from '../../src/i18n/messages/history';
import { pdfPreviewMessages } from '../../src/i18n/messages/pdfPreview';
import { photoMessages } from '../../src/i18n/messages/photos';
import { projectMessages } from '../../src/i18n/messages/project';
import { projectFormMessages } from '../../src/i18n/messages/projectForm';
import { projectListMessages } from '../../src/i18n/messages/projectList';
import { restoreMessages } from '../../src/i18n/messages/restore';
import { settingsMessages } from '../../src/i18n/messages/settings';
import { termMessages } from '../../src/i18n/messages/terms';
import { versionMessages } from '../../src/i18n/messages/versions';
import { sampleTextCatalog } from '../sample-data/sampleText';
import { inputTextCatalog } from './inputText';

const CATALOGS = {
  backup: backupMessages,
  checkFile: checkFileMessages,
  common: commonMessages,
  compare: compareMessages,
  docTypes: docTypeMessages,
  history: historyMessages,
  pdfPreview: pdfPreviewMessages,
  photos: photoMessages,
  project: projectMessages,
  projectForm: projectFormMessages,
  projectList: projectListMessages,
  restore: restoreMessages,
  settings: settingsMessages,
  terms: termMessages,
  versions: versionMessages,
  sample: sampleTextCatalog,
  input: inputTextCatalog,
};

type Messages = { [Name in keyof typeof CATALOGS]: (typeof CATALOGS)[Name][Language] };

/** Every text by which a step finds a control or recognizes a state, in one language. */
export interface AppText extends Messages {
  language: Language;
  getErrorTitle: (code: Parameters<typeof describeErrorCode>[0]) => string;
}

export function getAppText(language: Language): AppText {
  const entries = Object.entries(CATALOGS).map(([name, catalog]) => [name, catalog[language]]);
  return {
    ...(Object.fromEntries(entries) as Messages),
    language,
    getErrorTitle: (code) => describeErrorCode(code, language).title,
  };
}
