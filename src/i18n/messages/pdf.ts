import { defineMessages } from '../defineMessages';

/** The text of the PDF record, apart from the shared vocabulary. */
export const pdfMessages = defineMessages({
  en: {
    title: 'Version-management record',
    fileNameLabel: 'version-record',
    noGuarantee:
      'This record does not guarantee acceptance in a building-permit or energy-conformity review.',
    footerRecordId: (recordId: string) => `Record ${recordId}`,
    footerExportedAt: (time: string) => `Exported ${time}`,
    continued: (label: string) => `${label} (continued)`,
    projectHeading: 'Project',
    status: 'Status',
    projectRecordedAt: (time: string) =>
      `Name, site, client and notes as recorded at the most recent confirmation, ${time}.`,
    projectUnconfirmed:
      'Unconfirmed: no version has been confirmed yet, so these details may still change.',
    confirmedVersionsHeading: 'Latest confirmed versions',
    hashNote:
      'A SHA-256 hash identifies a file by its content: a copy with the same hash is the same file.',
    noDocTypes: 'This project has no document types.',
    closureNote: (time: string) => `The project was closed on ${time} with these versions.`,
    absentAtClosure: 'Absent: no confirmed version at closure',
    historyHeading: 'Version history',
    noVersions: 'No versions.',
    numberGapNote: 'Numbers that do not appear belonged to deleted drafts and are never reused.',
    column: {
      versionNo: 'No.',
      versionAndState: 'Version',
      fileAndHash: 'File and SHA-256',
      fileHashAndMemo: 'File, SHA-256 and memo',
    },
    noPhotos: 'No correction photos are recorded.',
    photoNote: 'Each photo is shown with its capture time and the SHA-256 of its original file.',
    importTimeNote:
      '“import time” marks a photo without a capture time; the time at which it was added is shown instead.',
    addendumLabel: (versionLabel: string, time: string) =>
      `${versionLabel} · added after confirmation, recorded ${time}`,
    supersededLabel: (versionLabel: string) => `${versionLabel} (superseded)`,
    photoUnreadable: 'Photo unreadable',
    reviewer: { heading: 'Reviewer', name: 'Name', date: 'Date', seal: 'Seal' },
  },
  ja: {
    title: '省エネ関連図書 版管理記録',
    fileNameLabel: '版管理記録',
    noGuarantee:
      '本書は、建築確認や省エネ適合性判定の審査で受理されることを保証するものではありません。',
    footerRecordId: (recordId) => `記録ID ${recordId}`,
    footerExportedAt: (time) => `出力日時 ${time}`,
    continued: (label) => `${label}（続き）`,
    projectHeading: '案件情報',
    status: '状態',
    projectRecordedAt: (time) =>
      `案件名・建設地・建築主・備考は、直近の確定時（${time}）に記録した内容です。`,
    projectUnconfirmed: '未確定：確定した版がまだないため、この内容は今後変わることがあります。',
    confirmedVersionsHeading: '最新の確定版',
    hashNote:
      'ハッシュ値（SHA-256）はファイルを内容で識別する値です。値が一致すれば同一のファイルです。',
    noDocTypes: 'この案件には図書種別がありません。',
    closureNote: (time) => `この案件は ${time} に、上記の版をもって終了しました。`,
    absentAtClosure: '該当なし（終了時に確定版なし）',
    historyHeading: '版履歴',
    noVersions: '登録された版はありません。',
    numberGapNote: '欠番は削除した下書きの番号です。版番号は再利用しません。',
    column: {
      versionNo: '版',
      versionAndState: '版・状態',
      fileAndHash: 'ファイル名・ハッシュ値（SHA-256）',
      fileHashAndMemo: 'ファイル名・ハッシュ値（SHA-256）・変更メモ',
    },
    noPhotos: '記録された是正写真はありません。',
    photoNote: '各写真に、撮影日時と元ファイルのハッシュ値（SHA-256）を記載しています。',
    importTimeNote:
      '「取込日時」とある写真は撮影日時の情報がないため、取り込んだ日時を記載しています。',
    addendumLabel: (versionLabel, time) => `${versionLabel} · 確定後に追加（記録日時 ${time}）`,
    supersededLabel: (versionLabel) => `${versionLabel}（旧版）`,
    photoUnreadable: '写真を読み込めません',
    reviewer: { heading: '確認者', name: '氏名', date: '確認日', seal: '印' },
  },
});
