import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { PendingPhotoPair, PhotoPair, PhotoSide } from '../../domain/photoPair';

export type RouteParameters = {
  ProjectList: undefined;
  NewProject: undefined;
  EditProject: { projectId: string };
  Project: { projectId: string };
  VersionHistory: { docTypeId: string };
  NewVersion: { docTypeId: string };
  Version: { versionId: string };
  EditMemo: { versionId: string };
  Compare: { docTypeId: string };
  /** Without `photoPairId` it creates a pair. `pendingPair` restores a form after a termination. */
  PhotoPairForm: { versionId: string; photoPairId?: string; pendingPair?: PendingPhotoPair };
  /** Takes values and not an ID, because the pairs of a snapshot have no IDs. */
  PhotoViewer: {
    title: string;
    photoPair: Pick<PhotoPair, 'before' | 'after' | 'caption'>;
    side: PhotoSide;
  };
  Snapshot: { snapshotId: string };
  PdfPreview: { projectId: string };
  CheckFile: undefined;
  Settings: undefined;
  Storage: undefined;
  About: undefined;
  /** Without `projectId` it backs up every project. */
  Backup: { projectId?: string };
  Restore: undefined;
};

export type RouteProps<Name extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Name
>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParameters> {
  return useNavigation();
}
