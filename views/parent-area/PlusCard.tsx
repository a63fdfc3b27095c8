import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/icons/Icon';
import {Owl} from '../../components/illustrations/Owl';
import {messages as purchaseMessages} from '../../components/plus/messages';
import {Touchable} from '../../components/Touchable';
import {FIXED_COLORS, SIZES} from '../../helpers/theme';
import {useServices} from '../../services/services';
import {selectTrialDaysLeft} from '../../store/device';
import {useStoreSelector} from '../../store/hooks';
import {selectPlusStatus} from '../../store/selectors';
import {messages} from './messages';

export const PlusCard = () => {
  const {formatMessage} = useIntl();
  const {navigator} = useServices();
  const status = useStoreSelector(selectPlusStatus);
  const trialDaysLeft = useStoreSelector(selectTrialDaysLeft);
  const title = formatMessage(messages[`${status}Title`]);
  const body =
    status === 'trialRunning'
      ? formatMessage(purchaseMessages.trialDaysLeft, {count: trialDaysLeft})
      : formatMessage(messages[`${status}Body`]);

  return (
    <Touchable
      aria-label={`${title}, ${body}`}
      onPress={() => navigator.pushScreen('Plus', {})}
      style={styles.card}>
      <Owl variant="awake" size={56} />
      <View style={styles.texts}>
        <AppText variant="bodyBold" color="white">
          {title}
        </AppText>
        <AppText variant="caption" color="onDarkSecondary">
          {body}
        </AppText>
      </View>
      <Icon name="right" color="white" size={16} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: SIZES.cardRadius,
    backgroundColor: FIXED_COLORS.plusCard,
  },
  texts: {flex: 1},
});
