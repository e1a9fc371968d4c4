import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_HASH_PREFIX_LENGTH, parseHashQuery } from '../../../domain/hash';
import { checkFileMessages } from '../../../i18n/messages/checkFile';
import { Button } from '../../components/Button';
import { StatusMessage } from '../../components/EmptyState';
import { FormContent } from '../../components/FormContent';
import { PickerTarget } from '../../components/PickerTarget';
import { TextField } from '../../components/TextField';
import { useIsSingleColumnLayout } from '../../hooks/useIsCompactLayout';
import { useMessages } from '../../hooks/useMessages';
import { MONOSPACE_FONT } from '../../theme/metrics';

interface CheckFileFormProps {
  hashText: string;
  onChangeHashText: (text: string) => void;
  onSubmitHash: (hashPrefix: string) => void;
  onPickFile: () => void;
}

export function CheckFileForm({
  hashText,
  onChangeHashText,
  onSubmitHash,
  onPickFile,
}: CheckFileFormProps): ReactNode {
  const messages = useMessages(checkFileMessages);
  // With very large text, the introduction would push the field's error off the screen.
  const hasIntroduction = !useIsSingleColumnLayout();
  const [errorMessage, setErrorMessage] = useState<string>();

  function submitHash(): void {
    const query = parseHashQuery(hashText);
    switch (query.status) {
      case 'valid':
        return onSubmitHash(query.hashPrefix);
      case 'empty':
      case 'too_short':
        return setErrorMessage(messages.hashTooShort(MIN_HASH_PREFIX_LENGTH));
      case 'too_long':
        return setErrorMessage(messages.hashTooLong(query.length));
      case 'invalid_character':
        return setErrorMessage(messages.hashInvalid(query.character));
    }
  }

  return (
    <FormContent
      actions={
        <Button
          label={messages.checkHash}
          icon="magnify"
          variant={hashText === '' ? 'tonal' : 'primary'}
          onPress={submitHash}
        />
      }
    >
      {hasIntroduction && <StatusMessage title={messages.introTitle} body={messages.introBody} />}
      <PickerTarget
        icon="file-search-outline"
        label={messages.chooseFile}
        detail={messages.notKept}
        onPress={onPickFile}
        style={styles.picker}
      />
      <TextField
        label={messages.hashLabel}
        placeholder={messages.hashPlaceholder}
        text={hashText}
        errorMessage={errorMessage}
        onChangeText={(text) => {
          setErrorMessage(undefined);
          onChangeHashText(text);
        }}
        autoCapitalize="none"
        autoCorrect={false}
        multiline
        style={styles.hashInput}
      />
    </FormContent>
  );
}

const styles = StyleSheet.create({
  hashInput: { fontFamily: MONOSPACE_FONT, fontSize: 13, minHeight: 72 },
  picker: { minHeight: 108 },
});
