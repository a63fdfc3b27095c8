import {useEffect, useMemo, useSyncExternalStore} from 'react';
import {useServices} from '../../services/services';
import {selectLibraryVersion} from '../../store/device';
import {useStoreSelector} from '../../store/hooks';
import {createPlaylistLoader, type PlaylistOptions} from './playlistLoader';

/**
 * Loads the first page and follows library changes. A new `query` or
 * `isSkipped` starts a new playlist, so the caller memoises both. The returned
 * functions are stable for the life of a playlist.
 */
export const usePlaylist = ({query, isRandom, isSkipped}: PlaylistOptions) => {
  const {mediaLibrary} = useServices();
  const libraryVersion = useStoreSelector(selectLibraryVersion);
  const loader = useMemo(
    () => createPlaylistLoader(mediaLibrary, {query, isRandom, isSkipped}),
    [mediaLibrary, query, isRandom, isSkipped],
  );

  // Precedes `open`, so the first snapshot does not count as stale.
  useEffect(() => loader.handleLibraryChange(), [loader, libraryVersion]);

  useEffect(() => {
    loader.open();
    return loader.close;
  }, [loader]);

  const state = useSyncExternalStore(loader.addChangeListener, loader.getState);
  return {...state, ...loader.actions};
};
