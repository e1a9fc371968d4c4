import type { ReactNode } from 'react';
import { updateProject } from '../../../commands/projects';
import { getProjectFields, type Project } from '../../../domain/project';
import { commonMessages } from '../../../i18n/messages/common';
import { describeErrorCode } from '../../../i18n/messages/errors';
import { projectMessages } from '../../../i18n/messages/project';
import { projectFormMessages } from '../../../i18n/messages/projectForm';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { FormContent } from '../../components/FormContent';
import { Notice } from '../../components/Notice';
import { ScreenFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Footnote } from '../../components/Section';
import { ProjectFieldsCard } from '../../features/projects/ProjectFieldsCard';
import { useDuplicateDialog } from '../../features/projects/useDuplicateDialog';
import { useProjectOverview } from '../../hooks/sharedQueries';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useLanguage, useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import type { RouteProps } from '../../navigation/routes';
import { ProjectFieldInputs, useProjectForm } from './ProjectFieldInputs';

function EditableProject({ project }: { project: Project }): ReactNode {
  const services = useServices();
  const messages = useMessages(projectFormMessages);
  const common = useMessages(commonMessages);
  const form = useProjectForm(getProjectFields(project));
  const submitProps = useFormSubmission({
    form,
    saveValues: (fields) => updateProject(services, { projectId: project.id, fields }),
    successMessage: messages.saved,
  });

  return (
    <Screen title={messages.editTitle} exit="close">
      <FormContent actions={<Button label={common.save} {...submitProps} />}>
        <ProjectFieldInputs form={form} />
        <Footnote>{messages.snapshotHint}</Footnote>
      </FormContent>
    </Screen>
  );
}

function ReadOnlyProject({ project }: { project: Project }): ReactNode {
  const messages = useMessages(projectFormMessages);
  const { duplicate } = useMessages(projectMessages);
  const { title, nextStep } = describeErrorCode('project_closed', useLanguage());
  const showDuplicateDialog = useDuplicateDialog(project.id);
  return (
    <Screen title={messages.readOnlyTitle} exit="close">
      <ScrollContent>
        <Notice icon="archive-outline" title={title} detail={nextStep} />
        <ProjectFieldsCard fields={project} />
      </ScrollContent>
      <BottomBar>
        <Button
          label={duplicate.action}
          icon="content-duplicate"
          variant="tonal"
          onPress={showDuplicateDialog}
        />
      </BottomBar>
    </Screen>
  );
}

export function EditProjectScreen({ route }: RouteProps<'EditProject'>): ReactNode {
  const query = useProjectOverview(route.params.projectId);
  if (!query.isSuccess) {
    return <ScreenFallback query={query} />;
  }
  const { project } = query.data;
  return project.status === 'open' ? (
    <EditableProject project={project} />
  ) : (
    <ReadOnlyProject project={project} />
  );
}
