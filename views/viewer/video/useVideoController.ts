import {useEffect, useLayoutEffect, useRef, useState} from 'react';
import type {VideoRef} from 'react-native-video';
import type {PlaylistEntry} from '../../../domain/playlist';
import type {SlideStatus} from '../../../domain/slideshow';
import {createEmitter} from '../../../services/emitter';
import {useServices} from '../../../services/services';
import {addFadeListener} from '../fadeProgress';
import {useEntryFlag} from '../useEntryFlag';

interface VideoControllerOptions {
  entry: PlaylistEntry | undefined;
  slideStatus: SlideStatus;
  startMuted: boolean;
  fadeStartMs: number | null;
}

export type VideoController = ReturnType<typeof useVideoController>;

/** Connects the player in the current slide to the control bar above the carousel. */
export const useVideoController = ({
  entry,
  slideStatus,
  startMuted,
  fadeStartMs,
}: VideoControllerOptions) => {
  const {clock} = useServices();
  const playerRef = useRef<VideoRef>(null);
  // An emitter instead of state, so progress re-renders only the scrubber.
  const [positions] = useState(() => createEmitter<number>());
  const [durationSec, setDurationSec] = useState(0);
  const [isMuted, setIsMuted] = useState(startMuted);
  const [isPaused, setIsPaused] = useEntryFlag(entry?.sequence);
  const positionSecRef = useRef(0);

  useLayoutEffect(() => {
    positionSecRef.current = 0;
    return positions.addListener(positionSec => {
      positionSecRef.current = positionSec;
    });
  }, [positions, entry?.sequence]);

  useEffect(() => {
    // On Android, setting the volume makes a muted player audible.
    if (fadeStartMs === null || isMuted) {
      return;
    }
    return addFadeListener(clock, fadeStartMs, progress =>
      playerRef.current?.setVolume(1 - progress),
    );
  }, [clock, fadeStartMs, isMuted]);

  return {
    playerRef,
    isVisible: entry?.item.type === 'video' && slideStatus === 'visible',
    isPaused,
    isMuted,
    /** As measured by the player; the library's value can be 0. */
    durationSec,
    setDurationSec,
    setIsPaused,
    togglePaused: () => setIsPaused(!isPaused),
    toggleMuted: () => setIsMuted(!isMuted),
    reportPosition: positions.emit,
    addPositionListener: positions.addListener,
    /** The player is unmounted while time is up; an extension continues where it stopped. */
    restorePosition: () => {
      if (positionSecRef.current > 0) {
        playerRef.current?.seek(positionSecRef.current);
      }
    },
    seekToPosition: (positionSec: number) => {
      playerRef.current?.seek(positionSec);
      positions.emit(positionSec);
    },
  };
};
