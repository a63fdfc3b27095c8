import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {SwitchIndicator} from '../../components/forms/SwitchIndicator';
import {Icon} from '../../components/icons/Icon';
import {Owl} from '../../components/illustrations/Owl';
import {createThemedStyles, useThemedStyles} from '../../helpers/theme';
import type {KioskMode} from '../../services/device';

export const SettingIllustration = ({name}: {name: string}) => {
  const styles = useThemedStyles(themedStyles);

  return (
    <View style={styles.setting}>
      <AppText allowFontScaling={false}>{name}</AppText>
      <SwitchIndicator isOn />
    </View>
  );
};

export const PhoneIllustration = ({type}: {type: KioskMode['type']}) => {
  const styles = useThemedStyles(themedStyles);

  return (
    <View style={styles.phoneRow}>
      <View style={styles.phone}>
        <Owl variant="awake" size={34} />
      </View>
      {type === 'guidedAccess' && <View style={styles.sideButton} />}
      <View style={styles.annotation}>
        {type === 'guidedAccess' ? (
          <AppText variant="title" color="accent" allowFontScaling={false}>
            3×
          </AppText>
        ) : (
          <Icon name="pushpin" size={32} />
        )}
      </View>
    </View>
  );
};

const themedStyles = createThemedStyles(colors => ({
  setting: {
    minWidth: 248,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: 16,
    backgroundColor: colors.surface,
  },
  phoneRow: {flexDirection: 'row', paddingLeft: 44},
  phone: {
    width: 58,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: 14,
    borderColor: colors.textPrimary,
    backgroundColor: colors.surface,
  },
  sideButton: {
    width: 5,
    height: 26,
    marginTop: 22,
    borderRadius: 2,
    backgroundColor: colors.highlight,
  },
  annotation: {marginTop: 16, marginLeft: 12},
}));
