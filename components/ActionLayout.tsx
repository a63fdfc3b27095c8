import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useWindowLayout} from '../helpers/useWindowLayout';

/** Holds one content view and a `ButtonStack`: stacked, or side by side on a phone in landscape. */
export const ActionLayout = ({children}: PropsWithChildren) => {
  const {isPhoneLandscape} = useWindowLayout();

  return (
    <View style={[styles.layout, isPhoneLandscape && styles.landscapeLayout]}>
      {children}
    </View>
  );
};

export const ButtonStack = ({children}: PropsWithChildren) => {
  const {isPhoneLandscape} = useWindowLayout();

  return (
    <View style={isPhoneLandscape ? styles.landscapeStack : styles.stack}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  layout: {flexGrow: 1, justifyContent: 'space-between', gap: 16},
  landscapeLayout: {flexDirection: 'row'},
  stack: {gap: 8, paddingHorizontal: 8},
  landscapeStack: {width: '40%', justifyContent: 'center', gap: 8},
});
