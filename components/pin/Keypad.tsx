import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {createThemedStyles, useThemedStyles} from '../../helpers/theme';
import {useWindowLayout} from '../../helpers/useWindowLayout';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../icons/Icon';
import {Touchable} from '../Touchable';
import {messages} from './messages';

const DIGIT_ROWS = ['123', '456', '789'];

export interface KeypadAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface KeypadProps {
  isDisabled: boolean;
  onDigitPress: (digit: string) => void;
  onDeletePress: () => void;
  /** The bottom left key. It stays enabled when the keypad is disabled. */
  extraAction?: KeypadAction;
}

export const Keypad = ({
  isDisabled,
  onDigitPress,
  onDeletePress,
  extraAction,
}: KeypadProps) => {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles(themedStyles);
  const {isShort} = useWindowLayout();
  const keyStyle = [styles.key, isShort && styles.smallKey];

  const renderDigitKey = (digit: string) => (
    <Touchable
      key={digit}
      aria-label={digit}
      disabled={isDisabled}
      onPress={() => onDigitPress(digit)}
      scalesOnPress
      style={[keyStyle, styles.digitKey]}
      testID={`pin-key-${digit}`}>
      <AppText variant="title" maxFontSizeMultiplier={1.5}>
        {digit}
      </AppText>
    </Touchable>
  );

  return (
    <View style={isShort ? styles.smallKeypad : styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        {extraAction ? (
          <Touchable
            aria-label={extraAction.label}
            onPress={extraAction.onPress}
            style={keyStyle}>
            <Icon name={extraAction.icon} color="textPrimary" size={26} />
          </Touchable>
        ) : (
          <View style={keyStyle} />
        )}
        {renderDigitKey('0')}
        <Touchable
          aria-label={formatMessage(messages.deleteDigit)}
          disabled={isDisabled}
          onPress={onDeletePress}
          style={keyStyle}>
          <Icon name="arrow-left" color="textPrimary" size={24} />
        </Touchable>
      </View>
    </View>
  );
};

const themedStyles = createThemedStyles(colors => ({
  keypad: {gap: 12},
  smallKeypad: {gap: 8},
  row: {flexDirection: 'row', gap: 24},
  key: {
    width: 78,
    height: 78,
    borderRadius: 39,
    alignItems: 'center',
    justifyContent: 'center',
  },
  smallKey: {width: 60, height: 60},
  digitKey: {backgroundColor: colors.accentContainer},
}));
