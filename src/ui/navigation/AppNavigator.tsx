import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { PendingPhotoPair } from '../../domain/photoPair';
import { OverlayProvider } from '../overlays/OverlayProvider';
import { ToastProvider } from '../overlays/ToastProvider';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { CheckFileScreen } from '../screens/checkFile/CheckFileScreen';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { NewVersionScreen } from '../screens/newVersion/NewVersionScreen';
import { PdfPreviewScreen } from '../screens/pdfPreview/PdfPreviewScreen';
import { PhotoPairFormScreen } from '../screens/photoPairForm/PhotoPairFormScreen';
import { PhotoViewerScreen } from '../screens/photoViewer/PhotoViewerScreen';
import { ProjectScreen } from '../screens/project/ProjectScreen';
import { EditProjectScreen } from '../screens/projectForm/EditProjectScreen';
import { NewProjectScreen } from '../screens/projectForm/NewProjectScreen';
import { ProjectListScreen } from '../screens/projectList/ProjectListScreen';
import { RestoreScreen } from '../screens/restore/RestoreScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StorageScreen } from '../screens/settings/StorageScreen';
import { SnapshotScreen } from '../screens/snapshot/SnapshotScreen';
import { EditMemoScreen } from '../screens/version/EditMemoScreen';
import { VersionScreen } from '../screens/version/VersionScreen';
import { VersionHistoryScreen } from '../screens/versionHistory/VersionHistoryScreen';
import { useColors, useIsDark } from '../theme/ThemeProvider';
import type { RouteParameters } from './routes';

const Stack = createNativeStackNavigator<RouteParameters>();

/** From iOS 26, swipe-back starts anywhere by default, which competes with panning zoomed content. */
const PANNABLE_SCREEN = { fullScreenGestureEnabled: false };

/** Reopens the photo form that was open when the previous process ended. */
function createRecoveryState(pendingPair: PendingPhotoPair): InitialState {
  const { versionId, photoPairId } = pendingPair;
  return {
    routes: [
      { name: 'ProjectList' },
      { name: 'Version', params: { versionId } },
      { name: 'PhotoPairForm', params: { versionId, photoPairId, pendingPair } },
    ],
  };
}

function useNavigationTheme(): Theme {
  const colors = useColors();
  const isDark = useIsDark();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        ...colors,
        card: colors.surface,
        border: colors.divider,
        notification: colors.error,
      },
    }),
    [colors, isDark],
  );
}

export function AppNavigator({ pendingPair }: { pendingPair: PendingPhotoPair | null }): ReactNode {
  const theme = useNavigationTheme();
  const animation = useReducedMotion() ? 'fade' : 'default';
  const initialState = pendingPair ? createRecoveryState(pendingPair) : undefined;
  return (
    <ToastProvider>
      <OverlayProvider>
        <NavigationContainer theme={theme} initialState={initialState}>
          <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
            <Stack.Screen name="ProjectList" component={ProjectListScreen} />
            <Stack.Screen name="NewProject" component={NewProjectScreen} />
            <Stack.Screen name="EditProject" component={EditProjectScreen} />
            <Stack.Screen
              name="Project"
              component={ProjectScreen}
              getId={({ params }) => params.projectId}
            />
            <Stack.Screen name="VersionHistory" component={VersionHistoryScreen} />
            <Stack.Screen name="NewVersion" component={NewVersionScreen} />
            <Stack.Screen
              name="Version"
              component={VersionScreen}
              getId={({ params }) => params.versionId}
            />
            <Stack.Screen name="EditMemo" component={EditMemoScreen} />
            <Stack.Screen name="Compare" component={CompareScreen} />
            <Stack.Screen name="PhotoPairForm" component={PhotoPairFormScreen} />
            <Stack.Screen
              name="PhotoViewer"
              component={PhotoViewerScreen}
              options={PANNABLE_SCREEN}
            />
            <Stack.Screen name="Snapshot" component={SnapshotScreen} />
            <Stack.Screen
              name="PdfPreview"
              component={PdfPreviewScreen}
              options={PANNABLE_SCREEN}
            />
            <Stack.Screen name="CheckFile" component={CheckFileScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Storage" component={StorageScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Restore" component={RestoreScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </OverlayProvider>
    </ToastProvider>
  );
}
