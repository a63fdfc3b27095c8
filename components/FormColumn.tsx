import type {PropsWithChildren} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIZES} from '../helpers/theme';
import {useWindowLayout} from '../helpers/useWindowLayout';

/** Wider than a form, because a phone in landscape shows two columns. */
const MAX_LANDSCAPE_WIDTH = 720;

interface FormColumnProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

/** A centred column of limited width, clear of the side insets. */
export const FormColumn = ({style, children}: FormColumnProps) => {
  const {left, right} = useSafeAreaInsets();
  const paddingHorizontal = SIZES.screenMargin + Math.max(left, right);
  const contentWidth = useWindowLayout().isPhoneLandscape
    ? MAX_LANDSCAPE_WIDTH
    : SIZES.maxFormWidth;
  const maxWidth = contentWidth + 2 * paddingHorizontal;

  return (
    <View style={[styles.column, {paddingHorizontal, maxWidth}, style]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  column: {width: '100%', alignSelf: 'center'},
});
