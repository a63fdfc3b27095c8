import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {PROFILE_COLORS} from '../../domain/profile';
import {createThemedStyles, SIZES, useThemedStyles} from '../../helpers/theme';
import {Icon} from '../icons/Icon';
import {Touchable} from '../Touchable';
import {messages} from './messages';

interface ColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export const ColorPicker = ({value, onChange}: ColorPickerProps) => {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles(themedStyles);

  return (
    <View
      role="radiogroup"
      aria-label={formatMessage(messages.color)}
      style={styles.row}>
      {PROFILE_COLORS.map((color, index) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={formatMessage(messages.colorName, {index})}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          scalesOnPress
          style={[styles.ring, color === value && styles.selectedRing]}>
          <View style={[styles.swatch, {backgroundColor: color}]}>
            {color === value && <Icon name="check" color="white" size={18} />}
          </View>
        </Touchable>
      ))}
    </View>
  );
};

const themedStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', justifyContent: 'space-evenly'},
  ring: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    padding: 2,
    borderWidth: 2,
    borderRadius: 24,
    borderColor: colors.surface,
  },
  selectedRing: {borderColor: colors.textPrimary},
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
  },
}));
