import type { ReactNode } from 'react';
import { confirmVersion } from '../../../commands/confirmVersion';
import type { Version } from '../../../domain/version';
import { versionMessages } from '../../../i18n/messages/versions';
import type { VersionSummary } from '../../../queries/getVersionHistory';
import { CardList } from '../../components/Card';
import { InfoRow } from '../../components/ListRow';
import { VersionRow } from '../../components/VersionRow';
import { useDeviceEffect } from '../../hooks/useDeviceEffect';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { CommandDialog } from '../../overlays/CommandDialog';

interface ConfirmVersionDialogProps {
  version: VersionSummary;
  confirmedVersion: Version | null;
}

export function ConfirmVersionDialog({
  version,
  confirmedVersion,
}: ConfirmVersionDialogProps): ReactNode {
  const services = useServices();
  const { confirm } = useMessages(versionMessages);
  const runDeviceEffect = useDeviceEffect();
  const { versionNo, photoPairCount, completePairCount } = version;
  const incompletePairCount = photoPairCount - completePairCount;
  return (
    <CommandDialog
      title={confirm.title(versionNo, confirmedVersion?.versionNo ?? null)}
      body={confirm.body(versionNo)}
      actionLabel={confirm.action}
      executeCommand={() => confirmVersion(services, version.id)}
      successMessage={confirm.done(versionNo)}
      failureTitle={confirm.failed}
      onSuccess={() => runDeviceEffect((device) => device.playSuccessHaptic())}
    >
      <CardList isRecessed>
        <VersionRow versionNo={versionNo} state="confirmed" detail={version.fileName} />
        {confirmedVersion && (
          <VersionRow
            versionNo={confirmedVersion.versionNo}
            state="superseded"
            detail={confirmedVersion.fileName}
          />
        )}
        {completePairCount > 0 && (
          <InfoRow icon="image-multiple-outline" title={confirm.recordedPairs(completePairCount)} />
        )}
        {incompletePairCount > 0 && (
          <InfoRow icon="clock-outline" title={confirm.incompletePairs(incompletePairCount)} />
        )}
      </CardList>
    </CommandDialog>
  );
}
