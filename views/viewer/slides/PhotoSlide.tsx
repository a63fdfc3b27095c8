import {useCallback, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {SnapbackZoom} from 'react-native-zoom-toolkit';
import {Fade, FADE_MS} from '../Fade';
import {layoutStyles} from '../layout';
import {LoadingIndicator} from '../LoadingIndicator';
import {SlideImage} from './SlideImage';
import {SlidePlaceholder} from './SlidePlaceholder';
import type {SlideProps} from './slideProps';
import {useSlideStatus} from './useSlideStatus';

const RESIZE_MODES = {fit: 'contain', fill: 'cover'} as const;
// A recognised long press would cancel the swipe of a finger that rested first.
const UNREACHABLE_DURATION_MS = 86_400_000;

export const PhotoSlide = ({item, settings, playback}: SlideProps) => {
  const {width, height} = useSafeAreaFrame();
  const [loadedWidth, setLoadedWidth] = useState<number | null>(null);
  const handleLoad = useCallback(() => setLoadedWidth(width), [width]);
  const isLoaded = loadedWidth === width;
  const {status, handleError} = useSlideStatus(
    isLoaded ? 'visible' : 'loading',
    playback,
  );
  const resizeMode = RESIZE_MODES[settings.photoFit];

  if (status === 'failed') {
    return <SlidePlaceholder status={status} />;
  }
  return (
    // The zoom and the image keep the size of their first layout, so a rotation remounts them.
    <SnapbackZoom
      key={width}
      longPressDuration={UNREACHABLE_DURATION_MS}
      onPinchStart={playback?.slideshow.restartTimeout}
      onPinchEnd={playback?.slideshow.restartTimeout}>
      <View style={{width, height}} collapsable={false}>
        {!isLoaded && playback && <LoadingIndicator />}
        <Fade
          isVisible={!isLoaded}
          delayMs={FADE_MS}
          style={layoutStyles.passiveLayer}>
          <SlideImage uri={item.thumbnailUri} resizeMode={resizeMode} />
        </Fade>
        <Fade isVisible={isLoaded} style={layoutStyles.passiveLayer}>
          <SlideImage
            uri={item.uri}
            resizeMode={resizeMode}
            onLoad={handleLoad}
            onError={handleError}
            testID="slide-photo"
          />
        </Fade>
      </View>
    </SnapbackZoom>
  );
};
