import type { ReactNode } from 'react';
import type { Version } from '../../../domain/version';
import { commonMessages } from '../../../i18n/messages/common';
import { termMessages } from '../../../i18n/messages/terms';
import { CardList } from '../../components/Card';
import { FieldRow } from '../../components/FieldRow';
import { useMessages } from '../../hooks/useMessages';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';

const TIME_FIELDS = ['addedAt', 'confirmedAt', 'supersededAt'] as const;

interface VersionFieldsCardProps {
  version: Pick<Version, 'memo' | (typeof TIME_FIELDS)[number]>;
}

export function VersionFieldsCard({ version }: VersionFieldsCardProps): ReactNode {
  const terms = useMessages(termMessages);
  const common = useMessages(commonMessages);
  const { formatDateTime } = useTimeFormatter();
  return (
    <CardList>
      <FieldRow label={terms.memo} value={version.memo} placeholder={common.noMemo} />
      {TIME_FIELDS.map((field) => {
        const timestamp = version[field];
        return (
          timestamp !== null && (
            <FieldRow key={field} label={terms[field]} value={formatDateTime(timestamp)} />
          )
        );
      })}
    </CardList>
  );
}
