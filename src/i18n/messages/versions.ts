import { defineMessages, formatEnglishCount } from '../defineMessages';

export const versionMessages = defineMessages({
  en: {
    newVersion: 'New version',
    confirmLatest: 'Confirm latest',
    emptyTitle: 'No versions yet',
    emptyBody: 'Add the document’s file. It is saved as a draft until you confirm it.',
    skippedDraft: (confirmedNo: number) => `A later version, v${confirmedNo}, was confirmed.`,
    confirm: {
      title: (versionNo: number, confirmedNo: number | null) =>
        confirmedNo === null
          ? `Confirm v${versionNo}?`
          : `Confirm v${versionNo}? v${confirmedNo} will become superseded.`,
      body: (versionNo: number) =>
        `The file and memo of v${versionNo} will be locked. This cannot be undone.`,
      recordedPairs: (count: number) =>
        `${formatEnglishCount(count, 'photo pair')} will be recorded.`,
      incompletePairs: (count: number) =>
        `${formatEnglishCount(count, 'photo pair')} without an after photo can be added to the record later.`,
      done: (versionNo: number) => `v${versionNo} confirmed`,
      action: 'OK',
      failed: 'Confirmation failed; nothing changed',
    },
    form: {
      subtitle: (docTypeName: string, versionNo: number) =>
        `${docTypeName} · will be v${versionNo}`,
      file: 'File',
      chooseFile: 'Choose a file',
      fileHint: 'Any file type, up to 100 MB',
      change: 'Change',
      identicalTo: (versionLabels: string[]) => `Same file as ${versionLabels.join(', ')}`,
      identicalHint: 'The content is identical. You can still save it as a new version.',
      memoPlaceholder: 'What changed, and why?',
      previousVersion: 'Previous version',
      save: 'Save as draft',
      saved: (versionNo: number) => `v${versionNo} saved as a draft`,
    },
    confirmedVersionIs: (versionNo: number) => `The confirmed version is v${versionNo}.`,
    view: (versionNo: number) => `View v${versionNo}`,
    openFile: 'Open file',
    shareFile: 'Share file',
    editMemo: 'Edit memo',
    memoSaved: 'Memo saved',
    missingHint: 'The record and its hash are intact. Choose the same file again to put it back.',
    repair: 'Find the file',
    repaired: 'File restored',
    delete: {
      action: 'Delete draft',
      title: (versionNo: number) => `Delete draft v${versionNo}?`,
      pairWarning: (count: number) =>
        `This also deletes ${formatEnglishCount(count, 'photo pair')}.`,
      body: (versionNo: number) =>
        `The number v${versionNo} will not be used again. This cannot be undone.`,
      done: 'Draft deleted',
    },
  },
  ja: {
    newVersion: '版を追加',
    confirmLatest: '最新版を確定',
    emptyTitle: '版はまだありません',
    emptyBody: '図書のファイルを追加してください。\n確定するまでは下書きになります。',
    skippedDraft: (confirmedNo) => `後の第${confirmedNo}版が確定済みです。`,
    confirm: {
      title: (versionNo, confirmedNo) =>
        confirmedNo === null
          ? `第${versionNo}版を確定しますか？`
          : `第${versionNo}版を確定しますか？\n第${confirmedNo}版は旧版になります。`,
      body: (versionNo) =>
        `第${versionNo}版のファイルと変更メモは変更できなくなります。元に戻すことはできません。`,
      recordedPairs: (count) => `是正写真${count}組を記録します。`,
      incompletePairs: (count) => `是正後の写真がない${count}組は、あとから記録に追加できます。`,
      done: (versionNo) => `第${versionNo}版を確定しました`,
      action: '確定',
      failed: '確定できませんでした\n何も変更されていません',
    },
    form: {
      subtitle: (docTypeName, versionNo) => `${docTypeName} · 第${versionNo}版になります`,
      file: 'ファイル',
      chooseFile: 'ファイルを選択',
      fileHint: '形式は問いません（100 MBまで）',
      change: '変更',
      identicalTo: (versionLabels) => `${versionLabels.join('、')}と同じファイルです`,
      identicalHint: '内容は同一ですが、新しい版として保存することもできます。',
      memoPlaceholder: '変更した箇所と理由',
      previousVersion: '前の版',
      save: '下書きとして保存',
      saved: (versionNo) => `第${versionNo}版を下書きとして保存しました`,
    },
    confirmedVersionIs: (versionNo) => `確定版は第${versionNo}版です。`,
    view: (versionNo) => `第${versionNo}版を見る`,
    openFile: 'ファイルを開く',
    shareFile: 'ファイルを共有',
    editMemo: 'メモを編集',
    memoSaved: 'メモを保存しました',
    missingHint: '記録とハッシュ値は残っています。同じファイルを選ぶと戻せます。',
    repair: 'ファイルを選び直す',
    repaired: 'ファイルを元に戻しました',
    delete: {
      action: '下書きを削除',
      title: (versionNo) => `第${versionNo}版を削除しますか？`,
      pairWarning: (count) => `是正写真${count}組も削除します`,
      body: (versionNo) => `第${versionNo}版は欠番になります。元に戻すことはできません。`,
      done: '下書きを削除しました',
    },
  },
});
