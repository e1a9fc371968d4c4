import { defineMessages, formatEnglishCount } from '../defineMessages';

export const projectListMessages = defineMessages({
  en: {
    title: 'Projects',
    search: 'Search projects',
    clearSearch: 'Clear search',
    all: 'All',
    newProject: 'New project',
    createProject: 'Create project',
    updated: (date: string) => `Updated ${date.replace(/^Today/, 'today')}`,
    afterPhotosToAdd: (count: number) => `${formatEnglishCount(count, 'after photo')} to add`,
    emptyTitle: 'No projects yet',
    emptyBody:
      'Keep every version of your calculation sheets, drawings and certificates. No account, no network.',
    noMatchTitle: 'No matching projects',
    noMatchBody: 'Search looks at the name, site, client and notes. Try fewer words.',
    noProjectsWithStatus: { open: 'No open projects', closed: 'No closed projects' },
    statusHint: 'A project stays open until you close it from its Overview tab.',
    showAll: 'Show all projects',
  },
  ja: {
    title: '案件',
    search: '案件を検索',
    clearSearch: '検索語を消去',
    all: 'すべて',
    newProject: '案件を作成',
    createProject: '案件を作成',
    updated: (date) => `${date} 更新`,
    afterPhotosToAdd: (count) => `是正後の写真待ち ${count}件`,
    emptyTitle: '案件はまだありません',
    emptyBody: '計算書・図面・証明書の\nすべての版を残せます。\nアカウントも通信も不要です。',
    noMatchTitle: '該当する案件がありません',
    noMatchBody: '案件名・建設地・建築主・備考を\n少ない語で検索してみてください。',
    noProjectsWithStatus: { open: '進行中の案件はありません', closed: '終了した案件はありません' },
    statusHint: '案件は「概要」タブで終了するまで\n進行中のままです。',
    showAll: 'すべての案件を表示',
  },
});
