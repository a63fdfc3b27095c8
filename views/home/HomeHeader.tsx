import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/icons/Icon';
import {Owl} from '../../components/illustrations/Owl';
import {commonMessages} from '../../components/messages';
import {Touchable} from '../../components/Touchable';
import {FIXED_COLORS, SIZES} from '../../helpers/theme';
import {useStoreDispatch} from '../../store/hooks';
import {openGate} from '../../store/thunks/gate';

export const HomeHeader = () => {
  const {formatMessage} = useIntl();
  const dispatch = useStoreDispatch();
  const parentsLabel = formatMessage(commonMessages.parents);

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.header}>
      <View style={styles.brand}>
        <Owl variant="awake" size={36} />
        <AppText variant="heading" color="white">
          {formatMessage(commonMessages.appName)}
        </AppText>
      </View>
      <Touchable
        aria-label={parentsLabel}
        onPress={() => dispatch(openGate({type: 'openParentArea'}))}
        style={styles.parentsButton}>
        <Icon name="lock" color="white" size={16} />
        <AppText variant="label" color="white">
          {parentsLabel}
        </AppText>
      </Touchable>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: SIZES.screenMargin,
    paddingVertical: 8,
    backgroundColor: FIXED_COLORS.topBar,
  },
  brand: {flexDirection: 'row', alignItems: 'center', gap: 8},
  parentsButton: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    borderRadius: SIZES.tileRadius,
    backgroundColor: FIXED_COLORS.translucentControl,
  },
});
