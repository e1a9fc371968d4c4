import { defineMessages } from '../defineMessages';

export const historyMessages = defineMessages({
  en: {
    kind: { confirmation: 'Confirmation', photo_addendum: 'Photos added after confirmation' },
    emptyTitle: 'Nothing confirmed yet',
    emptyBody:
      'Each confirmation stores a snapshot here, and the PDF is built from those snapshots.',
    snapshots: 'Snapshots, oldest first',
    absent: 'Absent: no confirmed version',
    recordedAt: (dateTime: string) => `Recorded ${dateTime}`,
    snapshotHint: 'This copy never changes, even when the project is edited.',
    projectDetails: 'Project details at that time',
    viewVersion: 'View version',
  },
  ja: {
    kind: { confirmation: '版の確定', photo_addendum: '確定後の写真追加' },
    emptyTitle: '確定版はまだありません',
    emptyBody: '版を確定すると、ここに記録します。\nPDFはこの記録から作成します。',
    snapshots: '確定記録（古い順）',
    absent: '確定版なし',
    recordedAt: (dateTime) => `${dateTime} に記録`,
    snapshotHint: '案件を編集しても、この記録は変わりません。',
    projectDetails: '記録時の案件情報',
    viewVersion: 'この版を見る',
  },
});
