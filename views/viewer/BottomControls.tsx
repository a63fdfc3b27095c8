import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FormColumn} from '../../components/FormColumn';
import {useWindowLayout} from '../../helpers/useWindowLayout';
import {ThumbnailStrip} from './strip/ThumbnailStrip';
import type {Pager} from './usePager';
import type {VideoController} from './video/useVideoController';
import {VideoControls} from './video/VideoControls';

const GAP = 12;

interface BottomControlsProps {
  pager: Pager;
  video: VideoController;
  showThumbnails: boolean;
}

export const BottomControls = ({
  pager,
  video,
  showThumbnails,
}: BottomControlsProps) => {
  const insets = useSafeAreaInsets();
  const {isPhoneLandscape} = useWindowLayout();
  const {playlist, index, entry, swipe} = pager;
  // In landscape, both rows together would cover a third of a phone's video.
  const isStripVisible =
    showThumbnails && !(video.isVisible && isPhoneLandscape);

  return (
    <View style={[styles.column, {bottom: insets.bottom + GAP}]}>
      {video.isVisible && (
        <FormColumn key={entry?.sequence}>
          <VideoControls video={video} />
        </FormColumn>
      )}
      {isStripVisible && (
        <ThumbnailStrip
          entries={playlist.entries}
          currentIndex={index}
          onSelect={swipe.scrollToIndex}
          onEndReached={() => playlist.loadThrough(playlist.entries.length)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: GAP,
    pointerEvents: 'box-none',
  },
});
