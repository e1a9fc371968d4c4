import { screen } from '@testing-library/react-native';
import { seedConfirmedVersion, seedDraft } from '../support/builders';
import { getButton, pressButton } from '../support/screenActions';
import { createProjectContext, renderVersionHistory } from '../support/screenFlows';
import { readStorageState } from '../support/storageState';

it('leaves both versions unchanged and shows an error when the snapshot insert fails', async () => {
  const context = await createProjectContext();
  await seedConfirmedVersion(context, context.docTypeId);
  await seedDraft(context, context.docTypeId);
  // ABORT undoes only this statement, so the app must roll back the two state changes itself.
  await context.fakes.database.execAsync(
    `CREATE TRIGGER fail_snapshot_insert BEFORE INSERT ON snapshots
     BEGIN SELECT RAISE(ABORT, 'injected snapshot failure'); END`,
  );
  const initialState = await readStorageState(context);
  await renderVersionHistory(context);

  await pressButton('Confirm latest', 'OK');

  expect(screen.getByText('Confirmation failed; nothing changed')).toBeOnTheScreen();
  expect(String(context.fakes.logger.entries[0].error)).toContain('injected snapshot failure');
  expect(await readStorageState(context)).toEqual(initialState);
  await pressButton('Cancel');
  expect(getButton(/^v2, Draft,/)).toBeOnTheScreen();
  expect(getButton(/^v1, Confirmed,/)).toBeOnTheScreen();
});
