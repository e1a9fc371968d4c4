import { defineMessages } from '../../src/i18n/defineMessages';

/** User input that the sample projects do not contain. */
export const inputTextCatalog = defineMessages({
  en: {
    unmatchedQuery: 'Lakeside warehouse',
    newFileName: 'A01_plan_rev-e.pdf',
    newMemo: 'Roof insulation raised from 155 mm to 200 mm.',
    longProject: {
      name: 'Northfield Station East Mixed-Use Redevelopment, Phase 2: Residential Tower and Community Hall',
      site: 'Plots 14 to 22, Northfield Station East Land Readjustment Area, between Mill Lane and the river',
      client: 'Northfield Station East District Urban Redevelopment Association',
      notes:
        'Reinforced concrete, 24 storeys above ground and two below. The dwellings and the shops are calculated separately.',
    },
    longDocTypeNames: [
      'Air-conditioning and ventilation plant schedule',
      'Thermal performance certificates for curtain walls',
    ],
    longFileStem: 'NSE-P2_A01-A48_architectural_drawings_for_energy_review_resubmission_rev-',
    longMemos: [
      'Answers to the second round of review comments. The thermal boundary now follows the inner face of the car park, and the stair cores count as unheated space.\n\nThe areas on sheets A12 to A18 were measured again, and the window schedule now gives the frame material of every opening.',
      'The client changed the glazing on floors 15 to 24 from double to triple, and added external louvres to the west face of the community hall.\n\nThe roof insulation was raised from 50 mm to 75 mm to offset the larger rooflights. The envelope calculation has to be issued again before the next site inspection.',
    ],
  },
  ja: {
    unmatchedQuery: '湖畔の倉庫',
    newFileName: 'A01_平面図_改E.pdf',
    newMemo: '屋根の断熱材を155mmから200mmに変更。',
    longProject: {
      name: '（仮称）青葉駅東口地区第一種市街地再開発事業に伴う施設建築物（住宅棟・地域交流センター棟）新築工事 第2期',
      site: '青葉市青葉駅東口土地区画整理事業施行地区内 14街区1画地ほか8筆',
      client: '青葉駅東口地区市街地再開発組合',
      notes: 'RC造 地上24階・地下2階。住宅部分と非住宅部分は分けて計算する。',
    },
    longDocTypeNames: [
      '空気調和設備・機械換気設備 機器表および系統図（非住宅部分）',
      'カーテンウォールの熱貫流率・日射熱取得率に関する性能証明書',
    ],
    longFileStem: '青葉駅東口再開発_第2期_省エネ適合性判定申請用_意匠図一式_A01-A48_再提出_改',
    longMemos: [
      '第2回の指摘事項に対応。熱的境界を駐車場の内側に変更し、階段室は非空調室として扱う。\n\nA12〜A18の面積を再計測し、建具表にすべての開口部の枠の材質を追記した。',
      '建築主の要望により、15〜24階の窓を複層ガラスからトリプルガラスに変更し、地域交流センター棟の西面に外付けルーバーを追加。\n\nトップライトの拡大に伴い、屋根の断熱材を50mmから75mmに変更した。次回の現場検査までに外皮計算書の再提出が必要。',
    ],
  },
});
