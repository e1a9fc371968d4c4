import type { ReactNode } from 'react';
import { updateMemo } from '../../../commands/versions';
import { commonMessages } from '../../../i18n/messages/common';
import { termMessages } from '../../../i18n/messages/terms';
import { versionMessages } from '../../../i18n/messages/versions';
import type { VersionDetail } from '../../../queries/getVersionDetail';
import { Button } from '../../components/Button';
import { FormContent } from '../../components/FormContent';
import { ScreenFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { MemoField, useMemoForm, type MemoValues } from '../../features/versions/MemoField';
import { useVersionDetail } from '../../hooks/sharedQueries';
import { useCommand } from '../../hooks/useCommand';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';
import { useToast } from '../../overlays/ToastProvider';

function EditMemoForm({ docType, version }: VersionDetail): ReactNode {
  const services = useServices();
  const navigation = useAppNavigation();
  const messages = useMessages(versionMessages);
  const terms = useMessages(termMessages);
  const common = useMessages(commonMessages);
  const showToast = useToast();
  const form = useMemoForm(version.memo);
  const { disableGuard } = useLeaveGuard(form.formState.isDirty);

  const saveCommand = useCommand(async ({ memo }: MemoValues) => {
    await updateMemo(services, { versionId: version.id, memo });
    disableGuard();
    showToast(messages.memoSaved);
    navigation.goBack();
  });
  const submitForm = form.handleSubmit(saveCommand.run);

  return (
    <Screen
      title={messages.editMemo}
      subtitle={terms.docTypeVersion(docType.name, version.versionNo)}
      exit="close"
    >
      <FormContent
        actions={
          <Button
            label={common.save}
            isBusy={saveCommand.isRunning}
            onPress={() => void submitForm()}
          />
        }
      >
        <MemoField form={form} autoFocus />
      </FormContent>
    </Screen>
  );
}

export function EditMemoScreen({ route }: RouteProps<'EditMemo'>): ReactNode {
  const query = useVersionDetail(route.params.versionId);
  return query.isSuccess ? <EditMemoForm {...query.data} /> : <ScreenFallback query={query} />;
}
