import {useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '../../../services/services';
import {useStoreDispatch} from '../../../store/hooks';
import {openGate} from '../../../store/thunks/gate';
import {FadeIn} from '../Fade';
import {CORNER_SIZE, layoutStyles} from '../layout';
import {messages} from '../messages';
import {ProgressRing} from '../ProgressRing';

// A child's stray tap does not reveal the corner.
const RING_DELAY_MS = 500;
const MAX_DRIFT_DISTANCE = 48;
const ACTIVATE_ACTIONS = [{name: 'activate'}];

const openExitGate = () => openGate({type: 'exitViewer'});

/** The invisible corner whose hold opens the PIN gate. A screen reader activates it as a button. */
export const ExitHoldArea = ({holdSeconds}: {holdSeconds: number}) => {
  const {formatMessage} = useIntl();
  const {haptics} = useServices();
  const {top, left} = useSafeAreaInsets();
  const dispatch = useStoreDispatch();
  const progress = useSharedValue(0);
  const [isHeld, setIsHeld] = useState(false);
  const holdMs = holdSeconds * 1000;

  const gesture = useMemo(
    () =>
      Gesture.LongPress()
        .withTestId('exit-hold')
        .minDuration(holdMs)
        .maxDistance(MAX_DRIFT_DISTANCE)
        .shouldCancelWhenOutside(false)
        .runOnJS(true)
        .onBegin(() => {
          setIsHeld(true);
          progress.set(
            withTiming(1, {
              duration: holdMs,
              easing: Easing.linear,
              // The ring reports progress; Reduce Motion would fill it at once.
              reduceMotion: ReduceMotion.Never,
            }),
          );
        })
        .onStart(() => {
          setIsHeld(false);
          haptics.playEffect('success');
          dispatch(openExitGate());
        })
        .onFinalize(() => {
          setIsHeld(false);
          progress.set(0);
        }),
    [holdMs, progress, haptics, dispatch],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={formatMessage(messages.exit)}
        accessibilityActions={ACTIVATE_ACTIONS}
        onAccessibilityAction={() => dispatch(openExitGate())}
        onAccessibilityTap={() => dispatch(openExitGate())}
        collapsable={false}
        style={[styles.area, {paddingTop: top, paddingLeft: left}]}
        testID="exit-hold-area">
        <View style={[styles.corner, layoutStyles.centered]}>
          {isHeld && (
            <FadeIn delayMs={RING_DELAY_MS} testID="exit-ring">
              <ProgressRing icon="lock" progress={progress} />
            </FadeIn>
          )}
        </View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  area: {position: 'absolute', top: 0, left: 0},
  corner: {width: CORNER_SIZE, height: CORNER_SIZE, pointerEvents: 'none'},
});
