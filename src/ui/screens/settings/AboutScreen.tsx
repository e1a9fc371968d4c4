import type { ReactNode } from 'react';
import { commonMessages } from '../../../i18n/messages/common';
import { settingsMessages } from '../../../i18n/messages/settings';
import { CardList } from '../../components/Card';
import { StatusMessage } from '../../components/EmptyState';
import { InfoRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { VersionStackIllustration } from '../../components/VersionStackIllustration';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';

export function AboutScreen(): ReactNode {
  const { device } = useServices();
  const messages = useMessages(settingsMessages);
  const common = useMessages(commonMessages);
  return (
    <Screen title={messages.about}>
      <ScrollContent>
        <StatusMessage
          illustration={<VersionStackIllustration size={80} />}
          title={common.appName}
          body={messages.version(device.appVersion)}
        />
        <Section title={messages.limitsTitle}>
          <CardList>
            <InfoRow icon="calculator-variant-outline" {...messages.noCalculation} />
            <InfoRow icon="scale-balance" {...messages.noJudgement} />
            <InfoRow icon="pound" {...messages.identityOnly} />
          </CardList>
        </Section>
        <Section title={messages.dataTitle}>
          <CardList>
            <InfoRow icon="cellphone" {...messages.onDevice} />
            <InfoRow icon="cloud-outline" {...messages.deviceBackup} />
            <InfoRow icon="trash-can-outline" {...messages.uninstall} />
          </CardList>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
