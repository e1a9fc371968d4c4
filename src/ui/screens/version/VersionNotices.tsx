import type { ReactNode } from 'react';
import { isSkippedDraft } from '../../../domain/version';
import { termMessages } from '../../../i18n/messages/terms';
import { versionMessages } from '../../../i18n/messages/versions';
import type { VersionDetail } from '../../../queries/getVersionDetail';
import { Notice } from '../../components/Notice';
import { useRepairFile } from '../../features/files/useRepairFile';
import { useMessages } from '../../hooks/useMessages';
import { useAppNavigation } from '../../navigation/routes';

/** Reports a missing file, and points to the confirmed version when this is another one. */
export function VersionNotices({ detail }: { detail: VersionDetail }): ReactNode {
  const { version, confirmedVersion, isFileMissing } = detail;
  const navigation = useAppNavigation();
  const messages = useMessages(versionMessages);
  const terms = useMessages(termMessages);
  const repairCommand = useRepairFile(version.sha256);
  const formatConfirmedNote = isSkippedDraft(version, confirmedVersion)
    ? messages.skippedDraft
    : messages.confirmedVersionIs;
  return (
    <>
      {isFileMissing && (
        <Notice
          tone="error"
          icon="file-alert-outline"
          title={terms.fileMissing}
          detail={messages.missingHint}
          action={{ label: messages.repair, onPress: () => repairCommand.run('documents') }}
        />
      )}
      {confirmedVersion !== null && confirmedVersion.id !== version.id && (
        <Notice
          icon="history"
          title={formatConfirmedNote(confirmedVersion.versionNo)}
          action={{
            label: messages.view(confirmedVersion.versionNo),
            onPress: () => navigation.navigate('Version', { versionId: confirmedVersion.id }),
          }}
        />
      )}
    </>
  );
}
