import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { confirmVersion } from '../../src/commands/confirmVersion';
import { seedDraft, seedPhotoPair, seedProject } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { enterText, listNativeViews, pressControl } from '../support/screenActions';
import { createProjectContext } from '../support/screenFlows';

const PROJECT = [/^Maple Street House,/];
const VERSION_HISTORY = [...PROJECT, /^Drawings,/];
const VERSION = [...VERSION_HISTORY, /^v\d+, Draft,/];

/** For each screen, the names of the buttons and tabs that lead to it from the project list. */
const SCREEN_PATHS = {
  'project list': [],
  overview: PROJECT,
  'Versions tab': [...PROJECT, 'Versions'],
  'Photos tab': [...PROJECT, 'Photos'],
  'History tab': [...PROJECT, 'History'],
  snapshot: [...PROJECT, 'History', /^Drawings v1, Confirmation/],
  'version history': VERSION_HISTORY,
  version: VERSION,
  'version picker': [...PROJECT, 'Photos', 'Add photo pair'],
  comparison: [...VERSION_HISTORY, 'Compare'],
  settings: ['Settings'],
  storage: ['Settings', /^Storage/],
  backup: ['Settings', /^Back up all/],
};

/** Screens and dialogs that list no rows. */
const OTHER_PATHS = {
  'new project form': ['New project'],
  'project form': [...PROJECT, 'Edit project'],
  'type dialog': [...PROJECT, 'Add type'],
  'type menu': [...PROJECT, 'More actions for Drawings'],
  'close dialog': [...PROJECT, 'Close project', 'Continue'],
  'PDF preview': [...PROJECT, 'Export PDF'],
  'confirm dialog': [...VERSION_HISTORY, 'Confirm latest'],
  'version form': [...VERSION_HISTORY, 'New version'],
  'memo form': [...VERSION, 'Edit memo'],
  'photo form': [...VERSION, 'Add photo pair'],
  'photo viewer': [...VERSION, 'Before photo'],
  'file check': ['Check a file'],
  restore: ['Settings', 'Restore from a backup'],
  about: ['Settings', /^About/],
};

/** Seeds about `rowCount` rows of every kind, follows `path` and returns the app's operations. */
async function renderPath(path: (string | RegExp)[], rowCount = 1) {
  const names = Array.from({ length: rowCount }, (_, index) => `Name ${index}`);
  const context = await createProjectContext({ docTypeNames: ['Drawings', ...names] });
  async function seedDraftWithPairs() {
    const versionId = await seedDraft(context, context.docTypeId);
    for (let pairIndex = 0; pairIndex < rowCount; pairIndex += 1) {
      await seedPhotoPair(context, versionId);
    }
    return versionId;
  }
  for (const name of names) {
    await seedProject(context, { name });
    await confirmVersion(context.services, await seedDraftWithPairs());
  }
  await seedDraftWithPairs();
  const { operations } = context.fakes.faults;
  operations.length = 0;
  await renderApp(context);
  for (const name of path) {
    await pressControl(/^(button|tab)$/, name);
  }
  return operations;
}

it.each(Object.entries(SCREEN_PATHS))(
  '%s: the query count is independent of the row count',
  async (_screenName, path) => {
    async function countQueries(rowCount: number) {
      const operations = await renderPath(path, rowCount);
      await screen.unmount();
      return operations.filter((operation) => operation.startsWith('database.get')).length;
    }

    expect(await countQueries(3)).toBe(await countQueries(1));
  },
);

it.each(['Photos tab', 'version', 'snapshot'])(
  '%s: no original photo is loaded',
  async (screenName) => {
    const operations = await renderPath(SCREEN_PATHS[screenName]);

    const imageReads = operations.filter((operation) =>
      /getImageSourceUri|readBase64|openForReading|hashFile|createJpeg/.test(operation),
    );
    expect(imageReads).not.toEqual([]);
    expect(imageReads.filter((operation) => !operation.includes('/derivatives/'))).toEqual([]);
  },
);

it.each(Object.entries({ ...SCREEN_PATHS, ...OTHER_PATHS }))(
  '%s: every control has a role and a name',
  async (_screenName, path) => {
    await renderPath(path);

    const controls = listNativeViews(/^(View|Text)$/).filter(
      (view) => (view.props.onClick ?? view.props.onPress) && !isHiddenFromAccessibility(view),
    );
    expect(controls.length).toBeGreaterThan(0);
    for (const control of controls) {
      expect(control.props.role ?? control.props.accessibilityRole).toMatch(
        /^(button|checkbox|radio|tab)$/,
      );
      expect(control).toHaveAccessibleName();
    }
  },
);

// A `value` or a `maxLength` interrupts Japanese composition on iOS.
it.each([
  ['project list', ['Search projects']],
  ['new project form', ['Project name', 'Site', 'Client', 'Notes']],
  ['project form', ['Project name', 'Site', 'Client', 'Notes']],
  ['type dialog', ['Type name']],
  ['version form', ['Difference memo']],
  ['memo form', ['Difference memo']],
  ['photo form', ['Caption']],
  ['file check', ['Or enter a hash']],
])('%s: the inputs %j are uncontrolled and have no maxLength', async (screenName, labels) => {
  await renderPath({ ...SCREEN_PATHS, ...OTHER_PATHS }[screenName]);

  for (const label of labels) {
    await enterText(label, 'ず');
    const input = screen.getByLabelText(label);
    expect(input).not.toHaveProp('value');
    expect(input).not.toHaveProp('defaultValue', 'ず');
    expect(input).not.toHaveProp('maxLength');
  }
});
