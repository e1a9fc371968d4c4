import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { seedConfirmedVersion, seedProject } from '../../../../tests/support/builders';
import { createTestContext } from '../../../../tests/support/testContext';
import { exportPdf } from '../../../commands/exportPdf';
import { PdfPageView } from './PdfPageView';

async function renderFirstPage(memo = '') {
  const context = await createTestContext();
  const { projectId, docTypeId } = await seedProject(context);
  await seedConfirmedVersion(context, docTypeId, { memo });
  const pdfExport = await exportPdf(context.services, { projectId, language: 'en' });
  await render(<PdfPageView pdfExport={pdfExport} pageIndex={0} width={358} />);
}

function listNativeProps(componentName: string) {
  return screen.container.queryAll(({ type }) => type === componentName).map(({ props }) => props);
}

it('passes user text to the native view unescaped', async () => {
  await renderFirstPage('U < 0.87 & "</svg>"');

  expect(listNativeProps('RNSVGTSpan').map(({ content }) => content)).toContain(
    'U < 0.87 & "</svg>"',
  );
});

it("requests the platform's own sans-serif and monospaced fonts", async () => {
  await renderFirstPage();

  const fontFamilies = new Set(listNativeProps('RNSVGText').map(({ font }) => font.fontFamily));
  expect([...fontFamilies]).toEqual(
    Platform.select({ ios: ['Helvetica', 'Menlo'], android: ['Roboto', 'monospace'] }),
  );
});
