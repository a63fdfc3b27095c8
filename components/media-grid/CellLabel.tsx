import {StyleSheet, View} from 'react-native';
import {FIXED_COLORS} from '../../helpers/theme';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../icons/Icon';

export const CellLabel = ({icon, text}: {icon: IconName; text?: string}) => (
  <View style={styles.label}>
    <Icon name={icon} color="white" size={14} />
    {text && (
      <AppText variant="badge" color="white">
        {text}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  label: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 6,
    borderRadius: 8,
    backgroundColor: FIXED_COLORS.scrim,
  },
});
