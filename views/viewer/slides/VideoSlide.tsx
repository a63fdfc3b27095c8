import {useState} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {Fade, FADE_MS} from '../Fade';
import {layoutStyles} from '../layout';
import {LoadingIndicator} from '../LoadingIndicator';
import {CenterGlyph} from '../video/CenterGlyph';
import {InlinePlayer} from '../video/InlinePlayer';
import {SlideImage} from './SlideImage';
import {SlidePlaceholder} from './SlidePlaceholder';
import type {SlideProps} from './slideProps';
import {useSlideStatus} from './useSlideStatus';

/** Only the current slide mounts a player; the others show their thumbnail. */
export const VideoSlide = ({item, settings, playback}: SlideProps) => {
  const [isReady, setIsReady] = useState(false);
  if (isReady && playback === null) {
    setIsReady(false);
  }
  const {status, handleError} = useSlideStatus(
    isReady ? 'visible' : 'loading',
    playback,
  );

  if (status === 'failed') {
    return <SlidePlaceholder status={status} />;
  }
  return (
    <>
      {playback && (
        <InlinePlayer
          uri={item.uri}
          playback={playback}
          isReady={isReady}
          isLooping={settings.quietMode && !playback.slideshow.isOn}
          onReady={() => setIsReady(true)}
          onError={handleError}
        />
      )}
      {/* Above the player, whose surface is black on Android until its first frame. */}
      <Fade
        isVisible={!isReady}
        durationMs={isReady ? FADE_MS : 0}
        style={layoutStyles.passiveLayer}>
        <SlideImage uri={item.thumbnailUri} />
      </Fade>
      {playback && !isReady && <LoadingIndicator />}
      {playback && isReady && !settings.quietMode && (
        // A screen reader uses the control bar's button.
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={playback.video.togglePaused}
          style={[StyleSheet.absoluteFill, layoutStyles.centered]}
          testID="video-surface">
          {playback.video.isPaused && <CenterGlyph />}
        </Pressable>
      )}
    </>
  );
};
