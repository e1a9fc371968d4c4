import { useState, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { countCodePoints, type TextIssue } from '../../domain/text';
import { commonMessages } from '../../i18n/messages/common';
import { useMessages } from '../hooks/useMessages';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues> extends Omit<TextFieldProps, 'counter'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** The limit that the counter shows. The form's schema enforces it. */
  maxLength: number;
}

/** A `TextField` bound to a form whose schema was built with `createTextSchema`. */
export function FormField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactNode {
  const { control, name, maxLength, ...textFieldProps } = props;
  const common = useMessages(commonMessages);
  const { field, fieldState } = useController({ control, name });
  const { ref: registerInput, value, onChange } = field;
  const [initialText] = useState<string>(value);
  const issueMessages: Record<string, string> = {
    required: common.required,
    too_long: common.tooLong(maxLength),
  } satisfies Record<TextIssue, string>;
  // An error that the form sets with `setError` is already translated.
  const issue = fieldState.error?.message;
  return (
    <TextField
      {...textFieldProps}
      ref={registerInput}
      defaultValue={initialText}
      onChangeText={onChange}
      counter={{ length: countCodePoints(value), maxLength }}
      errorMessage={issue === undefined ? undefined : (issueMessages[issue] ?? issue)}
    />
  );
}
