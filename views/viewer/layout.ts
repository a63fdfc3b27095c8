import {StyleSheet} from 'react-native';
import {FIXED_COLORS} from '../../helpers/theme';

/** The touch target of every control that a child uses. */
export const CONTROL_SIZE = 56;
/** The side of the exit hold area, and the height of the row beside it. */
export const CORNER_SIZE = 104;

export const layoutStyles = StyleSheet.create({
  fill: {flex: 1},
  centered: {alignItems: 'center', justifyContent: 'center'},
  /** Covers its parent and lets every touch through. */
  passiveLayer: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  /** Sets a control apart from any photo, and from black. */
  scrim: {
    backgroundColor: FIXED_COLORS.scrim,
    borderWidth: 1,
    borderColor: FIXED_COLORS.translucentControl,
  },
});
