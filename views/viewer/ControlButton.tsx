import {StyleSheet} from 'react-native';
import {Touchable, type TouchableProps} from '../../components/Touchable';
import {CONTROL_SIZE, layoutStyles} from './layout';

/** A round icon button, sized for a child's finger. */
export const ControlButton = ({
  label,
  style,
  ...touchableProps
}: TouchableProps & {label: string}) => (
  <Touchable
    aria-label={label}
    scalesOnPress
    style={[styles.button, layoutStyles.centered, style]}
    {...touchableProps}
  />
);

const styles = StyleSheet.create({
  button: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    borderRadius: CONTROL_SIZE / 2,
  },
});
