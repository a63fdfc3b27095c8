import type {PropsWithChildren} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIZES} from '../helpers/theme';

interface FormColumnProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

/** A centred column, at most `maxFormWidth` wide and clear of the side insets. */
export const FormColumn = ({style, children}: FormColumnProps) => {
  const {left, right} = useSafeAreaInsets();
  const paddingHorizontal = SIZES.screenMargin + Math.max(left, right);
  const maxWidth = SIZES.maxFormWidth + 2 * paddingHorizontal;

  return (
    <View style={[styles.column, {paddingHorizontal, maxWidth}, style]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  column: {width: '100%', alignSelf: 'center'},
});
