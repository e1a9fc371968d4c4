import { useState, type ComponentProps, type ReactNode } from 'react';
import { TextInput, useWindowDimensions } from 'react-native';
import { commonMessages } from '../../i18n/messages/common';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useMessages } from '../hooks/useMessages';
import { MIN_TOUCH_SIZE, RADII } from '../theme/metrics';
import { createStylesHook, useColors } from '../theme/ThemeProvider';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface TextFieldProps extends Omit<
  ComponentProps<typeof TextInput>,
  'value' | 'defaultValue' | 'maxLength'
> {
  label: string;
  /** The text that `onChangeText` last reported. Changing it does not change the input. */
  text: string;
  isOptional?: boolean;
  counter?: { length: number; maxLength: number };
  errorMessage?: string;
}

/**
 * Constant while the user types. React Native resets the input to its `defaultValue` whenever the text
 * colour or font scale changes, so it takes the current text at those moments.
 */
function useDefaultValue(text: string): string {
  const textStyleKey = `${useColors().text} ${useWindowDimensions().fontScale}`;
  const [captured, setCaptured] = useState({ textStyleKey, text });
  if (captured.textStyleKey !== textStyleKey) {
    setCaptured({ textStyleKey, text });
  }
  return captured.text;
}

/** Uncontrolled and without `maxLength`, because either interrupts Japanese composition on iOS. */
export function TextField(props: TextFieldProps): ReactNode {
  const { label, text, isOptional, counter, errorMessage, style, ...inputProps } = props;
  const styles = useStyles();
  const colors = useColors();
  const common = useMessages(commonMessages);
  const [isFocused, setIsFocused] = useState(false);
  const defaultValue = useDefaultValue(text);
  useAnnouncement(errorMessage);
  return (
    <Column gap={6}>
      <Row spread wrap style={styles.labelRow}>
        <Text variant="label" color="secondaryText">
          {label}
          {isOptional && <Text variant="secondary"> · {common.optional}</Text>}
        </Text>
        {counter && (
          <Text
            variant="secondary"
            color={counter.length > counter.maxLength ? 'error' : undefined}
          >
            {`${counter.length} / ${counter.maxLength}`}
          </Text>
        )}
      </Row>
      <TextInput
        {...inputProps}
        defaultValue={defaultValue}
        aria-label={label}
        accessibilityHint={errorMessage}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        selectionHandleColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
          style,
        ]}
      />
      {errorMessage !== undefined && (
        <Text variant="label" color="error" role="alert" style={styles.error}>
          {errorMessage}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  labelRow: { paddingHorizontal: 4, paddingTop: 4 },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 16,
    paddingVertical: 13,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: 16,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  focused: {
    paddingHorizontal: 15,
    paddingVertical: 12,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  invalid: { borderColor: colors.error },
  error: { paddingHorizontal: 4 },
}));
