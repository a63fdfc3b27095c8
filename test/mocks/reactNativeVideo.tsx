import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {View} from 'react-native';

const VIDEO_DURATION_SEC = 8;
const PROGRESS_INTERVAL_SEC = 0.25;

/**
 * Plays on Jest's timers. A URI that contains `corrupt` fails to load, and one
 * that contains `stalled` never passes its first second.
 */
export const MockVideo = ({ref, ...props}) => {
  const {uri} = props.source;
  const [volume, setVolume] = useState(1);
  const positionRef = useRef(0);
  const propsRef = useRef(props);
  propsRef.current = props;

  useImperativeHandle(ref, () => ({
    setVolume,
    seek: positionSec => {
      positionRef.current = positionSec;
    },
  }));

  useEffect(() => {
    const {onError, onLoad, onReadyForDisplay} = propsRef.current;
    if (uri.includes('corrupt')) {
      onError({error: {errorString: `Cannot decode uri=${uri}`}});
    } else {
      onLoad({duration: VIDEO_DURATION_SEC});
      onReadyForDisplay();
    }
  }, [uri]);

  useEffect(() => {
    const lastPositionSec = uri.includes('stalled') ? 1 : VIDEO_DURATION_SEC;
    const intervalId = setInterval(() => {
      const {paused, repeat, onProgress, onEnd} = propsRef.current;
      if (paused || positionRef.current === VIDEO_DURATION_SEC) {
        return;
      }
      const currentTime = Math.min(
        positionRef.current + PROGRESS_INTERVAL_SEC,
        lastPositionSec,
      );
      const hasEnded = currentTime === VIDEO_DURATION_SEC;
      positionRef.current = hasEnded && repeat ? 0 : currentTime;
      onProgress({currentTime});
      if (hasEnded) {
        onEnd();
      }
    }, PROGRESS_INTERVAL_SEC * 1000);
    return () => clearInterval(intervalId);
  }, [uri]);

  return <View {...props} volume={volume} testID="video-player" />;
};
