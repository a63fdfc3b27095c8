import {useEffect, useState} from 'react';
import type {EffectiveSettings} from '../../domain/effectiveSettings';
import type {SlideStatus} from '../../domain/slideshow';
import {useServices} from '../../services/services';
import type {Pager} from './usePager';
import {useSlideshow} from './useSlideshow';
import {useVideoController} from './video/useVideoController';

interface PlaybackOptions {
  settings: EffectiveSettings;
  pager: Pager;
  /** The media is out of view: nothing plays, advances or downloads. */
  isSuspended: boolean;
  /** The monotonic time at which the session's fade began; null outside the fade. */
  fadeStartMs: number | null;
}

export type Playback = ReturnType<typeof usePlayback>;

/** The state that the current slide shares with the controls above it. */
export const usePlayback = ({
  settings,
  pager,
  isSuspended,
  fadeStartMs,
}: PlaybackOptions) => {
  const {keepAwake} = useServices();
  const [isSlideshowOn, setIsSlideshowOn] = useState(settings.slideshowEnabled);
  const [slideStatus, setSlideStatus] = useState<SlideStatus>('loading');
  const video = useVideoController({
    entry: pager.entry,
    slideStatus,
    startMuted: settings.startMuted,
    fadeStartMs,
  });

  const isPlaying =
    pager.entry !== undefined && !isSuspended && !video.isPaused;
  const slideshow = useSlideshow({
    pager,
    slideStatus,
    intervalSec: settings.slideshowIntervalSec,
    isRunning: isPlaying && isSlideshowOn && fadeStartMs === null,
  });

  const shouldKeepAwake = isPlaying && (isSlideshowOn || video.isVisible);
  useEffect(() => {
    if (!shouldKeepAwake) {
      return;
    }
    keepAwake.setEnabled(true);
    return () => keepAwake.setEnabled(false);
  }, [keepAwake, shouldKeepAwake]);

  // A paused video holds the slideshow, so its button offers to start it.
  const isSlideshowPaused = !isSlideshowOn || video.isPaused;
  const toggleSlideshow = () => {
    setIsSlideshowOn(isSlideshowPaused);
    if (isSlideshowPaused) {
      video.setIsPaused(false);
    }
  };

  return {
    isSuspended,
    video,
    slideshow: {
      ...slideshow,
      isOn: isSlideshowOn,
      isPaused: isSlideshowPaused,
      toggleSlideshow,
    },
    setSlideStatus,
    updateItem: pager.playlist.updateItem,
  };
};
