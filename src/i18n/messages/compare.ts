import { defineMessages } from '../defineMessages';

export const compareMessages = defineMessages({
  en: {
    title: 'Compare',
    leftVersion: 'Left version',
    rightVersion: 'Right version',
    notConfirmed: 'Not confirmed',
    sameTitle: 'Choose two different versions',
    sameBody: 'Compare is disabled while both sides show the same version.',
    tooFewTitle: 'Nothing to compare yet',
    tooFewBody: 'Comparing needs two versions of the same document type.',
    backToVersions: 'Back to versions',
  },
  ja: {
    title: '版を比較',
    leftVersion: '左側の版',
    rightVersion: '右側の版',
    notConfirmed: '未確定',
    sameTitle: '別の版を選んでください',
    sameBody: '同じ版どうしは比較できません。',
    tooFewTitle: '比較できる版がありません',
    tooFewBody: '比較するには、同じ図書種別の版が\n2つ以上必要です。',
    backToVersions: '版履歴に戻る',
  },
});
