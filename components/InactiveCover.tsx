import {StyleSheet, View} from 'react-native';
import {FIXED_COLORS} from '../helpers/theme';
import {selectIsAppActive} from '../store/device';
import {useStoreSelector} from '../store/hooks';
import {Owl} from './illustrations/Owl';

/** Hides media while the app is not active. On iOS, the app switcher's snapshot shows it too. */
export const InactiveCover = () => {
  const isAppActive = useStoreSelector(selectIsAppActive);

  if (isAppActive) {
    return null;
  }
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.cover]}
      testID="inactive-cover">
      <Owl variant="awake" size={120} />
    </View>
  );
};

const styles = StyleSheet.create({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: FIXED_COLORS.topBar,
  },
});
