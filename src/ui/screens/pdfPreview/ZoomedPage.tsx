import type { ReactNode } from 'react';
import type { PdfExport } from '../../../commands/exportPdf';
import { pdfPreviewMessages } from '../../../i18n/messages/pdfPreview';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ZoomableView } from '../../components/ZoomableView';
import { useMessages } from '../../hooks/useMessages';
import { PdfPageView } from './PdfPageView';

interface ZoomedPageProps {
  pdfExport: PdfExport;
  pageIndex: number;
  onChangePage: (pageIndex: number) => void;
  onClose: () => void;
}

export function ZoomedPage({
  pdfExport,
  pageIndex,
  onChangePage,
  onClose,
}: ZoomedPageProps): ReactNode {
  const messages = useMessages(pdfPreviewMessages);
  const { pageCount, pageAspectRatio } = pdfExport;
  return (
    <Screen
      title={messages.page(pageIndex + 1, pageCount)}
      subtitle={messages.zoomHint}
      exit="close"
      onExit={onClose}
    >
      <ZoomableView
        key={pageIndex}
        aspectRatio={pageAspectRatio}
        renderContent={({ width }) => (
          <PdfPageView pdfExport={pdfExport} pageIndex={pageIndex} width={width} />
        )}
      />
      <BottomBar>
        <Button
          label={messages.previousPage}
          variant="tonal"
          isDisabled={pageIndex === 0}
          onPress={() => onChangePage(pageIndex - 1)}
        />
        <Button
          label={messages.nextPage}
          variant="tonal"
          isDisabled={pageIndex === pageCount - 1}
          onPress={() => onChangePage(pageIndex + 1)}
        />
      </BottomBar>
    </Screen>
  );
}
