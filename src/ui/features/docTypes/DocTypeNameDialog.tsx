import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { docTypeNameSchema, isDocTypeNameTaken } from '../../../domain/docType';
import { MAX_TEXT_LENGTH } from '../../../domain/limits';
import { commonMessages } from '../../../i18n/messages/common';
import { docTypeMessages } from '../../../i18n/messages/docTypes';
import { describeErrorCode } from '../../../i18n/messages/errors';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { ActionRow } from '../../components/ListRow';
import { ErrorNotice } from '../../components/Notice';
import { Footnote, Section } from '../../components/Section';
import { useCommand } from '../../hooks/useCommand';
import { useLanguage, useMessages } from '../../hooks/useMessages';
import { Dialog } from '../../overlays/Dialog';
import { useOverlay } from '../../overlays/OverlayProvider';

interface DocTypeNameDialogProps {
  /** Given when an existing type is renamed. */
  currentName?: string;
  otherNames: readonly string[];
  saveName: (name: string) => Promise<void> | void;
}

export function DocTypeNameDialog({
  currentName,
  otherNames,
  saveName,
}: DocTypeNameDialogProps): ReactNode {
  const language = useLanguage();
  const messages = useMessages(docTypeMessages);
  const common = useMessages(commonMessages);
  const { hideOverlay } = useOverlay();
  const isNewType = currentName === undefined;
  const suggestedNames = Object.values(messages.suggestions).filter(
    (name) => isNewType && !isDocTypeNameTaken(name, otherNames),
  );
  const form = useForm({
    defaultValues: { name: currentName ?? '' },
  });
  const saveCommand = useCommand(
    async (name: string) => {
      await saveName(name);
      hideOverlay();
    },
    { hasInlineError: true },
  );
  const submitForm = form.handleSubmit(({ name }) => {
    if (isDocTypeNameTaken(name, otherNames)) {
      form.setError('name', { message: describeErrorCode('doc_type_name_taken', language).title });
    } else {
      saveCommand.run(docTypeNameSchema.parse(name));
    }
  });

  return (
    <Dialog
      title={isNewType ? messages.addTitle : messages.renameTitle}
      isBusy={saveCommand.isRunning}
      action={
        <Button
          label={isNewType ? messages.add : common.save}
          isBusy={saveCommand.isRunning}
          onPress={() => void submitForm()}
        />
      }
    >
      {saveCommand.error && <ErrorNotice error={saveCommand.error} />}
      <FormField
        control={form.control}
        name="name"
        schema={docTypeNameSchema}
        label={messages.name}
        maxLength={MAX_TEXT_LENGTH.docTypeName}
        autoFocus={suggestedNames.length === 0}
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Footnote>{isNewType ? messages.lineageHint : messages.renameHint}</Footnote>
      {suggestedNames.length > 0 && (
        <Section title={messages.suggested}>
          <CardList isRecessed>
            {suggestedNames.map((name) => (
              <ActionRow
                key={name}
                icon="plus"
                iconColor="primary"
                title={name}
                hasChevron={false}
                onPress={() => saveCommand.run(name)}
              />
            ))}
          </CardList>
        </Section>
      )}
    </Dialog>
  );
}
