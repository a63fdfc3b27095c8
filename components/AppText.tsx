import {StyleSheet, Text, type TextProps} from 'react-native';
import {type ColorToken, FONTS, SIZES, useColors} from '../helpers/theme';

const variants = StyleSheet.create({
  title: {fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 35},
  heading: {fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 28},
  bodyBold: {fontFamily: FONTS.extraBold, fontSize: 17, lineHeight: 22},
  body: {fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22},
  label: {fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20},
  caption: {fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19},
  badge: {fontFamily: FONTS.extraBold, fontSize: 13, lineHeight: 18},
});

interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorToken;
  isCentered?: boolean;
}

export const AppText = ({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) => {
  const colors = useColors();

  return (
    <Text
      maxFontSizeMultiplier={SIZES.maxFontScale}
      style={[
        variants[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  centered: {textAlign: 'center', maxWidth: '100%'},
});
