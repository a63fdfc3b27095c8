import {useEffect} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {createThemedStyles, useThemedStyles} from '../../helpers/theme';
import {messages} from './messages';

const SHAKE_OFFSETS = [-12, 12, -8, 8, 0];

interface PinDotsProps {
  pinLength: number;
  enteredCount: number;
  /** The dots shake each time this increases. Reanimated skips that under Reduce Motion. */
  rejectionCount: number;
}

export const PinDots = ({
  pinLength,
  enteredCount,
  rejectionCount,
}: PinDotsProps) => {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles(themedStyles);
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));

  useEffect(() => {
    if (rejectionCount > 0) {
      offset.set(
        withSequence(...SHAKE_OFFSETS.map(x => withTiming(x, {duration: 60}))),
      );
    }
  }, [rejectionCount, offset]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={formatMessage(messages.progress, {enteredCount, pinLength})}
      style={[styles.row, shakeStyle]}>
      {Array.from({length: pinLength}, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < enteredCount && styles.filledDot]}
        />
      ))}
    </Animated.View>
  );
};

const themedStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', gap: 16, paddingVertical: 8},
  dot: {
    width: 16,
    height: 16,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.textSecondary,
  },
  filledDot: {borderColor: colors.accent, backgroundColor: colors.accent},
}));
