import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {FormColumn} from '../../components/FormColumn';
import {LibraryLoadState} from '../../components/LibraryLoadState';
import {SIZES} from '../../helpers/theme';
import {useAlbums} from '../../helpers/useLibraryData';
import {selectPermissionStatus} from '../../store/device';
import {useStoreSelector} from '../../store/hooks';
import {AlbumListHeader} from './AlbumListHeader';
import {AlbumRow} from './AlbumRow';
import {messages} from './messages';

interface AlbumListProps {
  /** Null selects "All photos". */
  selectedIds: string[] | null;
  onSelectAll: () => void;
  onToggleAlbum: (albumId: string) => void;
}

export const AlbumList = ({
  selectedIds,
  onSelectAll,
  onToggleAlbum,
}: AlbumListProps) => {
  const {formatMessage} = useIntl();
  const hasFullAccess = useStoreSelector(selectPermissionStatus) === 'granted';
  const {data: allAlbums, status, retryLoad} = useAlbums();
  const albums = useMemo(
    () =>
      (allAlbums ?? []).filter(
        album => album.count > 0 || selectedIds?.includes(album.id),
      ),
    [allAlbums, selectedIds],
  );

  const emptyState = (
    <FormColumn>
      <LibraryLoadState
        status={status}
        emptyTitle={formatMessage(messages.emptyTitle)}
        emptyBody={formatMessage(messages.emptyBody)}
        onRetry={retryLoad}
      />
    </FormColumn>
  );

  return (
    <FlashList
      data={albums}
      keyExtractor={album => album.id}
      renderItem={({item: album, index}) => (
        <AlbumRow
          album={album}
          isChecked={selectedIds?.includes(album.id) ?? false}
          isFirst={index === 0}
          isLast={index === albums.length - 1}
          onPress={() => onToggleAlbum(album.id)}
        />
      )}
      ListHeaderComponent={
        <AlbumListHeader
          isAllSelected={selectedIds === null}
          hasAlbums={albums.length > 0}
          onSelectAll={onSelectAll}
        />
      }
      // Without full access, the header explains why there are no albums.
      ListEmptyComponent={hasFullAccess ? emptyState : null}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: {paddingVertical: SIZES.screenMargin},
});
