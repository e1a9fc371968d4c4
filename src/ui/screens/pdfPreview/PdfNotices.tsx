import type { ReactNode } from 'react';
import type { PdfExport } from '../../../commands/exportPdf';
import { pdfPreviewMessages } from '../../../i18n/messages/pdfPreview';
import { photoMessages } from '../../../i18n/messages/photos';
import { listRecordableVersionIds } from '../../../queries/listUnrecordedPairs';
import { Notice } from '../../components/Notice';
import { AddToRecordDialog } from '../../features/photos/AddToRecordDialog';
import { useProjectOverview } from '../../hooks/sharedQueries';
import { useMessages } from '../../hooks/useMessages';
import { useOverlay } from '../../overlays/OverlayProvider';

interface PdfNoticesProps {
  projectId: string;
  pdfExport: PdfExport;
  onRecordChanged: () => void;
}

/** Explains each way in which the PDF differs from what the user sees in the project. */
export function PdfNotices({ projectId, pdfExport, onRecordChanged }: PdfNoticesProps): ReactNode {
  const messages = useMessages(pdfPreviewMessages);
  const photos = useMessages(photoMessages);
  const { showOverlay } = useOverlay();
  const query = useProjectOverview(projectId);
  if (!query.isSuccess) {
    return null;
  }
  const { project, unrecordedPairs } = query.data;
  const { hasConfirmation, recordedProjectName, missingFileCount } = pdfExport;
  const pairCount = unrecordedPairs.filter((pair) => pair.status === 'awaiting_addendum').length;

  function showAddToRecordDialog(): void {
    showOverlay(
      <AddToRecordDialog
        versionIds={listRecordableVersionIds(unrecordedPairs)}
        pairCount={pairCount}
        onSuccess={onRecordChanged}
      />,
    );
  }

  return (
    <>
      {!hasConfirmation && (
        <Notice
          tone="warning"
          icon="pencil-outline"
          title={messages.unconfirmedTitle}
          detail={messages.unconfirmedBody}
        />
      )}
      {pairCount > 0 && (
        <Notice
          tone="warning"
          icon="image-multiple-outline"
          title={photos.unrecordedCount(pairCount)}
          action={
            project.status === 'open' && {
              label: photos.addToRecord,
              onPress: showAddToRecordDialog,
            }
          }
        />
      )}
      {missingFileCount > 0 && (
        <Notice
          tone="error"
          icon="file-alert-outline"
          title={messages.missingTitle(missingFileCount)}
          detail={messages.missingBody}
        />
      )}
      {recordedProjectName !== project.name && (
        <Notice
          icon="information-outline"
          title={messages.renamedTitle(recordedProjectName)}
          detail={messages.renamedBody}
        />
      )}
    </>
  );
}
