import type { ComponentRef, ReactNode, Ref } from 'react';
import { TextInput } from 'react-native';
import { projectListMessages } from '../../../i18n/messages/projectList';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { useMessages } from '../../hooks/useMessages';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { createStylesHook, useColors } from '../../theme/ThemeProvider';

interface SearchFieldProps {
  inputRef: Ref<ComponentRef<typeof TextInput>>;
  hasText: boolean;
  onChangeText: (text: string) => void;
  onClear: () => void;
}

export function SearchField({
  inputRef,
  hasText,
  onChangeText,
  onClear,
}: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const messages = useMessages(projectListMessages);
  return (
    <Row gap={0} style={styles.field}>
      <Icon name="magnify" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={messages.search}
        placeholder={messages.search}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {hasText && (
        <IconButton
          icon="close-circle"
          label={messages.clearSearch}
          color="secondaryText"
          onPress={onClear}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    paddingLeft: 12,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 8,
    color: colors.text,
    fontSize: 16,
  },
}));
