import type { ReactNode } from 'react';
import { updateSettings } from '../../../commands/updateSettings';
import type { Settings } from '../../../domain/settings';
import { backupMessages } from '../../../i18n/messages/backup';
import { restoreMessages } from '../../../i18n/messages/restore';
import { settingsMessages } from '../../../i18n/messages/settings';
import { CardList } from '../../components/Card';
import { ActionRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Footnote, Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useProjectBackups } from '../../hooks/sharedQueries';
import { useCommand } from '../../hooks/useCommand';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';

function BackupSection(): ReactNode {
  const navigation = useAppNavigation();
  const messages = useMessages(settingsMessages);
  const backup = useMessages(backupMessages);
  const restore = useMessages(restoreMessages);
  const query = useProjectBackups();
  const projects = query.isSuccess ? query.data : undefined;
  const unsavedCount = projects?.filter(
    ({ backupStatus }) => backupStatus?.hasChanged ?? true,
  ).length;
  const statusText = unsavedCount
    ? messages.unsavedProjects(unsavedCount)
    : messages.allProjectsSaved;
  return (
    <Section title={messages.backup}>
      <CardList>
        {projects?.length !== 0 && (
          <ActionRow
            icon="tray-arrow-down"
            title={backup.allTitle}
            detail={projects && statusText}
            detailColor={unsavedCount ? 'warningText' : 'secondaryText'}
            onPress={() => navigation.navigate('Backup', {})}
          />
        )}
        <ActionRow
          icon="backup-restore"
          title={restore.title}
          onPress={() => navigation.navigate('Restore')}
        />
        <ActionRow
          icon="chart-donut"
          title={messages.storageTitle}
          detail={messages.storageDetail}
          onPress={() => navigation.navigate('Storage')}
        />
      </CardList>
      <Footnote>{messages.backupHint}</Footnote>
    </Section>
  );
}

export function SettingsScreen({ navigation }: RouteProps<'Settings'>): ReactNode {
  const services = useServices();
  const messages = useMessages(settingsMessages);
  const [settings, applySettings] = useSettings();
  const saveCommand = useCommand(async (nextSettings: Settings) => {
    await updateSettings(services, nextSettings);
    applySettings(nextSettings);
  });
  return (
    <Screen title={messages.title}>
      <ScrollContent>
        <BackupSection />
        <Section title={messages.language}>
          <SegmentedControl
            options={[
              { value: 'system', label: messages.followPhone },
              { value: 'en', label: 'English' },
              { value: 'ja', label: '日本語' },
            ]}
            selectedValue={settings.language}
            onSelect={(language) => saveCommand.run({ ...settings, language })}
          />
        </Section>
        <Section title={messages.appearance}>
          <SegmentedControl
            options={[
              { value: 'system', label: messages.followPhone },
              { value: 'light', label: messages.light },
              { value: 'dark', label: messages.dark },
            ]}
            selectedValue={settings.appearance}
            onSelect={(appearance) => saveCommand.run({ ...settings, appearance })}
          />
        </Section>
        <Section title={messages.app}>
          <CardList>
            <ActionRow
              icon="information-outline"
              title={messages.about}
              value={services.device.appVersion}
              onPress={() => navigation.navigate('About')}
            />
          </CardList>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
