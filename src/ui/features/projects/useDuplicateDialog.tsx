import { duplicateProject } from '../../../commands/projects';
import { projectMessages } from '../../../i18n/messages/project';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { CommandDialog } from '../../overlays/CommandDialog';
import { useOverlay } from '../../overlays/OverlayProvider';

/** Returns a function that offers to duplicate the project and then opens the duplicate. */
export function useDuplicateDialog(sourceProjectId: string): () => void {
  const services = useServices();
  const navigation = useAppNavigation();
  const { duplicate } = useMessages(projectMessages);
  const { showOverlay } = useOverlay();
  return () => {
    const projectId = services.generateId();
    showOverlay(
      <CommandDialog
        title={duplicate.title}
        body={duplicate.body}
        actionLabel={duplicate.confirm}
        executeCommand={() => duplicateProject(services, { sourceProjectId, projectId })}
        successMessage={duplicate.done}
        onSuccess={() =>
          navigation.reset({
            index: 1,
            routes: [{ name: 'ProjectList' }, { name: 'Project', params: { projectId } }],
          })
        }
      />,
    );
  };
}
