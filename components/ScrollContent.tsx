import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useRoute} from '../helpers/route';
import {SIZES} from '../helpers/theme';
import {hasTopBar} from '../services/navigator';
import {FormColumn} from './FormColumn';

interface ScrollContentProps extends PropsWithChildren {
  /** Spans the full width above the column. */
  header?: ReactNode;
}

/** A `FormColumn` that fills the screen's height and scrolls when it is taller. */
export const ScrollContent = ({header, children}: ScrollContentProps) => {
  const insets = useSafeAreaInsets();
  const marginTop = hasTopBar(useRoute().name) ? 0 : insets.top;

  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={{marginTop}}
      contentContainerStyle={[styles.content, {paddingBottom: insets.bottom}]}>
      {header}
      <FormColumn style={styles.column}>{children}</FormColumn>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  column: {flexGrow: 1, gap: 16, paddingVertical: SIZES.screenMargin},
});
