import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { MAX_TEXT_LENGTH } from '../../../domain/limits';
import { memoSchema } from '../../../domain/version';
import { termMessages } from '../../../i18n/messages/terms';
import { versionMessages } from '../../../i18n/messages/versions';
import { FormField } from '../../components/FormField';
import { useMessages } from '../../hooks/useMessages';

const formSchema = z.object({ memo: memoSchema });

export type MemoValues = z.infer<typeof formSchema>;

export function useMemoForm(memo: string): UseFormReturn<MemoValues> {
  return useForm({ resolver: zodResolver(formSchema), defaultValues: { memo } });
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
      label={terms.differenceMemo}
      placeholder={messages.form.memoPlaceholder}
      maxLength={MAX_TEXT_LENGTH.memo}
      autoFocus={autoFocus}
      isOptional
      multiline
    />
  );
}
