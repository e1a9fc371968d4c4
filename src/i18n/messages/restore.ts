import {
  defineMessages,
  formatEnglishCount,
  formatEnglishPartialCount,
  formatJapanesePartialCount,
} from '../defineMessages';

export const restoreMessages = defineMessages({
  en: {
    title: 'Restore from a backup',
    introTitle: 'Bring projects onto this phone',
    introBody:
      'Every file is checked against its hash, and nothing that is already here is overwritten.',
    chooseFiles: 'Choose backups',
    chooseHint: 'One or more ZIP files made by this app',
    chooseOthers: 'Choose others',
    restoreMore: 'Restore more',
    readingTitle: 'Reading the backups',
    restoringTitle: 'Checking and restoring',
    contents: (docTypeCount: number, versionCount: number, photoPairCount: number) =>
      [
        formatEnglishCount(docTypeCount, 'type'),
        formatEnglishCount(versionCount, 'version'),
        formatEnglishCount(photoPairCount, 'photo pair'),
      ].join(' · '),
    choice: {
      new: 'Restore this project',
      identical: 'Restore any missing files',
      different: 'Restore as a separate project',
    },
    reason: {
      new: 'It is not on this phone yet.',
      identical: 'It is already on this phone, with identical records.',
      different: 'This project is already present, with different records.',
    },
    olderBackup: 'This backup is older than another copy of the project.',
    restore: (count: number) => `Restore ${formatEnglishCount(count, 'project')}`,
    outcome: {
      done: 'Restore finished',
      cancelled: 'Restore cancelled',
      partlyFailed: 'Some projects were not restored',
      failed: 'Nothing was restored',
    },
    summary: (restoredCount: number, totalCount: number) =>
      restoredCount === 0
        ? 'No project was added to this phone.'
        : `${formatEnglishPartialCount(restoredCount, totalCount, 'project')} ready to open.`,
    result: {
      restored: 'Restored',
      restored_separately: 'Restored as a separate project',
      already_present: 'Already on this phone',
      cancelled: 'Cancelled: not restored',
    },
    repairableFiles: (count: number) =>
      `Puts back ${formatEnglishCount(count, 'missing file')}, with or without a separate project.`,
    repairedFiles: (count: number) => `${formatEnglishCount(count, 'missing file')} put back`,
  },
  ja: {
    title: 'バックアップから復元',
    introTitle: '案件をこの端末に取り込む',
    introBody:
      'すべてのファイルをハッシュ値で照合します。端末にある記録を上書きすることはありません。',
    chooseFiles: 'バックアップを選択',
    chooseHint: 'このアプリで作成したZIP（複数可）',
    chooseOthers: '選び直す',
    restoreMore: '続けて復元',
    readingTitle: 'バックアップを読み込み中',
    restoringTitle: '照合して復元しています',
    contents: (docTypeCount, versionCount, photoPairCount) =>
      `図書種別${docTypeCount}件 · 版${versionCount}件 · 是正写真${photoPairCount}組`,
    choice: {
      new: 'この案件を復元する',
      identical: '不足ファイルのみ復元する',
      different: '別の案件として復元する',
    },
    reason: {
      new: 'この端末にはまだありません。',
      identical: '同じ内容の案件がすでにあります。',
      different: '同じ案件がすでにありますが、内容が異なります。',
    },
    olderBackup: 'この案件の古いバックアップです。',
    restore: (count) => `${count}件を復元`,
    outcome: {
      done: '復元しました',
      cancelled: '復元を中止しました',
      partlyFailed: '一部の案件が未復元です',
      failed: '復元できませんでした',
    },
    summary: (restoredCount, totalCount) =>
      restoredCount === 0
        ? '追加された案件はありません。'
        : `${formatJapanesePartialCount(restoredCount, totalCount)}の案件を開けます。`,
    result: {
      restored: '復元しました',
      restored_separately: '別の案件として復元しました',
      already_present: 'すでにこの端末にあります',
      cancelled: '中止したため未復元',
    },
    repairableFiles: (count) => `別の案件にしなくても、不足ファイル${count}件を元に戻します。`,
    repairedFiles: (count) => `見つからなかったファイル${count}件を元に戻しました`,
  },
});
