import { screen } from '@testing-library/react-native';
import { seedConfirmedVersion, seedDraft, seedPhotoPair, seedProject } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { enterText, getHeading, listControlNames, pressButton } from '../support/screenActions';
import { createProjectContext, pickDocument, type ProjectContext } from '../support/screenFlows';
import { ABC_SHA256 } from '../support/storageState';

let context: ProjectContext;
let docTypeId: string;

beforeEach(async () => {
  context = await createProjectContext();
  ({ docTypeId } = context);
});

async function checkFile(content: string) {
  await renderApp(context);
  await pressButton('Check a file');
  await pickDocument(context, { fileName: 'plan_LATEST (2).pdf', content });
}

async function checkHash(text: string) {
  await renderApp(context);
  await pressButton('Check a file');
  await enterText('Or enter a hash', text);
  await pressButton('Check hash');
}

function expectOutcome(title: string, body: string) {
  expect(getHeading(title)).toBeOnTheScreen();
  expect(screen.getByText(body)).toBeOnTheScreen();
}

it('identifies the confirmed version, with no note when it is the latest', async () => {
  await seedConfirmedVersion(context, docTypeId, { content: 'plan 1' });

  await checkFile('plan 1');

  expectOutcome('This is the confirmed version', 'Same file as Drawings v1 of Maple Street House.');
});

describe('a picked file', () => {
  beforeEach(async () => {
    const versionId = await seedConfirmedVersion(context, docTypeId, { content: 'plan 1' });
    await seedPhotoPair(context, versionId, {
      before: { content: 'gap' },
      after: { content: 'sealed' },
    });
    await seedConfirmedVersion(context, docTypeId, { content: 'plan 2' });
    await seedDraft(context, docTypeId, { fileName: 'plan_LATEST (2).pdf', content: 'plan 3' });
  });

  it.each([
    [
      'plan 2',
      'This is the confirmed version',
      'Same file as Drawings v2 of Maple Street House. A newer draft, v3, is not confirmed.',
    ],
    [
      'plan 1',
      'This is an older version',
      'Same file as Drawings v1 of Maple Street House. The confirmed version is v2.',
    ],
    [
      'plan 3',
      'This is a draft',
      'Same file as Drawings v3 of Maple Street House. The confirmed version is v2.',
    ],
    [
      'gap',
      'This is a correction photo',
      'Same file as a before photo on Drawings v1 of Maple Street House.',
    ],
    [
      'sealed',
      'This is a correction photo',
      'Same file as an after photo on Drawings v1 of Maple Street House.',
    ],
    [
      'plan 4',
      'No match',
      'No version or photo has this hash. Saving a file again changes its hash, even when it looks the same.',
    ],
  ])('with the content "%s" gives "%s"', async (content, title, body) => {
    await checkFile(content);

    expectOutcome(title, body);
  });

  it('is found in several projects', async () => {
    const otherProject = await seedProject(context, { name: 'Birch House' });
    await seedDraft(context, otherProject.docTypeId, { content: 'plan 2' });

    await checkFile('plan 2');

    expectOutcome('Found in 2 places', 'The same file is recorded more than once.');
    expect(listControlNames('button', /This file$/)).toEqual([
      'v1, Draft, This file',
      'v2, Confirmed, This file',
    ]);
  });

  it.each([
    ['v1, Superseded, This file', 'Drawings v1'],
    ['v2, Confirmed, Today, 09:41', 'Drawings v2'],
  ])('has the result "%s", which opens %s', async (resultName, expectedHeading) => {
    await checkFile('plan 1');

    await pressButton(resultName);

    expect(getHeading(expectedHeading)).toBeOnTheScreen();
  });

  it('is not kept', async () => {
    const initialUris = context.fakes.fileSystem.listFileUris();

    await checkFile('plan 4');

    expect(context.fakes.fileSystem.listFileUris()).toEqual(initialUris);
  });

  it('can be followed by another', async () => {
    await checkFile('plan 4');

    await pressButton('Check another file');
    await pickDocument(context, { content: 'plan 2' });

    expect(getHeading('This is the confirmed version')).toBeOnTheScreen();
  });

  it('no longer matches after its draft is deleted', async () => {
    await checkFile('plan 3');

    await pressButton('v3, Draft, This file', 'Delete draft', 'Delete');

    expect(getHeading('No match')).toBeOnTheScreen();
  });

  it('is reported when it is empty', async () => {
    await checkFile('');

    expect(getHeading('File is empty')).toBeOnTheScreen();
  });

  it('is reported when it is unreadable', async () => {
    context.fakes.faults.failOperation(/hashFile/);

    await checkFile('plan 2');

    expect(getHeading('The file could not be read')).toBeOnTheScreen();
  });
});

describe('a typed hash', () => {
  it.each([
    ['in upper case', ABC_SHA256.toUpperCase()],
    [
      'with spaces and line breaks',
      ' ba7816bf 8f01cfea 414140de 5dae2223\r\nb00361a3 96177a9c b410ff61 f20015ad\n',
    ],
    ['in full-width characters', 'ｂａ７８１６ＢＦ　８ｆ０１'],
    ['as a prefix of 8 characters', 'ba7816bf'],
  ])('is accepted %s', async (_description, text) => {
    await seedDraft(context, docTypeId, { content: 'abc' });

    await checkHash(text);

    expectOutcome(
      'This is a draft',
      'Same file as Drawings v1 of Maple Street House. No version of this type is confirmed yet.',
    );
  });

  it.each([
    ['ba7816b', 'Enter at least 8 characters of the hash.'],
    ['ba7816bo', '“o” is not part of a hash. Use 0–9 and a–f.'],
    [`${ABC_SHA256}0`, 'A hash has 64 characters, and this has 65.'],
  ])('%s is rejected and kept', async (text, expectedMessage) => {
    await checkHash(text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('Or enter a hash')).toHaveDisplayValue(text);
  });

  it('is reported as ambiguous when different files share the prefix', async () => {
    await seedDraft(context, docTypeId, { content: 'plan 37747' });
    await seedDraft(context, docTypeId, { content: 'plan 41097' });

    await checkHash('10674f13');

    expectOutcome(
      'Found in 2 places',
      'Different files start with these characters. Enter more of the hash to tell them apart.',
    );
  });
});
