import type {ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useStoreDispatch} from '../store/hooks';
import {recordGateInput} from '../store/thunks/gate';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  onPress: () => void;
  scalesOnPress?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: press feedback, the disabled look and a default role. */
export const Touchable = ({
  onPress,
  scalesOnPress = false,
  style,
  ...pressableProps
}: TouchableProps) => {
  const dispatch = useStoreDispatch();
  const isMotionReduced = useReducedMotion();

  const handlePress = () => {
    // A screen reader activates a control without a touch event.
    if (dispatch(recordGateInput())) {
      onPress();
    }
  };

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        pressed && scalesOnPress && !isMotionReduced && styles.scaled,
        pressableProps.disabled &&
          !pressableProps['aria-busy'] &&
          styles.disabled,
      ]}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  pressed: {opacity: 0.7},
  scaled: {transform: [{scale: 0.96}]},
  disabled: {opacity: 0.4},
});
