import {ActivityIndicator, StyleSheet} from 'react-native';
import {type ColorToken, SIZES, useColors} from '../helpers/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './icons/Icon';
import {Touchable} from './Touchable';

type ButtonVariant =
  'primary' | 'secondary' | 'text' | 'danger' | 'dangerText' | 'translucent';

const VARIANT_COLORS: Record<
  ButtonVariant,
  {fill?: ColorToken; content: ColorToken}
> = {
  primary: {fill: 'accent', content: 'onAccent'},
  secondary: {fill: 'accentContainer', content: 'accent'},
  text: {content: 'accent'},
  danger: {fill: 'danger', content: 'onAccent'},
  dangerText: {content: 'danger'},
  translucent: {fill: 'translucentControl', content: 'white'},
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  testID?: string;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  testID,
}: ButtonProps) => {
  const colors = useColors();
  const {fill, content} = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, fill && {backgroundColor: colors[fill]}]}
      testID={testID}>
      {isBusy && <ActivityIndicator color={colors[content]} aria-hidden />}
      {icon && <Icon name={icon} color={content} size={18} />}
      <AppText
        variant="bodyBold"
        color={content}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 24,
    paddingVertical: 8,
    borderRadius: SIZES.tileRadius,
  },
  label: {flexShrink: 1},
});
