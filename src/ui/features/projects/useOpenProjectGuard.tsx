import type { Project } from '../../../domain/project';
import { projectMessages } from '../../../i18n/messages/project';
import { Button } from '../../components/Button';
import { useMessages } from '../../hooks/useMessages';
import { ErrorCodeDialog } from '../../overlays/ErrorDialog';
import { useOverlay } from '../../overlays/OverlayProvider';
import { useDuplicateDialog } from './useDuplicateDialog';

type PressHandler = () => void;

/** Returns a wrapper for press handlers. On a closed project they explain and offer to duplicate. */
export function useOpenProjectGuard(project: Project): (handler: PressHandler) => PressHandler {
  const { duplicate } = useMessages(projectMessages);
  const { showOverlay } = useOverlay();
  const showDuplicateDialog = useDuplicateDialog(project.id);

  function showClosedDialog(): void {
    showOverlay(
      <ErrorCodeDialog
        code="project_closed"
        action={<Button label={duplicate.confirm} onPress={showDuplicateDialog} />}
      />,
    );
  }
  return (handler) => (project.status === 'open' ? handler : showClosedDialog);
}
