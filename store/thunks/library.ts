import {
  incrementLibraryVersion,
  selectPermissionStatus,
  updateDevice,
} from '../device';
import {removeAlbumIds, selectProfiles} from '../profiles';
import type {Thunk} from '../thunk';
import {runSystemSheet} from './gate';

export const refreshPermissionStatus =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, {mediaLibrary}) => {
    const permissionStatus = await mediaLibrary.getPermissionStatus();
    const hasChanged = permissionStatus !== selectPermissionStatus(getState());
    // Android emits no change event when the limited selection changes.
    if (hasChanged || permissionStatus === 'limited') {
      dispatch(updateDevice({permissionStatus}));
      dispatch(incrementLibraryVersion());
    }
  };

export const requestLibraryPermission =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, {mediaLibrary}) => {
    await dispatch(runSystemSheet(() => mediaLibrary.requestPermission()));
    await dispatch(refreshPermissionStatus());
  };

/** Settings lists the permission only after the system has asked for it once. */
export const requestFullAccess =
  (): Thunk<Promise<void>> =>
  (dispatch, getState, {mediaLibrary}) =>
    selectPermissionStatus(getState()) === 'undetermined'
      ? dispatch(requestLibraryPermission())
      : mediaLibrary.openSystemSettings();

export const changeLimitedSelection =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, {mediaLibrary}) => {
    await dispatch(runSystemSheet(() => mediaLibrary.presentLimitedPicker()));
    await dispatch(refreshPermissionStatus());
  };

/** Limited access, an error and a media index rebuild also list no albums; none is a deletion. */
export const removeDeletedAlbums =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, {mediaLibrary}) => {
    const hasFullAccess = async () =>
      (await mediaLibrary.getPermissionStatus()) === 'granted';
    const selectedIds = selectProfiles(getState()).flatMap(
      profile => profile.albumIds,
    );
    if (selectedIds.length === 0 || !(await hasFullAccess())) {
      return;
    }
    const albums = await mediaLibrary.listAlbums().catch(() => []);
    if (albums.length === 0 || !(await hasFullAccess())) {
      return;
    }
    const existingIds = new Set(albums.map(album => album.id));
    const deletedIds = selectedIds.filter(id => !existingIds.has(id));
    if (deletedIds.length > 0) {
      dispatch(removeAlbumIds(deletedIds));
    }
  };
