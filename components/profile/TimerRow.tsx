import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {createThemedStyles, useThemedStyles} from '../../helpers/theme';
import type {RowContent} from '../forms/RowLayout';
import {StepSlider} from '../forms/StepSlider';
import {SwitchRow} from '../forms/SwitchRow';
import {commonMessages} from '../messages';

interface TimerRowProps extends Pick<RowContent, 'icon' | 'title'> {
  range: {min: number; max: number};
  step?: number;
  /** The duration when the timer is switched on. */
  initialMinutes: number;
  minutes: number | null;
  onChange: (minutes: number | null) => void;
}

export const TimerRow = ({
  icon,
  title,
  range,
  step,
  initialMinutes,
  minutes,
  onChange,
}: TimerRowProps) => {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles(themedStyles);
  const durationText =
    minutes === null
      ? formatMessage(commonMessages.off)
      : formatMessage(commonMessages.minutes, {count: minutes});

  return (
    <View style={styles.row}>
      <SwitchRow
        icon={icon}
        title={title}
        description={durationText}
        value={minutes !== null}
        onChange={isOn => onChange(isOn ? initialMinutes : null)}
      />
      {minutes !== null && (
        <View style={styles.slider}>
          <StepSlider
            label={title}
            valueText={durationText}
            range={range}
            step={step}
            value={minutes}
            onChange={onChange}
          />
        </View>
      )}
    </View>
  );
};

const themedStyles = createThemedStyles(colors => ({
  row: {backgroundColor: colors.surface},
  slider: {paddingHorizontal: 4, paddingBottom: 4},
}));
