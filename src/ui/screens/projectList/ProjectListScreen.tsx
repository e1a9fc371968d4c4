import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { checkFileMessages } from '../../../i18n/messages/checkFile';
import { projectListMessages } from '../../../i18n/messages/projectList';
import { restoreMessages } from '../../../i18n/messages/restore';
import { settingsMessages } from '../../../i18n/messages/settings';
import { listProjects } from '../../../queries/listProjects';
import { Button, TextButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LimitedFontScale } from '../../components/LimitedFontScale';
import { QueryFallback } from '../../components/QueryFallback';
import { ScreenFrame } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { VersionStackIllustration } from '../../components/VersionStackIllustration';
import { useMessages } from '../../hooks/useMessages';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';
import { CONTENT_COLUMN } from '../../theme/metrics';
import { ProjectBrowser } from './ProjectBrowser';

function NoProjects(): ReactNode {
  const navigation = useAppNavigation();
  const messages = useMessages(projectListMessages);
  const restore = useMessages(restoreMessages);
  return (
    <EmptyState
      illustration={<VersionStackIllustration />}
      title={messages.emptyTitle}
      body={messages.emptyBody}
    >
      <Button
        label={messages.createProject}
        icon="plus"
        onPress={() => navigation.navigate('NewProject')}
      />
      <TextButton label={restore.title} onPress={() => navigation.navigate('Restore')} />
    </EmptyState>
  );
}

export function ProjectListScreen({ navigation }: RouteProps<'ProjectList'>): ReactNode {
  const messages = useMessages(projectListMessages);
  const checkFile = useMessages(checkFileMessages);
  const settings = useMessages(settingsMessages);
  const query = useScreenQuery(['projects'], listProjects);
  const isEmpty = query.isSuccess && query.data.length === 0;
  return (
    <ScreenFrame>
      <Row gap={0} style={styles.header}>
        <LimitedFontScale>
          <Text variant="display" role="heading" fill>
            {messages.title}
          </Text>
        </LimitedFontScale>
        {!isEmpty && (
          <IconButton
            icon="file-search-outline"
            label={checkFile.title}
            onPress={() => navigation.navigate('CheckFile')}
          />
        )}
        <IconButton
          icon="cog-outline"
          label={settings.title}
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
      {!query.isSuccess && <QueryFallback query={query} />}
      {query.isSuccess && (isEmpty ? <NoProjects /> : <ProjectBrowser projects={query.data} />)}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ header: { ...CONTENT_COLUMN, minHeight: 64, paddingRight: 4 } });
