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
import { MemoField, useMemoForm } from '../../features/versions/MemoField';
import { useVersionHistory } from '../../hooks/sharedQueries';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useGeneratedId } from '../../hooks/useGeneratedId';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import type { RouteProps } from '../../navigation/routes';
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
  const messages = useMessages(versionMessages);
  const versionId = useGeneratedId();
  const form = useMemoForm('');
  const selection = useStagedDocument();
  const { stagedDocument } = selection;
  const submitProps = useFormSubmission({
    form,
    hasOtherInput: stagedDocument !== null,
    saveValues:
      stagedDocument === null
        ? null
        : ({ memo }) =>
            addVersion(services, { versionId, docTypeId: docType.id, stagedDocument, memo }),
    successMessage: messages.form.saved(docType.nextVersionNo),
  });

  return (
    <Screen
      title={messages.newVersion}
      subtitle={messages.form.subtitle(docType.name, docType.nextVersionNo)}
      exit="close"
    >
      <FormContent actions={<Button label={messages.form.save} {...submitProps} />}>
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
