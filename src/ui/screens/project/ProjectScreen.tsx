import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { formatRecordId } from '../../../domain/project';
import { projectMessages } from '../../../i18n/messages/project';
import { projectFormMessages } from '../../../i18n/messages/projectForm';
import { termMessages } from '../../../i18n/messages/terms';
import { IconButton } from '../../components/IconButton';
import { ScreenFallback, Skeleton } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { useProjectOverview } from '../../hooks/sharedQueries';
import { useMessages } from '../../hooks/useMessages';
import type { RouteProps } from '../../navigation/routes';
import { HistoryTab } from './HistoryTab';
import { OverviewTab } from './OverviewTab';
import { PhotosTab } from './PhotosTab';
import { ProjectTabBar } from './ProjectTabBar';
import { VersionsTab } from './VersionsTab';

const Tab =
  createMaterialTopTabNavigator<
    Record<'Overview' | 'Versions' | 'Photos' | 'History', undefined>
  >();

export function ProjectScreen({ route, navigation }: RouteProps<'Project'>): ReactNode {
  const { projectId } = route.params;
  const { tabs } = useMessages(projectMessages);
  const projectForm = useMessages(projectFormMessages);
  const terms = useMessages(termMessages);
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const query = useProjectOverview(projectId);
  if (!query.isSuccess) {
    return <ScreenFallback query={query} />;
  }
  const overview = query.data;
  const { project } = overview;
  const isOpen = project.status === 'open';
  return (
    <Screen
      title={project.name}
      subtitle={`${terms.projectStatus[project.status]} · ${terms.recordId} ${formatRecordId(projectId)}`}
      headerAction={
        <IconButton
          icon={isOpen ? 'pencil-outline' : 'information-outline'}
          label={isOpen ? projectForm.editTitle : projectForm.readOnlyTitle}
          onPress={() => navigation.navigate('EditProject', { projectId })}
        />
      }
    >
      <Tab.Navigator
        backBehavior="none"
        initialLayout={{ width }}
        tabBar={(props) => <ProjectTabBar {...props} />}
        screenOptions={({ route: tabRoute }) => ({
          title: tabs[tabRoute.name],
          lazy: true,
          lazyPlaceholder: () => <Skeleton />,
          animationEnabled: !isMotionReduced,
        })}
      >
        <Tab.Screen name="Overview">{() => <OverviewTab overview={overview} />}</Tab.Screen>
        <Tab.Screen name="Versions">{() => <VersionsTab overview={overview} />}</Tab.Screen>
        <Tab.Screen name="Photos">
          {(tab) => (
            <PhotosTab
              overview={overview}
              onViewVersions={() => tab.navigation.jumpTo('Versions')}
            />
          )}
        </Tab.Screen>
        <Tab.Screen name="History">
          {(tab) => (
            <HistoryTab
              projectId={projectId}
              onViewVersions={() => tab.navigation.jumpTo('Versions')}
            />
          )}
        </Tab.Screen>
      </Tab.Navigator>
    </Screen>
  );
}
