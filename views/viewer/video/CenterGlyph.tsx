import {StyleSheet} from 'react-native';
import {PlayGlyph} from '../../../components/icons/PlayGlyph';
import {FIXED_COLORS} from '../../../helpers/theme';
import {FadeIn} from '../Fade';
import {layoutStyles} from '../layout';

const SIZE = 84;

export const CenterGlyph = () => (
  <FadeIn style={[styles.circle, layoutStyles.centered]} testID="center-glyph">
    <PlayGlyph size={44} />
  </FadeIn>
);

const styles = StyleSheet.create({
  circle: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    backgroundColor: FIXED_COLORS.scrim,
  },
});
