import { defineMessages } from '../defineMessages';

export const checkFileMessages = defineMessages({
  en: {
    title: 'Check a file',
    introTitle: 'Is this file the current version?',
    introBody: 'Its hash is compared with every version and photo in all your projects.',
    chooseFile: 'Choose a file',
    notKept: 'The file is not kept.',
    hashLabel: 'Or enter a hash',
    hashPlaceholder: 'SHA-256, or its first 8 characters',
    checkHash: 'Check hash',
    checkAnother: 'Check another file',
    hashTooShort: (minLength: number) => `Enter at least ${minLength} characters of the hash.`,
    hashTooLong: (length: number) => `A hash has 64 characters, and this has ${length}.`,
    hashInvalid: (character: string) => `“${character}” is not part of a hash. Use 0–9 and a–f.`,
    hashPrefix: 'SHA-256 starting with',
    outcome: {
      confirmed: 'This is the confirmed version',
      superseded: 'This is an older version',
      draft: 'This is a draft',
      photo: 'This is a correction photo',
    },
    describeMatch: (matchName: string, projectName: string, note: string) =>
      `Same file as ${matchName} of ${projectName}. ${note}`.trim(),
    photoOf: {
      before: (version: string) => `a before photo on ${version}`,
      after: (version: string) => `an after photo on ${version}`,
    },
    nothingConfirmed: 'No version of this type is confirmed yet.',
    newerDraft: (versionNo: number) => `A newer draft, v${versionNo}, is not confirmed.`,
    thisFile: 'This file',
    severalTitle: (count: number) => `Found in ${count} places`,
    severalBody: 'The same file is recorded more than once.',
    ambiguousBody:
      'Different files start with these characters. Enter more of the hash to tell them apart.',
    noMatchTitle: 'No match',
    noMatchBody:
      'No version or photo has this hash. Saving a file again changes its hash, even when it looks the same.',
  },
  ja: {
    title: 'ファイル照合',
    introTitle: 'このファイルは最新の確定版？',
    introBody: 'すべての案件の版と写真を\nハッシュ値で照合します。',
    chooseFile: 'ファイルを選択',
    notKept: '選んだファイルは保存しません。',
    hashLabel: 'またはハッシュ値を入力',
    hashPlaceholder: 'SHA-256（先頭8文字以上）',
    checkHash: 'ハッシュ値で照合',
    checkAnother: '別のファイルを照合',
    hashTooShort: (minLength) => `ハッシュ値を${minLength}文字以上入力してください。`,
    hashTooLong: (length) => `ハッシュ値は64文字です（現在${length}文字）。`,
    hashInvalid: (character) =>
      `「${character}」はハッシュ値に含まれません。0〜9とa〜fで入力してください。`,
    hashPrefix: 'SHA-256（前方一致）',
    outcome: {
      confirmed: '現在の確定版です',
      superseded: '旧版のファイルです',
      draft: '下書きのファイルです',
      photo: '是正写真です',
    },
    describeMatch: (matchName, projectName, note) =>
      `「${projectName}」の\n${matchName}と同一です。\n${note}`.trim(),
    photoOf: {
      before: (version) => `${version}の是正前`,
      after: (version) => `${version}の是正後`,
    },
    nothingConfirmed: 'この図書種別に確定版はまだありません。',
    newerDraft: (versionNo) => `第${versionNo}版の下書きがあります。`,
    thisFile: 'このファイル',
    severalTitle: (count) => `${count}件が一致しました`,
    severalBody: '同じファイルが\n複数登録されています。',
    ambiguousBody: '先頭が同じ別のファイルがあります。ハッシュ値の続きも入力してください。',
    noMatchTitle: '一致するものはありません',
    noMatchBody: '見た目が同じでも、保存し直すと\nハッシュ値は変わります。',
  },
});
