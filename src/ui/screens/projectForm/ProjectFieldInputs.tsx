import type { ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { MAX_TEXT_LENGTH } from '../../../domain/limits';
import { projectFieldsSchema, type ProjectFields } from '../../../domain/project';
import { termMessages } from '../../../i18n/messages/terms';
import { FormField } from '../../components/FormField';
import type { TextFieldProps } from '../../components/TextField';
import { useMessages } from '../../hooks/useMessages';

export function useProjectForm(defaultValues: ProjectFields): UseFormReturn<ProjectFields> {
  return useForm({ defaultValues });
}

export function ProjectFieldInputs({ form }: { form: UseFormReturn<ProjectFields> }): ReactNode {
  const terms = useMessages(termMessages);
  const { control } = form;

  function getNextKeyProps(nextField: keyof ProjectFields): Partial<TextFieldProps> {
    return {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(nextField),
    };
  }

  return (
    <>
      <FormField
        {...getNextKeyProps('site')}
        control={control}
        name="name"
        schema={projectFieldsSchema.shape.name}
        label={terms.projectName}
        maxLength={MAX_TEXT_LENGTH.projectName}
        autoCapitalize="words"
      />
      <FormField
        {...getNextKeyProps('client')}
        control={control}
        name="site"
        schema={projectFieldsSchema.shape.site}
        label={terms.site}
        maxLength={MAX_TEXT_LENGTH.site}
        isOptional
      />
      <FormField
        {...getNextKeyProps('notes')}
        control={control}
        name="client"
        schema={projectFieldsSchema.shape.client}
        label={terms.client}
        maxLength={MAX_TEXT_LENGTH.client}
        isOptional
      />
      <FormField
        control={control}
        name="notes"
        schema={projectFieldsSchema.shape.notes}
        label={terms.notes}
        maxLength={MAX_TEXT_LENGTH.notes}
        isOptional
        multiline
      />
    </>
  );
}
