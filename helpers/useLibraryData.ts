import {useCallback} from 'react';
import {useIntl} from 'react-intl';
import {useServices} from '../services/services';
import {selectLibraryVersion} from '../store/device';
import {useStoreSelector} from '../store/hooks';
import {type DataLoader, useAsyncData} from './useAsyncData';

/** `useAsyncData` that loads again whenever the photo library changes. */
export const useLibraryData = <Data>(loadData: DataLoader<Data>) =>
  useAsyncData(loadData, useStoreSelector(selectLibraryVersion));

/** Sorted by title. */
export const useAlbums = () => {
  const {mediaLibrary} = useServices();
  const {locale} = useIntl();

  const loadAlbums = useCallback(async () => {
    const collator = new Intl.Collator(locale, {numeric: true});
    const albums = await mediaLibrary.listAlbums();
    return albums.sort((first, second) =>
      collator.compare(first.title, second.title),
    );
  }, [mediaLibrary, locale]);

  return useLibraryData(loadAlbums);
};
