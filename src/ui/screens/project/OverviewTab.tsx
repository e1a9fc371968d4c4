import type { ReactNode } from 'react';
import { formatRecordId } from '../../../domain/project';
import { docTypeMessages } from '../../../i18n/messages/docTypes';
import { projectMessages } from '../../../i18n/messages/project';
import { termMessages } from '../../../i18n/messages/terms';
import type { ProjectOverview } from '../../../queries/getProjectOverview';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ActionRow, InfoRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { useDocTypeDialogs } from '../../features/docTypes/useDocTypeDialogs';
import { ClosedProjectNotice } from '../../features/projects/ClosedProjectNotice';
import { ProjectFieldsCard } from '../../features/projects/ProjectFieldsCard';
import { useMessages } from '../../hooks/useMessages';
import { useAppNavigation } from '../../navigation/routes';
import { DocTypeRow } from './DocTypeRow';
import { ProjectActions } from './ProjectActions';

/** The header may truncate a longer name, so the card repeats it in full. */
const MAX_HEADER_NAME_LENGTH = 24;

function SourceProjectRow({ overview }: { overview: ProjectOverview }): ReactNode {
  const navigation = useAppNavigation();
  const messages = useMessages(projectMessages);
  const terms = useMessages(termMessages);
  const { project, sourceProject } = overview;
  const recordId = formatRecordId(project.duplicatedFromId ?? '');
  if (sourceProject === null) {
    return <InfoRow title={messages.duplicatedFrom} detail={messages.absentSource(recordId)} />;
  }
  return (
    <ActionRow
      title={messages.duplicatedFrom}
      detail={`${sourceProject.name}\n${terms.recordId} ${recordId}`}
      onPress={() => navigation.navigate('Project', { projectId: sourceProject.id })}
    />
  );
}

export function OverviewTab({ overview }: { overview: ProjectOverview }): ReactNode {
  const navigation = useAppNavigation();
  const messages = useMessages(projectMessages);
  const docTypeTexts = useMessages(docTypeMessages);
  const terms = useMessages(termMessages);
  const { showAddDialog, showActionSheet } = useDocTypeDialogs(overview);
  const { project, docTypes } = overview;
  const isOpen = project.status === 'open';
  return (
    <>
      <ScrollContent>
        <ClosedProjectNotice project={project} />
        <ProjectFieldsCard
          fields={project}
          includesName={project.name.length > MAX_HEADER_NAME_LENGTH}
        >
          {project.duplicatedFromId !== null && <SourceProjectRow overview={overview} />}
        </ProjectFieldsCard>
        <Section
          title={terms.docTypes}
          action={isOpen && { label: docTypeTexts.addType, onPress: showAddDialog }}
        >
          <CardList>
            {docTypes.map((summary) => (
              <DocTypeRow
                key={summary.docType.id}
                summary={summary}
                onShowActions={isOpen ? () => showActionSheet(summary) : undefined}
              />
            ))}
            {docTypes.length === 0 && (
              <InfoRow
                title={docTypeTexts.emptyTitle}
                detail={isOpen ? docTypeTexts.emptyBody : undefined}
              />
            )}
          </CardList>
        </Section>
        <ProjectActions overview={overview} />
      </ScrollContent>
      <BottomBar>
        <Button
          label={messages.exportPdf}
          icon="file-export-outline"
          onPress={() => navigation.navigate('PdfPreview', { projectId: project.id })}
        />
      </BottomBar>
    </>
  );
}
