import type { ReactNode } from 'react';
import type { ProjectFields } from '../../../domain/project';
import { termMessages } from '../../../i18n/messages/terms';
import { CardList } from '../../components/Card';
import { FieldRow } from '../../components/FieldRow';
import { useMessages } from '../../hooks/useMessages';

interface ProjectFieldsCardProps {
  fields: ProjectFields;
  includesName?: boolean;
  /** Further rows. */
  children?: ReactNode;
}

export function ProjectFieldsCard({
  fields,
  includesName = true,
  children,
}: ProjectFieldsCardProps): ReactNode {
  const terms = useMessages(termMessages);
  return (
    <CardList>
      {includesName && <FieldRow label={terms.projectName} value={fields.name} />}
      <FieldRow label={terms.site} value={fields.site} />
      <FieldRow label={terms.client} value={fields.client} />
      <FieldRow label={terms.notes} value={fields.notes} />
      {children}
    </CardList>
  );
}
