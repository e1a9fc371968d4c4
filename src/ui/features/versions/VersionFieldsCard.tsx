import type { ReactNode } from 'react';
import type { Version } from '../../../domain/version';
import { commonMessages } from '../../../i18n/messages/common';
import { termMessages } from '../../../i18n/messages/terms';
import { FieldList } from '../../components/FieldList';
import { useMessages } from '../../hooks/useMessages';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';

interface VersionFieldsCardProps {
  version: Pick<Version, 'memo' | 'addedAt' | 'confirmedAt' | 'supersededAt'>;
}

export function VersionFieldsCard({ version }: VersionFieldsCardProps): ReactNode {
  const { memo, addedAt, confirmedAt, supersededAt } = version;
  const terms = useMessages(termMessages);
  const common = useMessages(commonMessages);
  const { formatDateTime } = useTimeFormatter();
  return (
    <FieldList
      fields={[
        { label: terms.memo, value: memo, placeholder: common.noMemo },
        { label: terms.addedAt, value: formatDateTime(addedAt) },
        { label: terms.confirmedAt, value: confirmedAt && formatDateTime(confirmedAt) },
        { label: terms.supersededAt, value: supersededAt && formatDateTime(supersededAt) },
      ]}
    />
  );
}
