import {
  defineMessages,
  formatEnglishCount,
  formatEnglishPartialCount,
  formatJapanesePartialCount,
} from '../defineMessages';

/** Android gives no name for the directories of some providers. */
const directoryLabels = {
  en: (name: string) => (name === '' ? 'the chosen folder' : `“${name}”`),
  ja: (name: string) => (name === '' ? '選んだフォルダ' : `「${name}」`),
};

export const backupMessages = defineMessages({
  en: {
    projectTitle: 'Back up project',
    allTitle: 'Back up all projects',
    backUp: 'Back up',
    neverSaved: 'Not backed up yet',
    savedAndUnchanged: (date: string) => `Saved ${date}\nNo changes since`,
    savedAndChanged: (date: string) => `Saved ${date}\nChanged since`,
    projectCount: (count: number) => formatEnglishCount(count, 'project'),
    introTitle: 'Your own complete copy',
    introBody:
      'One ZIP file per project, which also opens without this app. Send reviewers the PDF instead.',
    contentsTitle: 'What is included',
    versions: 'Every version’s original file',
    versionsDetail: 'Drafts and superseded versions included',
    photos: 'Every original photo',
    photosDetail: 'With any location data that the photo contains',
    records: 'All details, memos and snapshots',
    recordsDetail: 'With a register that opens in Excel',
    saveHint: 'An unchanged project is skipped, and no earlier backup is overwritten or deleted.',
    shareHint: 'Sharing does not count as saved, because the app cannot see where the file goes.',
    chooseDirectory: 'Choose a folder',
    progressTitle: 'Backing up',
    progressBody: 'Keep the app open until this finishes.',
    stopPrompt: {
      title: 'Stop and leave?',
      body: 'Projects that have finished are kept. The rest are left as they were.',
      stay: 'Continue',
      leave: 'Stop',
    },
    outcome: {
      done: 'Backup saved',
      cancelled: 'Backup cancelled',
      partlyFailed: 'Some projects were not saved',
      failed: 'The backup was not saved',
    },
    summary: (savedCount: number, totalCount: number, directoryName: string) =>
      savedCount === 0
        ? `Nothing was added to ${directoryLabels.en(directoryName)}.`
        : `${formatEnglishPartialCount(savedCount, totalCount, 'project')} backed up in ${directoryLabels.en(directoryName)}.`,
    saved: 'Saved',
    unchanged: 'Unchanged: this folder already has it',
    cancelled: 'Cancelled: not saved',
    missingFiles: (count: number) => `${formatEnglishCount(count, 'file')} recorded as missing`,
    missingFilesHint: 'The backup keeps the hash of a missing file, but not its content.',
  },
  ja: {
    projectTitle: '案件をバックアップ',
    allTitle: '全案件をバックアップ',
    backUp: 'バックアップ',
    neverSaved: 'バックアップなし',
    savedAndUnchanged: (date) => `${date} 保存\n以後変更なし`,
    savedAndChanged: (date) => `${date} 保存\n以後変更あり`,
    projectCount: (count) => `${count}件の案件`,
    introTitle: '手元に残す完全な控え',
    introBody:
      '案件ごとにZIPファイルを作ります。\nこのアプリがなくても開けます。\n確認者にはPDFを渡してください。',
    contentsTitle: '含まれるもの',
    versions: 'すべての版の元ファイル',
    versionsDetail: '下書きと旧版も含みます',
    photos: 'すべての写真の元データ',
    photosDetail: '写真に位置情報があれば、そのまま含みます',
    records: '案件情報・変更メモ・確定記録',
    recordsDetail: 'Excelで開ける台帳が付きます',
    saveHint:
      '変更のない案件は保存を省きます。以前のバックアップを上書き・削除することはありません。',
    shareHint: '共有は送り先がアプリから分からないため、保存済みとは扱いません。',
    chooseDirectory: 'フォルダを選んで保存',
    progressTitle: 'バックアップしています',
    progressBody: '処理が終わるまで\nアプリを閉じないでください。',
    stopPrompt: {
      title: '中止して戻りますか？',
      body: '処理が終わった案件はそのまま残り、残りは処理されません。',
      stay: '続ける',
      leave: '中止',
    },
    outcome: {
      done: 'バックアップを保存しました',
      cancelled: 'バックアップを中止しました',
      partlyFailed: '一部の案件が未保存です',
      failed: '保存できませんでした',
    },
    summary: (savedCount, totalCount, directoryName) =>
      savedCount === 0
        ? '保存した案件はありません。'
        : `${directoryLabels.ja(directoryName)}に\n${formatJapanesePartialCount(savedCount, totalCount)}の案件を保存済みです。`,
    saved: '保存しました',
    unchanged: '変更なし（このフォルダに保存済み）',
    cancelled: '中止したため未保存',
    missingFiles: (count) => `不足ファイル ${count}件`,
    missingFilesHint: '端末に見つからないファイルは、ハッシュ値のみを記録します。',
  },
});
