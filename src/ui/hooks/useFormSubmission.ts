import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useAppNavigation } from '../navigation/routes';
import { useToast } from '../overlays/ToastProvider';
import { useCommand } from './useCommand';
import { useLeaveGuard } from './useLeaveGuard';

interface FormSubmissionOptions<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** True when there is unsaved input outside the text fields, such as a picked file. */
  hasOtherInput?: boolean;
  /** Null while a required file is absent, which disables the submit button. */
  saveValues: ((values: Values) => Promise<void>) | null;
  successMessage: string;
  /** The navigation after a save. The default goes back. */
  onSaved?: () => void;
  onDiscard?: () => void;
}

interface SubmitButtonProps {
  isDisabled: boolean;
  isBusy: boolean;
  onPress: () => void;
}

/**
 * Validates, saves, reports and leaves a form screen, and asks before unsaved input is discarded.
 * Returns the props of the submit button.
 */
export function useFormSubmission<Values extends FieldValues>(
  options: FormSubmissionOptions<Values>,
): SubmitButtonProps {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { form, saveValues, hasOtherInput = false, onSaved = navigation.goBack } = options;
  const { disableGuard } = useLeaveGuard(form.formState.isDirty || hasOtherInput, {
    onLeave: options.onDiscard,
  });
  const saveCommand = useCommand(async (values: Values) => {
    await saveValues?.(values);
    showToast(options.successMessage);
    // The user may have left during the save; navigating again would close another screen.
    if (navigation.isFocused()) {
      disableGuard();
      onSaved();
    }
  });
  const submitForm = form.handleSubmit((values) => saveCommand.run(values));
  return {
    isDisabled: saveValues === null,
    isBusy: saveCommand.isRunning,
    onPress: () => void submitForm(),
  };
}
