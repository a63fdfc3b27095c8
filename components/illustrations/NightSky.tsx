import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {FIXED_COLORS, THEME_COLORS} from '../../helpers/theme';

const STAR_PATH =
  'M12 1l3.2 7.2 7.8.8-5.8 5.3 1.6 7.7-6.8-3.9L5.2 22l1.6-7.7L1 9l7.8-.8z';

// The middle and the lower half stay clear for the owl and its text.
const STARS = [
  {left: '10%', top: '15%', size: 8, opacity: 0.4},
  {left: '33%', top: '7%', size: 7, opacity: 0.35},
  {left: '83%', top: '10%', size: 13, opacity: 0.6},
  {left: '72%', top: '20%', size: 18, opacity: 0.85},
  {left: '19%', top: '27%', size: 8, opacity: 0.4},
  {left: '90%', top: '35%', size: 12, opacity: 0.55},
  {left: '8%', top: '42%', size: 17, opacity: 0.8},
] as const;

/** A background that fills its parent. */
export const NightSky = () => (
  <View style={[StyleSheet.absoluteFill, styles.sky]} aria-hidden>
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 1 1"
      preserveAspectRatio="none">
      <Defs>
        <LinearGradient id="sky" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={THEME_COLORS.dark.accentContainer} />
          <Stop offset={0.8} stopColor={THEME_COLORS.dark.background} />
        </LinearGradient>
      </Defs>
      <Rect width={1} height={1} fill="url(#sky)" />
    </Svg>
    {STARS.map(({size, ...placement}) => (
      <View key={placement.left} style={[styles.star, placement]}>
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path d={STAR_PATH} fill={FIXED_COLORS.plusBadge} />
        </Svg>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  sky: {backgroundColor: THEME_COLORS.dark.background},
  star: {position: 'absolute'},
});
