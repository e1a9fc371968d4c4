import type { ReactNode } from 'react';
import { addVersion } from '../../../commands/versions';
import type { Version } from '../../../domain/version';
import { termMessages } from '../../../i18n/messages/terms';
import { versionMessages } from '../../../i18n/messages/versions';
import type { VersionHistory } from '../../../queries/getVersionHistory';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormContent } from '../../components/FormContent';
import { ScreenFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Row } from '../../components/Stack';
import { StateChip } from '../../components/StateChip';
import { Text } from '../../components/Text';
import { MemoField, useMemoForm, type MemoValues } from '../../features/versions/MemoField';
import { useVersionHistory } from '../../hooks/sharedQueries';
import { useCommand } from '../../hooks/useCommand';
import { useGeneratedId } from '../../hooks/useGeneratedId';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';
import { useToast } from '../../overlays/ToastProvider';
import { FileSection } from './FileSection';
import { useStagedDocument } from './useStagedDocument';

function PreviousVersion({ version }: { version: Version }): ReactNode {
  const { form } = useMessages(versionMessages);
  const terms = useMessages(termMessages);
  return (
    <Section title={form.previousVersion}>
      <Card>
        <Row wrap>
          <Text variant="emphasis">{terms.version(version.versionNo)}</Text>
          <StateChip state={version.state} />
        </Row>
        <Text color="secondaryText" numberOfLines={6}>
          {version.memo || version.fileName}
        </Text>
      </Card>
    </Section>
  );
}

function NewVersionForm({ docType, versions }: VersionHistory): ReactNode {
  const services = useServices();
  const navigation = useAppNavigation();
  const messages = useMessages(versionMessages);
  const showToast = useToast();
  const versionId = useGeneratedId();
  const form = useMemoForm('');
  const selection = useStagedDocument();
  const { stagedDocument } = selection;
  const { disableGuard } = useLeaveGuard(form.formState.isDirty || stagedDocument !== null);

  const saveCommand = useCommand(async ({ memo }: MemoValues) => {
    if (stagedDocument === null) {
      return;
    }
    await addVersion(services, { versionId, docTypeId: docType.id, stagedDocument, memo });
    disableGuard();
    showToast(messages.form.saved(docType.nextVersionNo));
    navigation.goBack();
  });
  const submitForm = form.handleSubmit(saveCommand.run);

  return (
    <Screen
      title={messages.newVersion}
      subtitle={messages.form.subtitle(docType.name, docType.nextVersionNo)}
      exit="close"
    >
      <FormContent
        actions={
          <Button
            label={messages.form.save}
            isDisabled={stagedDocument === null}
            isBusy={saveCommand.isRunning}
            onPress={() => void submitForm()}
          />
        }
      >
        <FileSection selection={selection} earlierVersions={versions} />
        <MemoField form={form} />
        {versions[0] && <PreviousVersion version={versions[0]} />}
      </FormContent>
    </Screen>
  );
}

export function NewVersionScreen({ route }: RouteProps<'NewVersion'>): ReactNode {
  const query = useVersionHistory(route.params.docTypeId);
  return query.isSuccess ? <NewVersionForm {...query.data} /> : <ScreenFallback query={query} />;
}
