import { AppError, type ErrorCode } from '../../domain/errors';
import type { Language } from '../../domain/settings';
import type { Catalog } from '../defineMessages';

type ErrorText = [title: string, nextStep: string];

const errorMessages: Catalog<Record<ErrorCode | 'unexpected', ErrorText>> = {
  en: {
    unexpected: ['Something went wrong', 'Your saved records are not affected. Try again.'],
    invalid_input: ['Check what you entered', 'A required field is empty or an entry is too long.'],
    not_found: ['This item no longer exists', 'It was deleted. Go back to see the current list.'],
    project_closed: [
      'Closed project — duplicate to continue',
      'A closed project cannot be changed. A duplicate starts with the same details and document types.',
    ],
    project_has_snapshots: [
      'This project cannot be deleted',
      'It has a confirmed version, and nothing confirmed is ever deleted. You can close it instead.',
    ],
    doc_type_name_taken: [
      'This project already has a type with that name',
      'Choose a different name.',
    ],
    doc_type_has_versions: [
      'This type cannot be deleted',
      'A document type can be deleted only while it has no versions. You can rename it instead.',
    ],
    version_locked: [
      'This version is locked',
      'Only a draft can be edited or deleted. Add a new version instead.',
    ],
    version_not_latest: [
      'Only the latest version can be confirmed',
      'Add this file again as a new version, then confirm it.',
    ],
    photo_pair_locked: [
      'This photo pair is in the record',
      'A recorded pair cannot be changed. Add a new pair instead.',
    ],
    file_empty: [
      'File is empty',
      'It has 0 bytes. If it is still downloading, wait and choose it again.',
    ],
    file_too_large: ['File too large', 'The limit is 100 MB. Choose a smaller file, or split it.'],
    file_unreadable: [
      'The file could not be read',
      'If it is in cloud storage, download it to this phone and choose it again.',
    ],
    file_corrupt: [
      'The stored file is damaged',
      'It no longer matches its recorded hash. Choose the same file again, or restore a backup.',
    ],
    file_missing: [
      'File missing',
      'The record and its hash are intact. Open the version and choose the same file again to repair it.',
    ],
    file_hash_mismatch: [
      'That is a different file',
      'Its hash is not the recorded one, so nothing was changed. Choose the original, not a copy that was saved again.',
    ],
    image_unreadable: [
      'The image could not be read',
      'It is damaged or in a format that this phone cannot show. Choose another photo.',
    ],
    camera_denied: [
      'Camera access is off',
      'Choose a photo from the library, or allow the camera in the phone’s settings.',
    ],
    library_denied: [
      'Photo library access is off',
      'The app needs access to attach an existing photo. Use the camera, or allow access in the phone’s settings.',
    ],
    viewer_unavailable: [
      'No app can show this file',
      'Share it to another app or to a computer instead.',
    ],
    storage_full: ['Not enough storage', 'Nothing was saved. Free up some space and try again.'],
    io_failed: [
      'Storage error',
      'Reading or writing failed, so the action was not completed. Try again.',
    ],
    database_unreadable: [
      'Your records could not be opened',
      'Nothing was erased. Try again, or restart the phone. Do not uninstall the app: that would erase its files.',
    ],
    database_too_new: [
      'Update the app to continue',
      'Your records were saved by a newer version of the app. They are unchanged, and will open after the update.',
    ],
    snapshot_unreadable: [
      'A confirmation record is damaged',
      'It cannot be shown or exported. Restore the project from a backup as a separate project.',
    ],
    export_failed: ['The PDF could not be created', 'Your records are not affected. Try again.'],
    export_timeout: ['Creating the PDF took too long', 'Close other apps and try again.'],
    cancelled: ['Cancelled', 'Nothing was changed.'],
    archive_too_large: [
      'This project has too many records to back up',
      'Its details, memos and snapshots exceed 64 MB, not counting files and photos. Export the PDF, and continue in a duplicate.',
    ],
    archive_truncated: [
      'The backup is incomplete',
      'The file was cut short or damaged. Copy or download it again.',
    ],
    archive_unrelated: [
      'This is not a backup from this app',
      'Choose a ZIP file made with “Back up project” or “Back up all projects”.',
    ],
    archive_unsupported_zip: [
      'This kind of ZIP cannot be read',
      'It has a password or unusual compression. Choose the original backup.',
    ],
    archive_hash_mismatch: [
      'A file in the backup does not match its hash',
      'It was edited or damaged after the backup was made. Choose another copy.',
    ],
    archive_entry_missing: [
      'A file is missing from the backup',
      'It was removed or renamed after the backup was made. Choose the original backup.',
    ],
    archive_too_new: [
      'The backup is from a newer version of the app',
      'Update the app, then restore it.',
    ],
    archive_unsafe_path: [
      'The backup contains an unsafe path',
      'An entry points outside the backup. Choose the original backup.',
    ],
    archive_entry_too_large: [
      'A file in the backup is too large',
      'It expands beyond its recorded size or the 100 MB limit. Choose the original backup.',
    ],
    archive_names_not_utf8: [
      'The file names in this ZIP are not UTF-8',
      'It was zipped again by a tool that changed them. Choose the original backup.',
    ],
    archive_invalid_data: [
      'The records in the backup are not valid',
      'They were edited or damaged after the backup was made. Choose another copy.',
    ],
  },
  ja: {
    unexpected: [
      '問題が発生しました',
      '保存済みの記録に影響はありません。\nもう一度お試しください。',
    ],
    invalid_input: [
      '入力内容を見直してください',
      '必須項目が未入力か、文字数が上限を超えています。',
    ],
    not_found: ['この項目は存在しません', 'すでに削除されています。前の画面に戻ってください。'],
    project_closed: [
      '終了した案件です\n複製して続けてください',
      '終了した案件は変更できません。複製すると、案件情報と図書種別を引き継げます。',
    ],
    project_has_snapshots: [
      'この案件は削除できません',
      '確定した版は削除できません。代わりに案件を終了できます。',
    ],
    doc_type_name_taken: ['同じ名前の図書種別がすでにあります', '別の名前を入力してください。'],
    doc_type_has_versions: [
      'この種別は削除できません',
      '削除できるのは版が登録されていない図書種別だけです。名前の変更はできます。',
    ],
    version_locked: [
      'この版は変更できません',
      '編集や削除ができるのは下書きだけです。新しい版を追加してください。',
    ],
    version_not_latest: [
      '最新版のみ確定できます',
      'このファイルを新しい版として追加してから確定してください。',
    ],
    photo_pair_locked: [
      '記録済みの是正写真です',
      '記録済みの写真は変更できません。新しく追加してください。',
    ],
    file_empty: [
      'ファイルが空です',
      'サイズが0バイトです。ダウンロード中の場合は、終わってから選び直してください。',
    ],
    file_too_large: [
      'ファイルが大きすぎます',
      '上限は100 MBです。小さいファイルを選ぶか、分割してください。',
    ],
    file_unreadable: [
      'ファイルを読み込めません',
      'クラウド上のファイルは、端末に保存してから選び直してください。',
    ],
    file_corrupt: [
      'ファイルが破損しています',
      '記録されたハッシュ値と一致しません。同じファイルを選び直すか、バックアップから復元してください。',
    ],
    file_missing: [
      'ファイルが見つかりません',
      '記録とハッシュ値は残っています。版を開いて同じファイルを選び直すと修復できます。',
    ],
    file_hash_mismatch: [
      '別のファイルです',
      '記録されたハッシュ値と一致しないため、何も変更していません。保存し直していない元のファイルを選んでください。',
    ],
    image_unreadable: [
      '画像を読み込めません',
      '破損しているか、この端末で表示できない形式です。選び直してください。',
    ],
    camera_denied: [
      'カメラへのアクセスがオフです',
      'ライブラリから選ぶか、端末の設定でカメラを許可してください。',
    ],
    library_denied: [
      '写真へのアクセスがオフです',
      '撮影済みの写真を添付するにはアクセスが必要です。カメラで撮影するか、端末の設定で許可してください。',
    ],
    viewer_unavailable: [
      '開けるアプリがありません',
      'このファイルは、他のアプリやパソコンに共有してください。',
    ],
    storage_full: [
      '空き容量が足りません',
      '保存されていません。空き容量を増やして再試行してください。',
    ],
    io_failed: ['読み書きに失敗しました', '操作は行われていません。\nもう一度お試しください。'],
    database_unreadable: [
      '記録を開けませんでした',
      'データは消去していません。再試行するか、端末を再起動してください。ファイルが消えるため、アプリは削除しないでください。',
    ],
    database_too_new: [
      'アプリを更新してください',
      '記録は新しいバージョンのアプリで保存されています。内容はそのまま残っており、更新すると開けます。',
    ],
    snapshot_unreadable: [
      '確定記録が破損しています',
      '表示や出力ができません。バックアップから別の案件として復元してください。',
    ],
    export_failed: ['PDFを作成できません', '記録に影響はありません。\nもう一度お試しください。'],
    export_timeout: [
      'PDFの作成が\n時間切れになりました',
      '他のアプリを終了してから、もう一度お試しください。',
    ],
    cancelled: ['キャンセルしました', '何も変更していません。'],
    archive_too_large: [
      '案件の記録が多すぎます',
      '案件情報・変更メモ・確定記録が64 MB（ファイルと写真を除く）を超えるため、バックアップできません。PDFを出力し、案件を複製して続けてください。',
    ],
    archive_truncated: [
      'バックアップが不完全です',
      'ファイルが途中で切れているか、破損しています。もう一度コピーまたはダウンロードしてください。',
    ],
    archive_unrelated: [
      'このアプリの\nバックアップではありません',
      'このアプリのバックアップ機能で作成したZIPファイルを選んでください。',
    ],
    archive_unsupported_zip: [
      'この形式のZIPは読み込めません',
      'パスワード付きか、特殊な圧縮形式です。元のバックアップを選んでください。',
    ],
    archive_hash_mismatch: [
      'ハッシュ値が一致しないファイルがあります',
      'バックアップの作成後に編集されたか、破損しています。別のコピーを選んでください。',
    ],
    archive_entry_missing: [
      'バックアップ内のファイルが足りません',
      '作成後に削除されたか、名前が変更されています。元のバックアップを選んでください。',
    ],
    archive_too_new: [
      '新しいバージョンのアプリで作成されたバックアップです',
      'アプリを更新してから復元してください。',
    ],
    archive_unsafe_path: [
      'バックアップに不正なパスが含まれています',
      'バックアップの外を指す項目があります。元のバックアップを選んでください。',
    ],
    archive_entry_too_large: [
      'バックアップ内のファイルが大きすぎます',
      '展開すると記録されたサイズまたは上限の100 MBを超えます。元のバックアップを選んでください。',
    ],
    archive_names_not_utf8: [
      'ZIP内のファイル名がUTF-8ではありません',
      '圧縮し直した際に文字コードが変わっています。元のバックアップを選んでください。',
    ],
    archive_invalid_data: [
      'バックアップ内の記録が正しくありません',
      '作成後に編集されたか、破損しています。別のコピーを選んでください。',
    ],
  },
};

export interface ErrorDescription {
  title: string;
  nextStep: string;
}

export function describeErrorCode(
  code: ErrorCode | 'unexpected',
  language: Language,
): ErrorDescription {
  const [title, nextStep] = errorMessages[language][code];
  return { title, nextStep };
}

export function describeError(error: unknown, language: Language): ErrorDescription {
  return describeErrorCode(error instanceof AppError ? error.code : 'unexpected', language);
}
