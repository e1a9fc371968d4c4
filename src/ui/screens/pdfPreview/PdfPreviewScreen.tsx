import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { exportPdf, type PdfExport } from '../../../commands/exportPdf';
import { pdfPreviewMessages } from '../../../i18n/messages/pdfPreview';
import { ErrorState } from '../../components/ErrorState';
import { ProgressState } from '../../components/ProgressState';
import { Screen } from '../../components/Screen';
import { useLongCommand } from '../../hooks/useLongCommand';
import { useLanguage, useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import type { RouteProps } from '../../navigation/routes';
import { ExportedPdf } from './ExportedPdf';
import { PdfNotices } from './PdfNotices';

export function PdfPreviewScreen({ route, navigation }: RouteProps<'PdfPreview'>): ReactNode {
  const { projectId } = route.params;
  const services = useServices();
  const language = useLanguage();
  const messages = useMessages(pdfPreviewMessages);
  const [pdfExport, setPdfExport] = useState<PdfExport | null>(null);
  const exportCommand = useLongCommand(
    async (progressOptions) => {
      setPdfExport(null);
      setPdfExport(await exportPdf(services, { projectId, language, ...progressOptions }));
    },
    { hasInlineError: true },
  );
  const onMount = useEffectEvent(exportCommand.run);
  useEffect(() => onMount(), []);

  if (pdfExport !== null) {
    return (
      <ExportedPdf
        pdfExport={pdfExport}
        notices={
          <PdfNotices
            projectId={projectId}
            pdfExport={pdfExport}
            onRecordChanged={exportCommand.run}
          />
        }
      />
    );
  }
  return (
    <Screen title={messages.title}>
      {exportCommand.error ? (
        <ErrorState error={exportCommand.error} onRetry={exportCommand.run} />
      ) : (
        <ProgressState
          icon="file-export-outline"
          title={messages.progressTitle}
          body={messages.progressBody}
          percent={exportCommand.progressPercent}
          onCancel={navigation.goBack}
        />
      )}
    </Screen>
  );
}
