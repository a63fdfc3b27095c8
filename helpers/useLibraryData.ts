import {useCallback} from 'react';
import {useServices} from '../services/services';
import {selectLibraryVersion} from '../store/device';
import {useStoreSelector} from '../store/hooks';
import {type DataLoader, useAsyncData} from './useAsyncData';

/** `useAsyncData` that loads again whenever the photo library changes. */
export const useLibraryData = <Data>(loadData: DataLoader<Data>) =>
  useAsyncData(loadData, useStoreSelector(selectLibraryVersion));

export const useAlbums = () => {
  const {mediaLibrary} = useServices();
  return useLibraryData(
    useCallback(() => mediaLibrary.listAlbums(), [mediaLibrary]),
  );
};
