import { screen } from '@testing-library/react-native';
import { IO_ERROR_MESSAGE, STORAGE_FULL_MESSAGE } from '../../dev/fakes/FaultInjector';
import { seedDraft } from '../support/builders';
import { renderApp, restartApp } from '../support/renderApp';
import {
  getButton,
  getHeading,
  listControlNames,
  pressButton,
  pressControl,
} from '../support/screenActions';
import {
  createProjectContext,
  listPrintedPages,
  type ProjectContext,
} from '../support/screenFlows';

let context: ProjectContext;

beforeEach(async () => {
  context = await createProjectContext();
});

describe('settings', () => {
  beforeEach(async () => {
    await seedDraft(context, context.docTypeId, { content: new Uint8Array(2048) });
    await renderApp(context);
    await pressButton('Settings');
  });

  it('changes the language at once', async () => {
    await pressControl('radio', '日本語');
    expect(getHeading('設定')).toBeOnTheScreen();
  });

  it('keeps the language after a restart', async () => {
    await pressControl('radio', '日本語');

    await restartApp(context);

    expect(getHeading('案件')).toBeOnTheScreen();
  });

  it('changes the appearance at once', async () => {
    await pressControl('radio', 'Dark');
    expect(getHeading('Settings')).toHaveStyle({ color: '#E9EDF6' });
  });

  it('keeps the appearance after a restart', async () => {
    await pressControl('radio', 'Dark');

    await restartApp(context);

    expect(getHeading('Projects')).toHaveStyle({ color: '#E9EDF6' });
    expect(context.fakes.device.appearance).toBe('dark');
  });

  it.each([
    [IO_ERROR_MESSAGE, 'Storage error'],
    [STORAGE_FULL_MESSAGE, 'Not enough storage'],
  ])('reports "%s" as "%s" in the previous language', async (nativeMessage, expectedMessage) => {
    context.fakes.faults.failOperation(/database\.commit/, nativeMessage);

    await pressControl('radio', '日本語');

    expect(getHeading(expectedMessage)).toBeOnTheScreen();
  });

  it('shows the size and the last backup of each project', async () => {
    await pressButton(/^Storage and last backups/);

    expect(getButton('Maple Street House, 2.0 KB, Not backed up yet')).toBeOnTheScreen();
  });

  it('states the version, the limits and the location of the data', async () => {
    await pressButton(/^About/);

    expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
    expect(screen.getByText('No compliance judgement')).toBeOnTheScreen();
    expect(screen.getByText('In your iOS device backup')).toBeOnTheScreen();
    expect(screen.getByText('Uninstalling erases it')).toBeOnTheScreen();
  });
});

describe('on a Japanese phone', () => {
  beforeEach(async () => {
    context.fakes.device.languageCodes = ['ja'];
    await renderApp(context);
  });

  it('shows states and dates in Japanese', () => {
    expect(
      getButton('Maple Street House, 進行中, Drawings 未登録, 今日 09:41 更新'),
    ).toBeOnTheScreen();
  });

  it('offers Japanese presets and suggestions', async () => {
    await pressButton('案件を作成', '種別を追加', '外皮計算書');

    expect(listControlNames('checkbox')).toEqual([
      '計算書',
      '図面',
      '証明書',
      'その他',
      '外皮計算書',
    ]);
  });

  it('reports an invalid field in Japanese', async () => {
    await pressButton('案件を作成', '案件を作成');

    expect(screen.getByRole('alert')).toHaveTextContent('この項目は必須です。');
  });

  it('reports a failed command in Japanese', async () => {
    context.fakes.faults.failOperation(/database\.commit/, STORAGE_FULL_MESSAGE);

    await pressButton(/^Maple Street House,/, '複製して新規作成', '複製');

    expect(screen.getByText('空き容量が足りません')).toBeOnTheScreen();
  });

  it('prints the PDF in Japanese', async () => {
    await pressButton(/^Maple Street House,/, 'PDFを出力');

    expect(listPrintedPages(context)[0][0]).toBe(
      '本書は図書の版管理記録であり、省エネ計算や省エネ基準への適合判定を行うものではありません。',
    );
  });
});
