import { confirmVersion } from '../../src/commands/confirmVersion';
import { exportStoredFile, saveExportedFile } from '../../src/commands/exportFiles';
import { exportPdf } from '../../src/commands/exportPdf';
import { repairFile } from '../../src/commands/repairFile';
import { discardStagedFile } from '../../src/commands/staging';
import { stageTestDocument, stageTestPhoto } from '../support/builders';
import { ABC_SHA256, deleteStoredFile } from '../support/storageState';
import type { CommandCase } from './commandCase';

const STORED_DOCUMENT = { sha256: ABC_SHA256, fileSize: 3, fileName: 'plan.pdf' };

/** The commands that read or write files and change no project. */
export const FILE_CASES: CommandCase[] = [
  {
    name: 'stageDocument',
    prepareCommand: () => stageTestDocument,
    ioErrorCodes: ['file_unreadable'],
  },
  {
    name: "stageDocument for a provider's original",
    prepareCommand: () => (context) => {
      context.fakes.documentPicker.returnsTemporaryCopies = false;
      return stageTestDocument(context);
    },
    ioErrorCodes: ['file_unreadable'],
  },
  {
    name: 'stagePhoto',
    prepareCommand: () => stageTestPhoto,
    ioErrorCodes: ['file_unreadable', 'io_failed', 'image_unreadable'],
  },
  {
    name: 'discardStagedFile',
    async prepareCommand(_fixture, context) {
      const stagedPhoto = await stageTestPhoto(context);
      return ({ services }) => discardStagedFile(services, stagedPhoto);
    },
    ioErrorCodes: [],
  },
  {
    name: 'repairFile',
    prepareCommand(_fixture, context) {
      deleteStoredFile(context, ABC_SHA256);
      return ({ services, fakes }) =>
        repairFile(services, {
          sha256: ABC_SHA256,
          pickedFile: fakes.documentPicker.createPickedFile({ fileName: 'a.pdf', content: 'abc' }),
        });
    },
    ioErrorCodes: ['file_unreadable', 'io_failed'],
  },
  {
    name: 'exportStoredFile',
    prepareCommand() {
      return ({ services }) => exportStoredFile(services, STORED_DOCUMENT);
    },
  },
  {
    name: 'saveExportedFile',
    async prepareCommand(_fixture, context) {
      const file = await exportStoredFile(context.services, STORED_DOCUMENT);
      return ({ services }) => saveExportedFile(services, file);
    },
  },
  {
    name: 'exportPdf',
    async prepareCommand({ projectId, draftId }, context) {
      await confirmVersion(context.services, draftId);
      return ({ services }) => exportPdf(services, { projectId, language: 'en' });
    },
    ioErrorCodes: ['export_failed', 'io_failed'],
  },
];
