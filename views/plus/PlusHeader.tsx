import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {FormColumn} from '../../components/FormColumn';
import {Owl} from '../../components/illustrations/Owl';
import {commonMessages} from '../../components/messages';
import {FIXED_COLORS, SIZES} from '../../helpers/theme';
import {useWindowLayout} from '../../helpers/useWindowLayout';
import {messages} from './messages';

export const PlusHeader = () => {
  const {formatMessage} = useIntl();
  const {isShort} = useWindowLayout();

  return (
    <View style={styles.header}>
      <FormColumn style={styles.row}>
        <Owl variant="awake" size={isShort ? 56 : 96} />
        <View style={styles.texts}>
          <AppText variant="heading" color="white" role="heading">
            {formatMessage(commonMessages.appName)}{' '}
            <AppText variant="heading" color="highlight">
              {formatMessage(commonMessages.plus)}
            </AppText>
          </AppText>
          <AppText color="onDarkSecondary">
            {formatMessage(messages.tagline)}
          </AppText>
        </View>
      </FormColumn>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    paddingTop: 4,
    paddingBottom: 20,
    borderBottomLeftRadius: SIZES.tileRadius,
    borderBottomRightRadius: SIZES.tileRadius,
    backgroundColor: FIXED_COLORS.topBar,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: 16},
  texts: {flex: 1},
});
