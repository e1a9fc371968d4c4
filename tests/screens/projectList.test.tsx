import { closeProject } from '../../src/commands/projects';
import { seedConfirmedVersion, seedDraft, seedProject } from '../support/builders';
import { renderApp, runAndWaitUntilIdle } from '../support/renderApp';
import {
  enterText,
  getButton,
  getHeading,
  listControlNames,
  pressButton,
  pressControl,
} from '../support/screenActions';
import { createProjectContext, renderVersion, type ProjectContext } from '../support/screenFlows';

function listProjectNames() {
  return listControlNames('button', /, Updated /).map((name) => name.split(',')[0]);
}

describe('badge', () => {
  let context: ProjectContext;

  beforeEach(async () => {
    context = await createProjectContext({ docTypeNames: ['Drawings', 'Certificate'] });
    await seedConfirmedVersion(context, context.docTypeId);
    await seedDraft(context, context.docTypeId);
  });

  it('shows the state of the highest version, and "None" for a type without versions', async () => {
    await renderApp(context);

    expect(getButton(/, Drawings Draft, Certificate None,/)).toBeOnTheScreen();
  });

  it('derives from the highest remaining version after a draft is deleted', async () => {
    await renderVersion(context, 2);

    await pressButton('Delete draft', 'Delete', 'Back', 'Back');

    expect(getButton(/, Drawings Confirmed,/)).toBeOnTheScreen();
  });
});

describe('search and filter', () => {
  beforeEach(async () => {
    const context = await createProjectContext({
      site: '12 Harbour Road',
      client: 'Café Nord',
      notes: '100% timber',
    });
    await seedProject(context, { name: 'ガーデンハウス', notes: 'unit_b' });
    const { projectId } = await seedProject(context, { name: 'Birch House' });
    await closeProject(context.services, projectId);
    await renderApp(context);
  });

  it('lists the most recently changed project first', () => {
    expect(listProjectNames()).toEqual(['Birch House', 'ガーデンハウス', 'Maple Street House']);
  });

  it.each([
    ['words of all four fields in any order', 'timber nord harbour maple', 'Maple Street House'],
    ['another case and width', 'ＢＩＲＣＨ', 'Birch House'],
    ['decomposed text', 'cafe\u0301', 'Maple Street House'],
    ['hiragana for katakana', 'がーでん', 'ガーデンハウス'],
    ['half-width katakana', 'ｶﾞｰﾃﾞﾝ', 'ガーデンハウス'],
    ['% as an ordinary character', '%', 'Maple Street House'],
    ['_ as an ordinary character', '_', 'ガーデンハウス'],
  ])('matches %s', async (_description, query, expectedName) => {
    await enterText('Search projects', query);

    expect(listProjectNames()).toEqual([expectedName]);
  });

  it.each([
    ['Open 2', ['ガーデンハウス', 'Maple Street House']],
    ['Closed 1', ['Birch House']],
  ])('applies the filter "%s"', async (filterName, expectedNames) => {
    await pressControl('radio', filterName);

    expect(listProjectNames()).toEqual(expectedNames);
  });

  it('counts only the projects that match the search', async () => {
    await enterText('Search projects', 'house');

    expect(listControlNames('radio')).toEqual(['All 2', 'Open 1', 'Closed 1']);
  });

  it('offers to show all projects when none matches', async () => {
    await enterText('Search projects', 'maple birch');
    expect(getHeading('No matching projects')).toBeOnTheScreen();

    await pressButton('Show all projects');

    expect(listProjectNames()).toHaveLength(3);
  });
});

describe('loading', () => {
  const LIST_QUERY_PATTERN = /incompletePairCount/;

  it('shows a placeholder until the projects are read', async () => {
    const context = await createProjectContext();
    const resumeQuery = context.fakes.faults.suspendOperation(LIST_QUERY_PATTERN);
    await renderApp(context);
    expect(listControlNames('progressbar')).toEqual(['Loading…']);

    await runAndWaitUntilIdle(resumeQuery);

    expect(listProjectNames()).toEqual(['Maple Street House']);
  });

  it('offers a retry after a failed read', async () => {
    const context = await createProjectContext();
    context.fakes.faults.failOperation(LIST_QUERY_PATTERN);
    await renderApp(context);
    expect(getHeading('Something went wrong')).toBeOnTheScreen();

    await pressButton('Try again');

    expect(listProjectNames()).toEqual(['Maple Street House']);
  });
});
