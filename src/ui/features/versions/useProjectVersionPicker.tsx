import type { ComponentProps } from 'react';
import { listVersionStacks } from '../../../queries/listVersionStacks';
import { useCommand } from '../../hooks/useCommand';
import { useServices } from '../../hooks/useServices';
import { useOverlay } from '../../overlays/OverlayProvider';
import { VersionPickerSheet } from './VersionPickerSheet';

/** Returns a function that offers every version of the project in a sheet. */
export function useProjectVersionPicker(
  projectId: string,
  sheetProps: Omit<ComponentProps<typeof VersionPickerSheet>, 'options'>,
): () => void {
  const services = useServices();
  const { showOverlay } = useOverlay();
  const command = useCommand(async () => {
    const stacks = await listVersionStacks(services, projectId);
    const options = stacks.flatMap(({ docType, versions }) =>
      versions.map((version) => ({ version, title: docType.name })),
    );
    showOverlay(<VersionPickerSheet {...sheetProps} options={options} />);
  });
  return command.run;
}
