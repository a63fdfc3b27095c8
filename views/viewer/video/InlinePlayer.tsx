import {useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import Video, {type OnLoadData, type OnProgressData} from 'react-native-video';
import {layoutStyles} from '../layout';
import type {Playback} from '../usePlayback';

interface InlinePlayerProps {
  uri: string;
  playback: Playback;
  /** The first frame is on screen. Playback waits for it, so sound never precedes the picture. */
  isReady: boolean;
  isLooping: boolean;
  onReady: () => void;
  onError: () => void;
}

export const InlinePlayer = ({
  uri,
  playback: {video, slideshow, isSuspended},
  isReady,
  isLooping,
  onReady,
  onError,
}: InlinePlayerProps) => {
  const source = useMemo(() => ({uri}), [uri]);
  const lastPositionRef = useRef(0);

  const handleLoad = ({duration}: OnLoadData) => {
    video.setDurationSec(Number.isFinite(duration) ? Math.max(0, duration) : 0);
    video.restorePosition();
  };

  const handleProgress = ({currentTime}: OnProgressData) => {
    // A stalled player can keep reporting the same position.
    if (currentTime !== lastPositionRef.current) {
      lastPositionRef.current = currentTime;
      video.reportPosition(currentTime);
      slideshow.restartTimeout();
    }
  };

  // Both platforms also report the end of each loop.
  const handleEnd = () => {
    if (slideshow.isOn) {
      slideshow.finishSlide();
    } else if (!isLooping) {
      video.setIsPaused(true);
      video.seekToPosition(0);
    }
  };

  return (
    <View style={layoutStyles.passiveLayer}>
      <Video
        ref={video.playerRef}
        source={source}
        paused={!isReady || isSuspended || video.isPaused}
        muted={video.isMuted}
        repeat={isLooping}
        resizeMode="contain"
        controls={false}
        allowsExternalPlayback={false}
        enterPictureInPictureOnLeave={false}
        showNotificationControls={false}
        playInBackground={false}
        playWhenInactive={false}
        ignoreSilentSwitch="ignore"
        onLoad={handleLoad}
        onReadyForDisplay={onReady}
        onProgress={handleProgress}
        onEnd={handleEnd}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
};
