import { useState, type ComponentProps, type ReactNode } from 'react';
import { TextInput } from 'react-native';
import { commonMessages } from '../../i18n/messages/common';
import { useMessages } from '../hooks/useMessages';
import { MIN_TOUCH_SIZE, RADII } from '../theme/metrics';
import { createStylesHook, useColors } from '../theme/ThemeProvider';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface TextFieldProps extends Omit<
  ComponentProps<typeof TextInput>,
  'value' | 'maxLength'
> {
  label: string;
  isOptional?: boolean;
  counter?: { length: number; maxLength: number };
  errorMessage?: string;
}

/** Uncontrolled and without `maxLength`, because either interrupts Japanese composition on iOS. */
export function TextField(props: TextFieldProps): ReactNode {
  const { label, isOptional, counter, errorMessage, style, ...inputProps } = props;
  const styles = useStyles();
  const colors = useColors();
  const common = useMessages(commonMessages);
  const [isFocused, setIsFocused] = useState(false);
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
