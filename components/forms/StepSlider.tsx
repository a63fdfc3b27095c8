import Slider from '@react-native-community/slider';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {SIZES, useColors} from '../../helpers/theme';
import {Icon} from '../icons/Icon';
import {commonMessages} from '../messages';
import {Touchable} from '../Touchable';

interface StepSliderProps {
  label: string;
  valueText: string;
  range: {min: number; max: number};
  step?: number;
  value: number;
  onChange: (value: number) => void;
}

/** A slider between two buttons that move it by exactly one step. */
export const StepSlider = ({
  label,
  valueText,
  range,
  step = 1,
  value,
  onChange,
}: StepSliderProps) => {
  const {formatMessage} = useIntl();
  const colors = useColors();

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={formatMessage(commonMessages.decrease, {label})}
        disabled={value <= range.min}
        onPress={() => onChange(Math.max(range.min, value - step))}
        style={styles.stepButton}>
        <Icon name="minus-circle" />
      </Touchable>
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{text: valueText}}
        minimumValue={range.min}
        maximumValue={range.max}
        step={step}
        value={value}
        onValueChange={position => onChange(Math.round(position))}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.accent}
        tapToSeek
        style={styles.slider}
      />
      <Touchable
        aria-label={formatMessage(commonMessages.increase, {label})}
        disabled={value >= range.max}
        onPress={() => onChange(Math.min(range.max, value + step))}
        style={styles.stepButton}>
        <Icon name="plus-circle" />
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  stepButton: {padding: 13},
  slider: {flex: 1, height: SIZES.touchTarget},
});
