import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import type { ZodString } from 'zod';
import { countCodePoints, type TextIssue } from '../../domain/text';
import { commonMessages } from '../../i18n/messages/common';
import { useMessages } from '../hooks/useMessages';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'text' | 'counter'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Built with `createTextSchema`. The command validates with the same schema. */
  schema: ZodString;
  /** The limit that the counter shows. `schema` enforces it. */
  maxLength: number;
}

/** A `TextField` bound to one value of a form. */
export function FormField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactNode {
  const { control, name, schema, maxLength, ...textFieldProps } = props;
  const common = useMessages(commonMessages);
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (text) => schema.safeParse(text).error?.issues[0]?.message },
  });
  const { ref: registerInput, value, onChange } = field;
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
      text={value}
      onChangeText={onChange}
      counter={{ length: countCodePoints(value), maxLength }}
      errorMessage={issue === undefined ? undefined : (issueMessages[issue] ?? issue)}
    />
  );
}
