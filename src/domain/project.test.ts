import { createProjectSearchKey, formatRecordId } from './project';

it('formatRecordId groups the first eight digits', () => {
  expect(formatRecordId('7f3a91c2-0000-4000-8000-000000000000')).toBe('7F3A-91C2');
});

it('createProjectSearchKey separates the four fields', () => {
  const fields = { name: 'ハイツ A', site: 'Kita 1', client: '山田', notes: 'ZEH\nGrade 5' };
  expect(createProjectSearchKey(fields)).toBe('はいつa\nkita1\n山田\nzehgrade5');
});
