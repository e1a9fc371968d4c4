import type { AppText } from '../appText';
import type { AppStates } from './appState';
import { defineBackupStates } from './backupStates';
import { defineCheckFileStates } from './checkFileStates';
import { defineCompareStates } from './compareStates';
import { defineNewVersionStates } from './newVersionStates';
import { definePdfPreviewStates } from './pdfPreviewStates';
import { definePhotoFormStates, definePhotoViewerStates } from './photoStates';
import { defineProjectDialogStates } from './projectDialogStates';
import { defineProjectFormStates } from './projectFormStates';
import { defineProjectListStates } from './projectListStates';
import { defineProjectStates } from './projectStates';
import { defineRestoreStates } from './restoreStates';
import { defineSettingsStates } from './settingsStates';
import { defineStartupStates } from './startupStates';
import { defineVersionHistoryStates } from './versionHistoryStates';
import { defineVersionStates } from './versionStates';

export function defineStates(text: AppText): AppStates {
  return {
    ...defineStartupStates(text),
    ...defineProjectListStates(text),
    ...defineProjectFormStates(text),
    ...defineProjectStates(text),
    ...defineProjectDialogStates(text),
    ...defineVersionHistoryStates(text),
    ...defineNewVersionStates(text),
    ...defineVersionStates(text),
    ...defineCompareStates(text),
    ...definePhotoFormStates(text),
    ...definePhotoViewerStates(text),
    ...definePdfPreviewStates(text),
    ...defineCheckFileStates(text),
    ...defineBackupStates(text),
    ...defineRestoreStates(text),
    ...defineSettingsStates(text),
  };
}
