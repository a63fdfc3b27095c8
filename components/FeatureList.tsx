import {useIntl} from 'react-intl';
import {View} from 'react-native';
import type {Message} from '../helpers/scopedMessages';
import {createThemedStyles, useThemedStyles} from '../helpers/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './icons/Icon';

export interface Feature {
  icon: IconName;
  title: Message;
  body: Message;
}

export const FeatureList = ({features}: {features: Feature[]}) => {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles(themedStyles);

  return (
    <View style={styles.list}>
      {features.map(({icon, title, body}) => (
        <View key={title.id} style={styles.row} accessible>
          <View style={styles.iconFrame}>
            <Icon name={icon} />
          </View>
          <View style={styles.texts}>
            <AppText variant="bodyBold">{formatMessage(title)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {formatMessage(body)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
};

const themedStyles = createThemedStyles(colors => ({
  list: {gap: 16},
  row: {flexDirection: 'row', alignItems: 'center', gap: 16},
  iconFrame: {
    padding: 12,
    borderRadius: 16,
    backgroundColor: colors.accentContainer,
  },
  texts: {flex: 1},
}));
