import {createContext, useContext} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';

export type ThemeName = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#FAF7F2',
  surface: '#FFFFFF',
  textPrimary: '#1B1730',
  textSecondary: '#625D75',
  separator: '#E7E2DA',
  /** The outline or track of a control that is off. */
  outline: '#8E89A3',
  accent: '#5B49D6',
  onAccent: '#FFFFFF',
  accentContainer: '#ECE9FF',
  danger: '#C62F45',
  warningContainer: '#FFEFD2',
  successContainer: '#DBF3E8',
};

export type ThemeColors = typeof LIGHT_COLORS;

export const THEME_COLORS: Record<ThemeName, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: {
    background: '#17142A',
    surface: '#231F3A',
    textPrimary: '#F5F2FF',
    textSecondary: '#ABA6C2',
    separator: '#37325A',
    outline: '#75709A',
    accent: '#A99DFF',
    onAccent: '#17142A',
    accentContainer: '#322C5C',
    danger: '#FF8F9E',
    warningContainer: '#40321B',
    successContainer: '#173A32',
  },
};

/** The same in both themes. */
export const FIXED_COLORS = {
  white: '#FFFFFF',
  black: '#000000',
  topBar: '#0F0D1A',
  highlight: '#FFB43A',
  onHighlight: '#1B1730',
  plusBadge: '#FFE3AD',
  onPlusBadge: '#5C3A00',
  plusCard: '#2D2373',
  onDarkSecondary: '#DAD6EE',
  /** Keeps white text readable on any photo. */
  scrim: 'rgba(15, 13, 26, 0.72)',
  translucentControl: 'rgba(255, 255, 255, 0.14)',
};

export type ColorToken = keyof ThemeColors | keyof typeof FIXED_COLORS;
type Colors = Record<ColorToken, string>;

const COLORS: Record<ThemeName, Colors> = {
  light: {...THEME_COLORS.light, ...FIXED_COLORS},
  dark: {...THEME_COLORS.dark, ...FIXED_COLORS},
};

export const FONTS = {
  semiBold: 'Nunito-SemiBold',
  bold: 'Nunito-Bold',
  extraBold: 'Nunito-ExtraBold',
};

export const SIZES = {
  screenMargin: 16,
  cardRadius: 20,
  tileRadius: 28,
  touchTarget: 48,
  buttonHeight: 56,
  maxFormWidth: 600,
  maxFontScale: 2,
};

/** Overrides the system's theme for a subtree, such as the viewer. */
export const ThemeOverrideContext = createContext<ThemeName | null>(null);

export const useThemeName = (): ThemeName => {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return useContext(ThemeOverrideContext) ?? systemThemeName;
};

export const useColors = (): Colors => COLORS[useThemeName()];

/** Builds both themes' style sheets once, for `useThemedStyles`. */
export const createThemedStyles = <
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  getStyles: (colors: Colors) => Styles,
): Record<ThemeName, Styles> => ({
  light: StyleSheet.create(getStyles(COLORS.light)),
  dark: StyleSheet.create(getStyles(COLORS.dark)),
});

export const useThemedStyles = <Styles>(
  themedStyles: Record<ThemeName, Styles>,
): Styles => themedStyles[useThemeName()];
