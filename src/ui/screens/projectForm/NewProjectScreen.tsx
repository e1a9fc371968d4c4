import { useState, type ReactNode } from 'react';
import { createProject } from '../../../commands/projects';
import { docTypeMessages } from '../../../i18n/messages/docTypes';
import { projectFormMessages } from '../../../i18n/messages/projectForm';
import { termMessages } from '../../../i18n/messages/terms';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { FormContent } from '../../components/FormContent';
import { ActionRow, ChoiceRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Footnote, Section } from '../../components/Section';
import { DocTypeNameDialog } from '../../features/docTypes/DocTypeNameDialog';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useGeneratedId } from '../../hooks/useGeneratedId';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import type { RouteProps } from '../../navigation/routes';
import { useOverlay } from '../../overlays/OverlayProvider';
import { ProjectFieldInputs, useProjectForm } from './ProjectFieldInputs';

interface DocTypeOption {
  name: string;
  isChecked: boolean;
}

interface DocTypeChecklistProps {
  options: DocTypeOption[];
  onChange: (options: DocTypeOption[]) => void;
}

function DocTypeChecklist({ options, onChange }: DocTypeChecklistProps): ReactNode {
  const terms = useMessages(termMessages);
  const messages = useMessages(docTypeMessages);
  const { showOverlay } = useOverlay();

  function showAddDialog(): void {
    showOverlay(
      <DocTypeNameDialog
        otherNames={options.map((option) => option.name)}
        saveName={(name) => onChange([...options, { name, isChecked: true }])}
      />,
    );
  }

  return (
    <Section title={terms.docTypes}>
      <CardList>
        {options.map(({ name, isChecked }, index) => (
          <ChoiceRow
            key={name}
            role="checkbox"
            title={name}
            isChecked={isChecked}
            onPress={() => onChange(options.with(index, { name, isChecked: !isChecked }))}
          />
        ))}
        <ActionRow
          icon="plus"
          title={messages.addType}
          titleColor="primary"
          hasChevron={false}
          onPress={showAddDialog}
        />
      </CardList>
      <Footnote>{messages.lineageHint}</Footnote>
    </Section>
  );
}

export function NewProjectScreen({ navigation }: RouteProps<'NewProject'>): ReactNode {
  const services = useServices();
  const messages = useMessages(projectFormMessages);
  const { presets } = useMessages(docTypeMessages);
  const projectId = useGeneratedId();
  const form = useProjectForm({ name: '', site: '', client: '', notes: '' });
  const [editedOptions, setEditedOptions] = useState<DocTypeOption[] | null>(null);
  const options =
    editedOptions ?? Object.values(presets).map((name) => ({ name, isChecked: true }));
  const docTypeNames = options.filter((option) => option.isChecked).map((option) => option.name);
  const submitProps = useFormSubmission({
    form,
    hasOtherInput: editedOptions !== null,
    saveValues: (fields) => createProject(services, { projectId, fields, docTypeNames }),
    successMessage: messages.created,
    onSaved: () => navigation.replace('Project', { projectId }),
  });

  return (
    <Screen title={messages.newTitle} exit="close">
      <FormContent actions={<Button label={messages.create} {...submitProps} />}>
        <ProjectFieldInputs form={form} />
        <DocTypeChecklist options={options} onChange={setEditedOptions} />
      </FormContent>
    </Screen>
  );
}
