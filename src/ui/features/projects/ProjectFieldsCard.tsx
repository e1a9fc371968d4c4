import type { ReactNode } from 'react';
import type { ProjectFields } from '../../../domain/project';
import { termMessages } from '../../../i18n/messages/terms';
import { FieldList } from '../../components/FieldList';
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
    <FieldList
      fields={[
        { label: terms.projectName, value: includesName ? fields.name : null },
        { label: terms.site, value: fields.site },
        { label: terms.client, value: fields.client },
        { label: terms.notes, value: fields.notes },
      ]}
    >
      {children}
    </FieldList>
  );
}
