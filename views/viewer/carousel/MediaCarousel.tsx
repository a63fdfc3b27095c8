import {useEffect, useMemo} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {
  Carousel,
  type CarouselPanGesture,
} from 'react-native-reanimated-carousel';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import type {EffectiveSettings} from '../../../domain/effectiveSettings';
import {getEntryKey} from '../../../domain/playlist';
import {layoutStyles} from '../layout';
import {MediaSlide} from '../slides/MediaSlide';
import type {Pager} from '../usePager';
import type {Playback} from '../usePlayback';
import {PageAdjuster} from './PageAdjuster';

// The current slide and two on each side.
const RENDER_WINDOW_SIZE = 3;
const UNREACHABLE_DISTANCE = 100_000;

/** The carousel ignores `scrollEnabled={false}` at mount. */
const disableBuiltInPan = (pan: CarouselPanGesture) => {
  pan.minDistance(UNREACHABLE_DISTANCE);
};

interface MediaCarouselProps {
  pager: Pager;
  playback: Playback;
  settings: EffectiveSettings;
  /** While false, only the current slide is mounted. */
  isPreloading: boolean;
}

export const MediaCarousel = ({
  pager,
  playback,
  settings,
  isPreloading,
}: MediaCarouselProps) => {
  const {width, height} = useSafeAreaFrame();
  const size = useMemo(() => ({width, height}), [width, height]);
  const {gesture, scrollOffset, cancelSwipe} = pager.swipe;

  // A gesture that is detached during a touch reports no release.
  useEffect(() => cancelSwipe, [cancelSwipe]);

  return (
    <GestureDetector gesture={gesture}>
      <View style={layoutStyles.fill} collapsable={false}>
        <PageAdjuster pager={pager} />
        <Carousel
          data={pager.playlist.entries}
          keyExtractor={getEntryKey}
          defaultIndex={pager.index}
          renderWindowSize={isPreloading ? RENDER_WINDOW_SIZE : 1}
          scrollEnabled={false}
          onConfigurePanGesture={disableBuiltInPan}
          scrollOffsetValue={scrollOffset}
          itemSize={width}
          style={size}
          renderItem={({item: entry}) => (
            // The carousel gives this element a new `onLayout` on every render.
            <View style={layoutStyles.fill}>
              <MediaSlide
                item={entry.item}
                settings={settings}
                playback={entry === pager.entry ? playback : null}
              />
            </View>
          )}
        />
      </View>
    </GestureDetector>
  );
};
