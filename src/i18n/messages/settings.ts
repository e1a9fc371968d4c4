import { defineMessages, formatEnglishCount } from '../defineMessages';

export const settingsMessages = defineMessages({
  en: {
    title: 'Settings',
    language: 'Language',
    appearance: 'Appearance',
    followPhone: 'Automatic',
    light: 'Light',
    dark: 'Dark',
    backup: 'Backup',
    backupHint: 'Your records exist only on this phone until you save a backup somewhere else.',
    unsavedProjects: (count: number) =>
      `${formatEnglishCount(count, 'project needs', 'projects need')} a backup`,
    allProjectsSaved: 'Every project is backed up',
    storageTitle: 'Storage and last backups',
    storageDetail: 'Size and backup date of each project',
    totalStorage: 'Documents and photos on this phone',
    sharedFilesHint: 'A file that several projects share is stored once.',
    noStorageTitle: 'Nothing stored yet',
    noStorageBody: 'Each project’s size and last backup will appear here.',
    app: 'App',
    about: 'About',
    version: (appVersion: string) => `Version ${appVersion}`,
    limitsTitle: 'What this app does not do',
    noCalculation: {
      title: 'No energy calculation',
      detail: 'It keeps versions of your documents and never reads what is in them.',
    },
    noJudgement: {
      title: 'No compliance judgement',
      detail:
        '“Confirmed” only means that you locked that version as the current one. It does not guarantee acceptance in any review.',
    },
    identityOnly: {
      title: 'No tamper detection',
      detail: 'A hash only tells you whether two files are identical.',
    },
    dataTitle: 'Where your data is',
    onDevice: {
      title: 'Only on this phone',
      detail:
        'There is no account, server or sync, and the app sends nothing. Keep each project on one device.',
    },
    deviceBackup: {
      title: 'In your iOS device backup',
      detail:
        'An iCloud or computer backup of an iPhone includes the app’s data. Android’s cloud backup does not.',
    },
    uninstall: {
      title: 'Uninstalling erases it',
      detail: 'Back up your projects before you remove the app or change phones.',
    },
  },
  ja: {
    title: '設定',
    language: '言語',
    appearance: '外観',
    followPhone: '自動',
    light: 'ライト',
    dark: 'ダーク',
    backup: 'バックアップ',
    backupHint: '別の場所にバックアップを保存するまで、記録はこの端末にしかありません。',
    unsavedProjects: (count) => `${count}件のバックアップが必要です`,
    allProjectsSaved: 'すべての案件を保存済みです',
    storageTitle: '使用容量と保存状況',
    storageDetail: '案件ごとの容量と保存日',
    totalStorage: 'この端末にある図書と写真',
    sharedFilesHint: '複数の案件で使う同じファイルは、1つだけ保存します。',
    noStorageTitle: 'データはまだありません',
    noStorageBody: '案件ごとの容量と最終バックアップが\nここに表示されます。',
    app: 'アプリ',
    about: 'このアプリについて',
    version: (appVersion) => `バージョン ${appVersion}`,
    limitsTitle: 'このアプリが行わないこと',
    noCalculation: {
      title: '省エネ計算は行いません',
      detail: '図書の版を保管するだけで、内容は読み取りません。',
    },
    noJudgement: {
      title: '適合判定は行いません',
      detail:
        '「確定」は利用者がその版を固定したことを示します。審査での受理を保証するものではありません。',
    },
    identityOnly: {
      title: '改ざん検知は行いません',
      detail: 'ハッシュ値で分かるのは、2つのファイルが同一かどうかだけです。',
    },
    dataTitle: 'データの保存場所',
    onDevice: {
      title: 'この端末の中だけ',
      detail:
        'アカウント・サーバー・同期はなく、アプリは何も送信しません。1つの案件は1台の端末で管理してください。',
    },
    deviceBackup: {
      title: 'iOSの端末バックアップ',
      detail:
        'iCloudやパソコンへのiPhoneのバックアップには、アプリのデータが含まれます。Androidのクラウドバックアップには含まれません。',
    },
    uninstall: {
      title: 'アプリを削除すると消えます',
      detail: 'アプリの削除や機種変更の前に、案件をバックアップしてください。',
    },
  },
});
