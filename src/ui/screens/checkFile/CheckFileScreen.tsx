import { useState, type ReactNode } from 'react';
import { SHA256_LENGTH } from '../../../domain/hash';
import { checkFileMessages } from '../../../i18n/messages/checkFile';
import { hashPickedFile } from '../../../queries/hashPickedFile';
import type { PickedFile } from '../../../services/pickers';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FileCard, HashingCard } from '../../components/FileCard';
import { HashField } from '../../components/HashField';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useCommand } from '../../hooks/useCommand';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { CheckFileForm } from './CheckFileForm';
import { MatchResult } from './MatchResult';

/** A picked file with its hash, or a typed hash, which may be a prefix. */
interface CheckSubject {
  hash: string;
  pickedFile?: PickedFile;
}

export function CheckFileScreen(): ReactNode {
  const services = useServices();
  const messages = useMessages(checkFileMessages);
  const [subject, setSubject] = useState<CheckSubject | null>(null);
  const [hashingFileName, setHashingFileName] = useState<string | null>(null);
  const [hashText, setHashText] = useState('');
  const pickCommand = useCommand(async () => {
    const pickedFile = await services.documentPicker.pickDocument();
    if (pickedFile === null) {
      return;
    }
    setHashingFileName(pickedFile.fileName);
    try {
      setSubject({ pickedFile, hash: await hashPickedFile(services, pickedFile) });
    } finally {
      setHashingFileName(null);
    }
  });

  if (subject === null) {
    return (
      <Screen title={messages.title}>
        {hashingFileName === null ? (
          <CheckFileForm
            hashText={hashText}
            onChangeHashText={setHashText}
            onSubmitHash={(hash) => setSubject({ hash })}
            onPickFile={pickCommand.run}
          />
        ) : (
          <ScrollContent>
            <HashingCard fileName={hashingFileName} />
          </ScrollContent>
        )}
      </Screen>
    );
  }
  const { hash, pickedFile } = subject;
  return (
    <Screen title={messages.title}>
      <MatchResult
        hashPrefix={hash}
        subjectCard={
          pickedFile ? (
            <FileCard file={{ ...pickedFile, sha256: hash }} />
          ) : (
            <Card>
              <HashField
                sha256={hash}
                label={hash.length < SHA256_LENGTH ? messages.hashPrefix : undefined}
              />
            </Card>
          )
        }
      />
      <BottomBar>
        <Button label={messages.checkAnother} variant="tonal" onPress={() => setSubject(null)} />
      </BottomBar>
    </Screen>
  );
}
