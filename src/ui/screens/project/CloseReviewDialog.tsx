import { useState, type ReactNode } from 'react';
import { addPhotosToRecord } from '../../../commands/addPhotosToRecord';
import { photoMessages } from '../../../i18n/messages/photos';
import { projectMessages } from '../../../i18n/messages/project';
import { termMessages } from '../../../i18n/messages/terms';
import type { DocTypeSummary, ProjectOverview } from '../../../queries/getProjectOverview';
import {
  listRecordableVersionIds,
  type UnrecordedPair,
} from '../../../queries/listUnrecordedPairs';
import { Button } from '../../components/Button';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useCommand } from '../../hooks/useCommand';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { Dialog } from '../../overlays/Dialog';
import { useOverlay } from '../../overlays/OverlayProvider';
import { useToast } from '../../overlays/ToastProvider';
import { CloseProjectDialog } from './CloseProjectDialog';

function BundleSummary({ docTypes }: { docTypes: DocTypeSummary[] }): ReactNode {
  const { close } = useMessages(projectMessages);
  const { docTypeVersion } = useMessages(termMessages);
  const absentTypes = docTypes.flatMap(({ docType, confirmedVersion }) =>
    confirmedVersion ? [] : docType.name,
  );
  const omittedDrafts = docTypes.flatMap(({ docType, latestVersion }) =>
    latestVersion?.state === 'draft' ? docTypeVersion(docType.name, latestVersion.versionNo) : [],
  );
  const includedVersions = docTypes.flatMap(({ docType, confirmedVersion }) =>
    confirmedVersion ? docTypeVersion(docType.name, confirmedVersion.versionNo) : [],
  );
  return (
    <>
      {absentTypes.length > 0 && (
        <Notice
          tone="warning"
          icon="alert-outline"
          title={close.absent}
          detail={absentTypes.join('\n')}
        />
      )}
      {omittedDrafts.length > 0 && (
        <Notice
          tone="warning"
          icon="pencil-outline"
          title={close.omittedDrafts}
          detail={omittedDrafts.join('\n')}
        />
      )}
      {includedVersions.length > 0 && (
        <Notice
          tone="accent"
          icon="lock"
          title={close.included}
          detail={includedVersions.join('\n')}
        />
      )}
    </>
  );
}

function UnrecordedPairsWarning({ initialPairs }: { initialPairs: UnrecordedPair[] }): ReactNode {
  const services = useServices();
  const { close } = useMessages(projectMessages);
  const photos = useMessages(photoMessages);
  const { docTypeVersion } = useMessages(termMessages);
  const showToast = useToast();
  const [pairs, setPairs] = useState(initialPairs);
  const versionIds = listRecordableVersionIds(pairs);
  const recordCommand = useCommand(
    async () => {
      await addPhotosToRecord(services, versionIds);
      setPairs(pairs.filter((pair) => pair.status !== 'awaiting_addendum'));
      showToast(photos.addedToRecord);
    },
    { hasInlineError: true },
  );
  if (pairs.length === 0) {
    return null;
  }
  const lines = pairs.map(
    (pair) =>
      `${docTypeVersion(pair.docTypeName, pair.versionNo)} · ${close.pairStatus[pair.status]}`,
  );
  return (
    <>
      {recordCommand.error && <ErrorNotice error={recordCommand.error} />}
      <Notice
        tone="warning"
        icon="image-multiple-outline"
        title={photos.unrecordedCount(pairs.length)}
        detail={[...new Set(lines)].join('\n')}
        action={versionIds.length > 0 && { label: photos.addToRecord, onPress: recordCommand.run }}
      />
    </>
  );
}

interface CloseReviewDialogProps {
  overview: ProjectOverview;
  onBackUp: () => void;
}

/** The first of the two close dialogs. It lists what the closure bundle will and will not hold. */
export function CloseReviewDialog({ overview, onBackUp }: CloseReviewDialogProps): ReactNode {
  const { close } = useMessages(projectMessages);
  const { showOverlay } = useOverlay();

  function showFinalDialog(): void {
    showOverlay(<CloseProjectDialog projectId={overview.project.id} onBackUp={onBackUp} />);
  }

  return (
    <Dialog
      title={close.reviewTitle}
      action={<Button label={close.continue} onPress={showFinalDialog} />}
    >
      <Text color="secondaryText">{close.reviewBody}</Text>
      <Column gap={8}>
        <UnrecordedPairsWarning initialPairs={overview.unrecordedPairs} />
        <BundleSummary docTypes={overview.docTypes} />
      </Column>
    </Dialog>
  );
}
