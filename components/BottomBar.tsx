import type {PropsWithChildren} from 'react';
import {SafeAreaView} from 'react-native-safe-area-context';
import {createThemedStyles, useThemedStyles} from '../helpers/theme';
import {FormColumn} from './FormColumn';

/** Stays visible below a list. */
export const BottomBar = ({children}: PropsWithChildren) => {
  const styles = useThemedStyles(themedStyles);

  return (
    <SafeAreaView edges={['bottom']} style={styles.bar}>
      <FormColumn>{children}</FormColumn>
    </SafeAreaView>
  );
};

const themedStyles = createThemedStyles(colors => ({
  bar: {
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
}));
