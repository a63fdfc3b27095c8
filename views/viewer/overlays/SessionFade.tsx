import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {NightSky} from '../../../components/illustrations/NightSky';
import {TICK_INTERVAL_MS} from '../../../services/clock';
import {useServices} from '../../../services/services';
import {addFadeListener} from '../fadeProgress';

const TICK_TIMING = {
  duration: TICK_INTERVAL_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/** Fades the picture into the background of "Time's up", and blocks touches meanwhile. */
export const SessionFade = ({startMs}: {startMs: number}) => {
  const {clock} = useServices();
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.value}));

  useEffect(
    () =>
      addFadeListener(clock, startMs, progress =>
        opacity.set(withTiming(progress, TICK_TIMING)),
      ),
    [clock, startMs, opacity],
  );

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, animatedStyle]}
      testID="session-fade">
      <NightSky />
    </Animated.View>
  );
};
