import {
  type Album,
  ALL_ASSETS_QUERY,
  type AssetQuery,
  type MediaItem,
  type PermissionStatus,
} from '../../domain/media';
import {type Clock, startTimeout} from '../../services/clock';
import {createEmitter} from '../../services/emitter';
import type {
  AssetPageRequest,
  MediaLibrary,
  ResolveOptions,
} from '../../services/mediaLibrary';
import {type DownloadOutcome, simulateDownload} from './simulateDownload';

export interface FakeAsset {
  item: MediaItem;
  /** An album's id is also its title. */
  albumIds: string[];
}

export interface MediaLibraryState {
  permissionStatus: PermissionStatus;
  /** The user's answer to the permission prompt. */
  promptResult: PermissionStatus;
  /** Limited access exposes this many of the newest assets. */
  limitedAssetCount: number;
  queryOutcome: 'success' | 'delay' | 'error';
  downloadOutcome: DownloadOutcome;
  /** The duration of a query or download whose outcome is `delay`. */
  delayMs: number;
  supportsCloudAssets: boolean;
  /** Overrides `isCloudOnly` by asset id. */
  isCloudOnlyById: Record<string, boolean>;
  removedAssetIds: string[];
  removedAlbumIds: string[];
}

export const createMediaLibraryState = (): MediaLibraryState => ({
  permissionStatus: 'granted',
  promptResult: 'granted',
  limitedAssetCount: 3,
  queryOutcome: 'success',
  downloadOutcome: 'success',
  delayMs: 3_000,
  supportsCloudAssets: true,
  isCloudOnlyById: {},
  removedAssetIds: [],
  removedAlbumIds: [],
});

export class FakeMediaLibrary implements MediaLibrary {
  readItemCount = 0;
  limitedPickerCount = 0;
  systemSettingsCount = 0;
  readonly requestedDownloadIds: string[] = [];
  readonly cancelledDownloadIds: string[] = [];
  readonly snapshots = new Map<string, FakeAsset[]>();

  private snapshotCount = 0;
  private readonly changes = createEmitter();

  /** `assets` is ordered newest first. */
  constructor(
    private assets: FakeAsset[],
    private readonly clock: Clock,
    readonly state = createMediaLibraryState(),
  ) {}

  addChangeListener = this.changes.addListener;

  get supportsCloudAssets() {
    return this.state.supportsCloudAssets;
  }

  async getPermissionStatus() {
    return this.state.permissionStatus;
  }

  async requestPermission() {
    if (this.state.permissionStatus === 'undetermined') {
      this.setPermissionStatus(this.state.promptResult);
    }
    return this.state.permissionStatus;
  }

  /** The simulated user selects one more asset. */
  async presentLimitedPicker() {
    this.limitedPickerCount += 1;
    this.state.limitedAssetCount += 1;
    this.changes.emit();
  }

  async openSystemSettings() {
    this.systemSettingsCount += 1;
  }

  async listAlbums() {
    await this.simulateQuery();
    if (this.state.permissionStatus !== 'granted') {
      return [];
    }
    const albums = new Map<string, Album>();
    for (const {item, albumIds} of this.assets) {
      for (const id of albumIds) {
        const album = albums.get(id) ?? {id, title: id, count: 0, cover: null};
        albums.set(id, album);
        if (!this.state.removedAssetIds.includes(item.id)) {
          album.count += 1;
          album.cover ??= item;
        }
      }
    }
    return [...albums.values()].filter(album => this.hasAlbum(album.id));
  }

  async getAssets({after, limit, ...query}: AssetPageRequest) {
    await this.simulateQuery();
    const {snapshotId, offset} = after ?? this.createSnapshot(query);
    const snapshot = this.snapshots.get(snapshotId);
    if (snapshot === undefined) {
      throw new Error(`getAssets failed: unknown snapshotId=${snapshotId}`);
    }
    const items = snapshot.slice(offset, offset + limit).map(({item}) => ({
      ...item,
      isCloudOnly: this.state.isCloudOnlyById[item.id] ?? item.isCloudOnly,
    }));
    this.readItemCount += items.length;

    return {
      items,
      totalCount: snapshot.length,
      next: {snapshotId, offset: Math.min(offset + limit, snapshot.length)},
    };
  }

  releaseSnapshot(snapshotId: string) {
    this.snapshots.delete(snapshotId);
  }

  async filterAssetIds(query: AssetQuery) {
    await this.simulateQuery();
    return this.findAssets(query).map(asset => asset.item.id);
  }

  async resolveAsset(id: string, options: ResolveOptions) {
    this.requestedDownloadIds.push(id);
    const [asset] = this.findAssets({...ALL_ASSETS_QUERY, assetIds: [id]});
    if (asset === undefined) {
      throw new Error(`resolveAsset failed: unknown id=${id}`);
    }
    try {
      await simulateDownload(id, this.state, this.clock, options);
    } finally {
      if (options.signal.aborted) {
        this.cancelledDownloadIds.push(id);
      }
    }
    this.state.isCloudOnlyById[id] = false;
    return {...asset.item, isCloudOnly: false};
  }

  setPermissionStatus(status: PermissionStatus) {
    this.state.permissionStatus = status;
    this.changes.emit();
  }

  addAsset(asset: FakeAsset) {
    this.assets = [asset, ...this.assets];
    this.changes.emit();
  }

  removeAsset(id: string) {
    this.state.removedAssetIds.push(id);
    this.changes.emit();
  }

  /** The album's assets stay in the library, as on iOS. */
  removeAlbum(id: string) {
    this.state.removedAlbumIds.push(id);
    this.changes.emit();
  }

  private hasAlbum(id: string) {
    return !this.state.removedAlbumIds.includes(id);
  }

  private async simulateQuery() {
    const {queryOutcome, delayMs} = this.state;
    if (queryOutcome === 'error') {
      throw new Error('Media query failed: queryOutcome=error');
    }
    if (queryOutcome === 'delay') {
      await new Promise<void>(resolve =>
        startTimeout(this.clock, delayMs, resolve),
      );
    }
  }

  private createSnapshot(query: AssetQuery) {
    this.snapshotCount += 1;
    const snapshotId = String(this.snapshotCount);
    this.snapshots.set(snapshotId, this.findAssets(query));
    return {snapshotId, offset: 0};
  }

  private findAssets({albumIds, assetIds, type}: AssetQuery) {
    const {permissionStatus, limitedAssetCount, removedAssetIds} = this.state;
    const hasAccess = ['granted', 'limited'].includes(permissionStatus);
    if (!hasAccess || assetIds?.length === 0) {
      return [];
    }
    let assets = this.assets;
    if (permissionStatus === 'limited') {
      assets = assets.slice(0, limitedAssetCount);
    }
    if (removedAssetIds.length > 0) {
      assets = assets.filter(({item}) => !removedAssetIds.includes(item.id));
    }
    if (assetIds !== null) {
      const selectedIds = new Set(assetIds);
      assets = assets.filter(({item}) => selectedIds.has(item.id));
    }
    if (albumIds !== null) {
      const selectedIds = new Set(albumIds.filter(id => this.hasAlbum(id)));
      assets = assets.filter(asset =>
        asset.albumIds.some(id => selectedIds.has(id)),
      );
    }
    return type === 'all'
      ? assets
      : assets.filter(({item}) => item.type === type);
  }
}
