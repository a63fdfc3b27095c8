import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useCallback, useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {getEntryKey, type PlaylistEntry} from '../../../domain/playlist';
import {FadeIn} from '../Fade';
import {Thumbnail, THUMBNAIL_CELL} from './Thumbnail';

const FREE_CONTENT_POSITION = {disabled: true};

interface ThumbnailStripProps {
  entries: PlaylistEntry[];
  currentIndex: number;
  onSelect: (index: number) => void;
  onEndReached: () => void;
}

/** Keeps the current item's thumbnail in the middle of the screen. */
export const ThumbnailStrip = ({
  entries,
  currentIndex,
  onSelect,
  onEndReached,
}: ThumbnailStripProps) => {
  const {width} = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<PlaylistEntry>>(null);
  const contentWidthRef = useRef(0);

  const centerCurrentItem = useCallback(
    (animated: boolean) =>
      listRef.current?.scrollToOffset({
        offset: currentIndex * THUMBNAIL_CELL.width,
        animated,
      }),
    [currentIndex],
  );

  useEffect(() => {
    centerCurrentItem(!isMotionReduced);
  }, [centerCurrentItem, isMotionReduced, width]);

  // Any other growth comes from scrolling the strip, which must not jump back.
  const handleContentSizeChange = (contentWidth: number) => {
    const wasOutOfRange =
      contentWidthRef.current < currentIndex * THUMBNAIL_CELL.width + width - 1;
    contentWidthRef.current = contentWidth;
    if (wasOutOfRange) {
      centerCurrentItem(false);
    }
  };

  return (
    <FadeIn style={styles.strip} testID="strip">
      <FlashList
        ref={listRef}
        horizontal
        data={entries}
        keyExtractor={getEntryKey}
        renderItem={({item: entry, index}) => (
          <Thumbnail
            item={entry.item}
            index={index}
            isCurrent={index === currentIndex}
            onSelect={onSelect}
          />
        )}
        // On Android, a plain ScrollView passes its touches on to the swipe beneath it.
        renderScrollComponent={ScrollView}
        maintainVisibleContentPosition={FREE_CONTENT_POSITION}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{
          paddingHorizontal: (width - THUMBNAIL_CELL.width) / 2,
        }}
        onLoad={() => centerCurrentItem(false)}
        onContentSizeChange={handleContentSizeChange}
        onEndReached={onEndReached}
      />
    </FadeIn>
  );
};

const styles = StyleSheet.create({strip: {height: THUMBNAIL_CELL.height}});
