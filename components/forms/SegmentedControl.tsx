import {View} from 'react-native';
import {createThemedStyles, SIZES, useThemedStyles} from '../../helpers/theme';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';

export interface ChoiceProps<Value> {
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

export const SegmentedControl = <Value extends string | number>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: ChoiceProps<Value> & {label: string}) => {
  const styles = useThemedStyles(themedStyles);
  const minWidth = `${Math.floor(99 / options.length)}%` as const;

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          aria-label={getOptionLabel(option)}
          onPress={() => onChange(option)}
          style={[styles.segment, {minWidth}]}>
          <View style={[styles.fill, option === value && styles.selectedFill]}>
            <AppText
              variant="label"
              color={option === value ? 'onAccent' : 'textPrimary'}
              isCentered>
              {getOptionLabel(option)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
};

const themedStyles = createThemedStyles(colors => ({
  // With large text the segments wrap instead of clipping their labels.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: 24,
    backgroundColor: colors.accentContainer,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    padding: 4,
  },
  fill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: 20,
    overflow: 'hidden',
  },
  selectedFill: {backgroundColor: colors.accent},
}));
