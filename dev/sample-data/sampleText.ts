import { defineMessages } from '../../src/i18n/defineMessages';

export const sampleTextCatalog = defineMessages({
  en: {
    docTypes: {
      calculation: 'Calculation sheet',
      drawings: 'Drawings',
      certificate: 'Certificate',
      primaryEnergy: 'Primary energy calculation',
      supervisionReport: 'Supervision report',
    },
    house: {
      fields: {
        name: 'Maple Street House',
        site: '12 Maple Street, Lot 4',
        client: 'Northfield Homes',
        notes: 'Two-storey timber frame',
      },
      calculationV1: {
        fileName: 'envelope_calc.xlsx',
        memo: 'First calculation, from the review drawings.',
      },
      calculationV2: {
        fileName: 'envelope_calc_b.xlsx',
        memo: 'Recalculated for the thicker north wall.',
      },
      drawingsV1: { fileName: 'A01_plan.pdf', memo: 'First issue for review.' },
      drawingsV2: { fileName: 'A01_plan_rev-b.pdf', memo: 'Answers to first review comments.' },
      drawingsV3: {
        fileName: 'A01_plan_rev-c.pdf',
        memo: 'North wall insulation raised from 90 mm to 105 mm.',
      },
      drawingsV4: {
        fileName: 'A01_plan_rev-d.pdf',
        memo: 'Kitchen window changed to triple glazing at the client’s request.',
      },
      openDuctCaption: 'Duct opening in the utility room.',
    },
    clinic: {
      fields: {
        name: 'Harbour View Clinic',
        site: '3-8 Minato, Block B',
        client: 'Harbour View Medical Group',
        notes: 'Single-storey steel extension, 420 m²',
      },
      calculationV1: {
        fileName: 'clinic_envelope.csv',
        memo: 'Input data for the extension only.',
      },
      drawingsV1: { fileName: 'clinic_plan.pdf', memo: 'First issue for review.' },
      drawingsV2: {
        fileName: 'clinic_plan_rev-b.pdf',
        memo: 'External louvres added to the west windows of the waiting room.',
      },
    },
    apartments: {
      fields: {
        name: 'Cedar Court Apartments',
        site: '41 Cedar Court',
        client: 'Greenhill Property Ltd',
        notes: 'Three storeys, 12 units',
      },
      drawingsV1: { fileName: 'cedar_plan.pdf', memo: 'First issue for review.' },
      drawingsV2: { fileName: 'cedar_plan_check.pdf', memo: 'Internal check print.' },
      drawingsV3: {
        fileName: 'cedar_plan_rev-c.pdf',
        memo: 'Hot-water pipes rerouted inside the insulated envelope.',
      },
      drawingsV4: {
        fileName: 'cedar_plan_solar-option.pdf',
        memo: 'Rooftop solar option. The client did not take it up.',
      },
    },
    annex: {
      fields: {
        name: 'Cedar Court Annex',
        site: '43 Cedar Court',
        client: 'Greenhill Property Ltd',
        notes: 'Two storeys, 6 units',
      },
    },
    nursery: {
      fields: {
        name: 'Riverside Nursery',
        site: '7 Mill Lane',
        client: 'Riverside Childcare Trust',
        notes: '',
      },
      calculationV1: {
        fileName: 'nursery_primary_energy.xlsx',
        memo: 'Trial run with provisional air-conditioning units.',
      },
      drawingsV1: { fileName: 'nursery_scheme.pdf', memo: 'Scheme design for the client meeting.' },
    },
    office: {
      fields: {
        name: 'Station Road Offices',
        site: '88 Station Road',
        client: 'Eastgate Logistics Ltd',
        notes: 'Insulation and window retrofit',
      },
      drawingsV1: {
        fileName: 'office_retrofit.pdf',
        memo: 'Secondary glazing on the street side.',
      },
      drawingsV2: {
        fileName: 'office_retrofit_rev-b.pdf',
        memo: 'Whole windows replaced instead of adding secondary glazing.',
      },
    },
    windowCertificate: {
      fileName: 'window_certificate_W-2041.pdf',
      memo: 'Manufacturer’s certificate for the PVC windows.',
    },
    captions: {
      insulationGap: 'Gap at the top of the north wall filled.',
      ductSealing: 'Duct opening sealed.',
      windowTaping: 'Window frame taped on all four sides.',
      pipeLagging: 'Bare water pipes lagged down to the slab.',
      floorInsulation: 'Dropped floor insulation refitted and taped.',
    },
  },
  ja: {
    docTypes: {
      calculation: '計算書',
      drawings: '図面',
      certificate: '証明書',
      primaryEnergy: '一次エネルギー消費量計算書',
      supervisionReport: '工事監理報告書',
    },
    house: {
      fields: {
        name: '（仮称）桜台の家 新築工事',
        site: '青葉市桜台2丁目',
        client: '株式会社北野原ホーム',
        notes: '木造2階建て・6地域',
      },
      calculationV1: { fileName: '外皮計算書.xlsx', memo: '申請図に基づく初回計算。' },
      calculationV2: {
        fileName: '外皮計算書_改B.xlsx',
        memo: '北面外壁の断熱厚変更に伴い再計算。',
      },
      drawingsV1: { fileName: 'A01_平面図.pdf', memo: '審査用の初版。' },
      drawingsV2: { fileName: 'A01_平面図_改B.pdf', memo: '第1回の指摘事項に対応。' },
      drawingsV3: {
        fileName: 'A01_平面図_改C.pdf',
        memo: '北面外壁の断熱材を90mmから105mmに変更。',
      },
      drawingsV4: {
        fileName: 'A01_平面図_改D.pdf',
        memo: '建築主の要望により、台所の窓をトリプルガラスに変更。',
      },
      openDuctCaption: '家事室のダクト貫通部に隙間あり。',
    },
    clinic: {
      fields: {
        name: 'みなと診療所 増築工事',
        site: '港町3丁目 B街区',
        client: '医療法人みなと浜風会',
        notes: '鉄骨造平屋建て・増築部分420㎡',
      },
      calculationV1: { fileName: '外皮仕様入力シート.csv', memo: '増築部分のみの入力データ。' },
      drawingsV1: { fileName: '診療所_平面図.pdf', memo: '審査用の初版。' },
      drawingsV2: {
        fileName: '診療所_平面図_改B.pdf',
        memo: '待合室の西面の窓に外付けルーバーを追加。',
      },
    },
    apartments: {
      fields: {
        name: 'グリーンハイツA棟',
        site: '緑ヶ丘1丁目',
        client: '緑ヶ丘地所株式会社',
        notes: 'RC造3階建て・12戸',
      },
      drawingsV1: { fileName: 'A棟_平面図.pdf', memo: '審査用の初版。' },
      drawingsV2: { fileName: 'A棟_平面図_社内確認.pdf', memo: '社内確認用。' },
      drawingsV3: { fileName: 'A棟_平面図_改C.pdf', memo: '給湯配管の経路を断熱層の内側に変更。' },
      drawingsV4: {
        fileName: 'A棟_平面図_太陽光案.pdf',
        memo: '屋上太陽光パネルの検討案。採用見送り。',
      },
    },
    annex: {
      fields: {
        name: 'グリーンハイツB棟',
        site: '緑ヶ丘1丁目',
        client: '緑ヶ丘地所株式会社',
        notes: 'RC造2階建て・6戸',
      },
    },
    nursery: {
      fields: {
        name: 'かわべ保育園 新築工事',
        site: '青葉市川辺町5丁目',
        client: '社会福祉法人かわべの森',
        notes: '',
      },
      calculationV1: { fileName: '一次エネ計算_試算.xlsx', memo: '空調機器を仮選定して試算。' },
      drawingsV1: { fileName: '保育園_基本設計図.pdf', memo: '打合せ用の基本設計図。' },
    },
    office: {
      fields: {
        name: '駅前通り事務所 改修工事',
        site: '青葉市駅前通り1丁目',
        client: '東門物流株式会社',
        notes: '断熱・開口部の改修',
      },
      drawingsV1: { fileName: '事務所_改修図.pdf', memo: '道路側に内窓を設置する案。' },
      drawingsV2: {
        fileName: '事務所_改修図_改B.pdf',
        memo: '内窓の設置を取りやめ、サッシ交換に変更。',
      },
    },
    windowCertificate: {
      fileName: 'サッシ性能証明書_W-2041.pdf',
      memo: '樹脂サッシのメーカー性能証明書。',
    },
    captions: {
      insulationGap: '北面外壁上部の断熱材の隙間を充填。',
      ductSealing: 'ダクト貫通部を気密処理。',
      windowTaping: 'サッシ枠の四周に気密テープを施工。',
      pipeLagging: '露出していた給水・給湯管を土間まで保温。',
      floorInsulation: '脱落した床断熱材を入れ直し、テープで固定。',
    },
  },
});

export type SampleText = typeof sampleTextCatalog.en;
