import {FlashList} from '@shopify/flash-list';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {AssetQuery, MediaItem} from '../../domain/media';
import {usePlaylist} from '../../helpers/playlist/usePlaylist';
import {useWindowLayout} from '../../helpers/useWindowLayout';
import {AppText} from '../AppText';
import {FormColumn} from '../FormColumn';
import {InactiveCover} from '../InactiveCover';
import {LibraryLoadState} from '../LibraryLoadState';
import {type GridMode, MediaCell} from './MediaCell';

const MAX_CELL_WIDTH = 150;

export interface GridContent {
  /** `query` and `isSkipped` must be memoised; see `usePlaylist`. */
  query: AssetQuery;
  isSkipped: (item: MediaItem) => boolean;
  instruction: string;
  emptyTitle: string;
  emptyBody: string;
}

interface MediaGridProps extends GridContent {
  mode: GridMode;
  isChecked: (item: MediaItem) => boolean;
  onToggle: (item: MediaItem) => void;
}

export const MediaGrid = ({
  query,
  isSkipped,
  instruction,
  emptyTitle,
  emptyBody,
  mode,
  isChecked,
  onToggle,
}: MediaGridProps) => {
  const {entries, status, loadThrough, retryLoad} = usePlaylist({
    query,
    isSkipped,
    isRandom: false,
  });
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowLayout();
  const columnCount = Math.ceil(width / MAX_CELL_WIDTH);
  const visibleCellCount =
    columnCount * Math.ceil((columnCount * height) / width);

  useEffect(() => {
    if (status === 'loading') {
      loadThrough(visibleCellCount);
    }
  }, [status, loadThrough, visibleCellCount]);

  const header = (
    <FormColumn style={styles.header}>
      <AppText variant="caption" color="textSecondary" isCentered>
        {instruction}
      </AppText>
    </FormColumn>
  );
  const loadState = (
    <FormColumn>
      <LibraryLoadState
        status={status}
        emptyTitle={emptyTitle}
        emptyBody={emptyBody}
        onRetry={retryLoad}
      />
    </FormColumn>
  );

  return (
    <View
      style={[
        styles.grid,
        {paddingLeft: insets.left, paddingRight: insets.right},
      ]}>
      <FlashList
        data={entries}
        numColumns={columnCount}
        keyExtractor={entry => entry.item.id}
        renderItem={({item: {item}}) => (
          <MediaCell
            item={item}
            mode={mode}
            isChecked={isChecked(item)}
            onToggle={onToggle}
          />
        )}
        onEndReached={() => loadThrough(entries.length + visibleCellCount)}
        onEndReachedThreshold={1.5}
        ListHeaderComponent={entries.length > 0 ? header : null}
        ListFooterComponent={
          entries.length === 0 || status === 'failed' ? loadState : null
        }
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={{paddingBottom: insets.bottom}}
      />
      <InactiveCover />
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {flex: 1},
  header: {paddingVertical: 12},
});
