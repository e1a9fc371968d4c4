import type { ReactNode } from 'react';
import type { Project } from '../../../domain/project';
import { projectMessages } from '../../../i18n/messages/project';
import { Notice } from '../../components/Notice';
import { useMessages } from '../../hooks/useMessages';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';

/** Renders nothing for an open project. */
export function ClosedProjectNotice({ project }: { project: Project }): ReactNode {
  const messages = useMessages(projectMessages);
  const { formatDateTime } = useTimeFormatter();
  if (project.closedAt === null) {
    return null;
  }
  return (
    <Notice
      icon="archive-outline"
      title={messages.closedOn(formatDateTime(project.closedAt))}
      detail={messages.closedHint}
    />
  );
}
