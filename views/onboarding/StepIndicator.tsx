import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {createThemedStyles, useThemedStyles} from '../../helpers/theme';
import {messages} from './messages';

const STEP_NUMBERS = [1, 2, 3];

export const StepIndicator = ({stepNumber}: {stepNumber: number}) => {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles(themedStyles);

  return (
    <View
      accessible
      role="img"
      aria-label={formatMessage(messages.progress, {
        stepNumber,
        stepCount: STEP_NUMBERS.length,
      })}
      style={styles.row}>
      {STEP_NUMBERS.map(number => (
        <View
          key={number}
          style={[styles.dot, number === stepNumber && styles.currentDot]}
        />
      ))}
    </View>
  );
};

const themedStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 8,
    paddingBottom: 8,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: 4,
    opacity: 0.3,
    backgroundColor: colors.accent,
  },
  currentDot: {width: 24, opacity: 1},
}));
