import {StyleSheet, View} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedProps,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {Icon, type IconName} from '../../components/icons/Icon';
import {FIXED_COLORS} from '../../helpers/theme';
import {layoutStyles} from './layout';

const SIZE = 96;
const STROKE_WIDTH = 6;
const CIRCLE = {cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE_WIDTH) / 2};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  icon: IconName;
  /** From 0 to 1. */
  progress: SharedValue<number>;
}

export const ProgressRing = ({icon, progress}: ProgressRingProps) => {
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.value),
  }));

  return (
    <View>
      <View style={styles.startAtTop}>
        <Svg width={SIZE} height={SIZE}>
          <Circle
            {...CIRCLE}
            fill={FIXED_COLORS.scrim}
            stroke={FIXED_COLORS.translucentControl}
            strokeWidth={STROKE_WIDTH}
          />
          <AnimatedCircle
            {...CIRCLE}
            fill="none"
            stroke={FIXED_COLORS.highlight}
            strokeWidth={STROKE_WIDTH}
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <View style={[layoutStyles.passiveLayer, layoutStyles.centered]}>
        <Icon name={icon} color="white" size={32} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  startAtTop: {transform: [{rotate: '-90deg'}]},
});
