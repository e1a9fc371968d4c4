import { seedDraft, seedProject } from '../../tests/support/builders';
import { ABC_SHA256 } from '../../tests/support/storageState';
import { createTestContext } from '../../tests/support/testContext';
import { FIND_HASH_MATCHES_SQL, findHashMatches } from './findHashMatches';

it('searches the three hash indexes and scans no table', async () => {
  const { fakes } = await createTestContext();

  const rows = await fakes.database.getAllAsync<{ detail: string }>(
    `EXPLAIN QUERY PLAN ${FIND_HASH_MATCHES_SQL}`,
    ['ba7816bf', 'ba7816bfg'],
  );

  const plan = rows.map(({ detail }) => detail).join('\n');
  expect(plan.match(/\w+_sha256(?= \()/g)).toEqual([
    'versions_by_sha256',
    'photo_pairs_by_before_sha256',
    'photo_pairs_by_after_sha256',
  ]);
  expect(plan.match(/SCAN \w+/g)).toEqual(['SCAN matches']);
});

it.each([
  [ABC_SHA256, 1],
  // The next digit of the hash is "f", the highest that the range must include.
  ['ba7816bf8', 1],
  ['ba7816be', 0],
  ['ba7816c0', 0],
])('the prefix %s has matchCount %d', async (hashPrefix, matchCount) => {
  const context = await createTestContext();
  await seedDraft(context, (await seedProject(context)).docTypeId, { content: 'abc' });

  expect(await findHashMatches(context.services, hashPrefix)).toHaveLength(matchCount);
});
