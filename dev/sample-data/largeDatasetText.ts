import { defineMessages } from '../../src/i18n/defineMessages';

export const largeDatasetTextCatalog = defineMessages({
  en: {
    districts: [
      'Alder Road',
      'Birch Hill',
      'Canal Side',
      'Elm Park',
      'Fern Lane',
      'Oak Row',
      'Willow Green',
    ],
    buildingKinds: ['House', 'Apartments', 'Clinic', 'Offices', 'School'],
    clients: ['Northfield Homes', 'Greenhill Property Ltd', 'Eastgate Logistics Ltd'],
    manyVersionsProjectName: 'Central Hospital East Wing',
    manyPhotosProjectName: 'Lakeside Housing Estate',
    memo: (versionNo: number) => `Answers to review comments, round ${versionNo}.`,
  },
  ja: {
    districts: ['桜台', '緑ヶ丘', '港町', '若葉台', '川辺町', '本町', 'ひばりヶ丘'],
    buildingKinds: ['戸建住宅', 'グリーンハイツ', '診療所', '事務所', '小学校'],
    clients: ['株式会社北野原ホーム', '緑ヶ丘地所株式会社', '東門物流株式会社'],
    manyVersionsProjectName: '中央病院 東棟 増築工事',
    manyPhotosProjectName: '湖畔団地 断熱改修工事',
    memo: (versionNo) => `第${versionNo}回の指摘事項に対応。`,
  },
});
