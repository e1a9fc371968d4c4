import type { ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { MAX_TEXT_LENGTH } from '../../../domain/limits';
import { memoSchema } from '../../../domain/version';
import { termMessages } from '../../../i18n/messages/terms';
import { versionMessages } from '../../../i18n/messages/versions';
import { FormField } from '../../components/FormField';
import { useMessages } from '../../hooks/useMessages';

interface MemoValues {
  memo: string;
}

export function useMemoForm(memo: string): UseFormReturn<MemoValues> {
  return useForm({ defaultValues: { memo } });
}

export function MemoField({
  form,
  autoFocus,
}: {
  form: UseFormReturn<MemoValues>;
  autoFocus?: boolean;
}): ReactNode {
  const terms = useMessages(termMessages);
  const messages = useMessages(versionMessages);
  return (
    <FormField
      control={form.control}
      name="memo"
      schema={memoSchema}
      label={terms.differenceMemo}
      placeholder={messages.form.memoPlaceholder}
      maxLength={MAX_TEXT_LENGTH.memo}
      autoFocus={autoFocus}
      isOptional
      multiline
    />
  );
}
