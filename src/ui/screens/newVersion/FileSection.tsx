import type { ReactNode } from 'react';
import type { Version } from '../../../domain/version';
import { termMessages } from '../../../i18n/messages/terms';
import { versionMessages } from '../../../i18n/messages/versions';
import { TextButton } from '../../components/Button';
import { FileCard, HashingCard } from '../../components/FileCard';
import { ErrorNotice, Notice } from '../../components/Notice';
import { PickerTarget } from '../../components/PickerTarget';
import { Section } from '../../components/Section';
import { useMessages } from '../../hooks/useMessages';
import type { DocumentSelection } from './useStagedDocument';

interface FileSectionProps {
  selection: DocumentSelection;
  earlierVersions: Version[];
}

export function FileSection({ selection, earlierVersions }: FileSectionProps): ReactNode {
  const { form } = useMessages(versionMessages);
  const terms = useMessages(termMessages);
  const { stagedDocument, hashingFileName, error, pickDocument } = selection;
  const identicalVersionLabels = earlierVersions
    .filter((version) => version.sha256 === stagedDocument?.sha256)
    .map((version) => terms.version(version.versionNo));
  return (
    <Section title={form.file}>
      {error && <ErrorNotice error={error} />}
      {hashingFileName !== null && <HashingCard fileName={hashingFileName} />}
      {stagedDocument && (
        <FileCard
          file={stagedDocument}
          action={<TextButton label={form.change} onPress={pickDocument} />}
        />
      )}
      {hashingFileName === null && stagedDocument === null && (
        <PickerTarget
          icon="file-plus-outline"
          label={form.chooseFile}
          detail={form.fileHint}
          onPress={pickDocument}
        />
      )}
      {identicalVersionLabels.length > 0 && (
        <Notice
          tone="warning"
          icon="equal"
          title={form.identicalTo(identicalVersionLabels)}
          detail={form.identicalHint}
        />
      )}
    </Section>
  );
}
