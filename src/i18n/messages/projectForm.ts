import { defineMessages } from '../defineMessages';

export const projectFormMessages = defineMessages({
  en: {
    newTitle: 'New project',
    editTitle: 'Edit project',
    readOnlyTitle: 'Project details',
    create: 'Create project',
    created: 'Project created',
    saved: 'Project saved',
    snapshotHint: 'The PDF shows these details as they were at the latest confirmation.',
  },
  ja: {
    newTitle: '新しい案件',
    editTitle: '案件を編集',
    readOnlyTitle: '案件情報',
    create: '案件を作成',
    created: '案件を作成しました',
    saved: '案件を保存しました',
    snapshotHint: 'PDFには、最後の確定時の案件情報を記載します。',
  },
});
