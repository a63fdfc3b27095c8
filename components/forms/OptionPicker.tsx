import {Picker} from '@react-native-picker/picker';
import {View} from 'react-native';
import {
  createThemedStyles,
  FONTS,
  useColors,
  useThemedStyles,
} from '../../helpers/theme';
import {useStoreDispatch} from '../../store/hooks';
import {recordGateInput} from '../../store/thunks/gate';
import type {ChoiceProps} from './SegmentedControl';

/** The platform's picker: a wheel on iOS and a drop-down menu on Android. */
export const OptionPicker = ({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: ChoiceProps<number> & {label: string}) => {
  const dispatch = useStoreDispatch();
  const colors = useColors();
  const styles = useThemedStyles(themedStyles);

  const selectOption = (index: number) => {
    // Android's menu is a separate window whose touches the screen does not receive.
    dispatch(recordGateInput());
    onChange(options[index] ?? value);
  };

  return (
    <View style={styles.frame}>
      <Picker
        accessibilityLabel={label}
        mode="dropdown"
        selectedValue={value}
        onValueChange={(_value, index) => selectOption(index)}
        dropdownIconColor={colors.textPrimary}
        style={styles.picker}
        itemStyle={styles.wheelItem}>
        {options.map(option => (
          <Picker.Item
            key={option}
            value={option}
            label={getOptionLabel(option)}
          />
        ))}
      </Picker>
    </View>
  );
};

const themedStyles = createThemedStyles(colors => ({
  picker: {color: colors.textPrimary},
  wheelItem: {
    height: 160,
    color: colors.textPrimary,
    fontFamily: FONTS.bold,
    fontSize: 20,
  },
  frame: {
    borderRadius: 16,
    overflow: 'hidden',
    backgroundColor: colors.accentContainer,
  },
}));
