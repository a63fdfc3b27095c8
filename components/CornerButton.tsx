import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIZES} from '../helpers/theme';
import {Icon, type IconName} from './icons/Icon';
import {Touchable} from './Touchable';

interface CornerButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Close or Back for a screen without a top bar. */
export const CornerButton = ({icon, label, onPress}: CornerButtonProps) => {
  const {top, left} = useSafeAreaInsets();

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, {top, left}]}>
      <Icon name={icon} color="textPrimary" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    margin: 8,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
