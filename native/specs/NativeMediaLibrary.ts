import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

// Codegen cannot follow imports, so these types repeat `domain/media.ts`.

type NativePermissionStatus = 'undetermined' | 'granted' | 'limited' | 'denied';

type NativeMediaItem = {
  id: string;
  type: 'photo' | 'video';
  uri: string;
  thumbnailUri: string;
  width: number;
  height: number;
  durationSec: number;
  creationTime: number;
  isCloudOnly: boolean;
};

type NativeAlbum = {
  id: string;
  title: string;
  count: number;
  /** The newest item. Its cloud state is not probed. */
  cover: NativeMediaItem | null;
};

type NativeSnapshotPage = {
  items: NativeMediaItem[];
  totalCount: number;
};

type NativeDownloadProgress = {
  requestId: string;
  progress: number;
};

/** For `albumIds` and `assetIds`, null is no restriction and [] matches nothing. */
export interface Spec extends TurboModule {
  getPermissionStatus(): Promise<NativePermissionStatus>;
  requestPermission(): Promise<NativePermissionStatus>;
  presentLimitedPicker(): Promise<void>;
  listAlbums(): Promise<NativeAlbum[]>;
  /** Resolves with the snapshot id. */
  createSnapshot(
    albumIds: string[] | null,
    assetIds: string[] | null,
    mediaFilter: string,
  ): Promise<string>;
  readSnapshot(
    snapshotId: string,
    offset: number,
    limit: number,
  ): Promise<NativeSnapshotPage>;
  releaseSnapshot(snapshotId: string): void;
  filterAssetIds(
    albumIds: string[] | null,
    assetIds: string[],
    mediaFilter: string,
  ): Promise<string[]>;
  resolveAsset(requestId: string, assetId: string): Promise<NativeMediaItem>;
  cancelResolveAsset(requestId: string): void;
  readonly onLibraryChange: CodegenTypes.EventEmitter<void>;
  readonly onDownloadProgress: CodegenTypes.EventEmitter<NativeDownloadProgress>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeMediaLibrary');
