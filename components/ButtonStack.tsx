import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

/** A screen's actions, at the bottom of its `ScrollContent`. */
export const ButtonStack = ({children}: PropsWithChildren) => (
  <View style={styles.stack}>{children}</View>
);

const styles = StyleSheet.create({
  stack: {marginTop: 'auto', gap: 8, paddingHorizontal: 8},
});
