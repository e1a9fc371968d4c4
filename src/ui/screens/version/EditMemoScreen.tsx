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
import { MemoField, useMemoForm } from '../../features/versions/MemoField';
import { useVersionDetail } from '../../hooks/sharedQueries';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import type { RouteProps } from '../../navigation/routes';

function EditMemoForm({ docType, version }: VersionDetail): ReactNode {
  const services = useServices();
  const messages = useMessages(versionMessages);
  const terms = useMessages(termMessages);
  const common = useMessages(commonMessages);
  const form = useMemoForm(version.memo);
  const submitProps = useFormSubmission({
    form,
    saveValues: ({ memo }) => updateMemo(services, { versionId: version.id, memo }),
    successMessage: messages.memoSaved,
  });

  return (
    <Screen
      title={messages.editMemo}
      subtitle={terms.docTypeVersion(docType.name, version.versionNo)}
      exit="close"
    >
      <FormContent actions={<Button label={common.save} {...submitProps} />}>
        <MemoField form={form} autoFocus />
      </FormContent>
    </Screen>
  );
}

export function EditMemoScreen({ route }: RouteProps<'EditMemo'>): ReactNode {
  const query = useVersionDetail(route.params.versionId);
  return query.isSuccess ? <EditMemoForm {...query.data} /> : <ScreenFallback query={query} />;
}
