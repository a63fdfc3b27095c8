import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {createThemedStyles, SIZES, useThemedStyles} from '../../helpers/theme';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectActiveProfile, selectUsableProfiles} from '../../store/selectors';
import {updateSettings} from '../../store/settings';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';
import {messages} from './messages';
import {ProfileAvatar} from './ProfileAvatar';

/** Names the active profile and, with several profiles, lets the parent switch. */
export const ProfileSwitcher = () => {
  const {formatMessage} = useIntl();
  const dispatch = useStoreDispatch();
  const styles = useThemedStyles(themedStyles);
  const profiles = useStoreSelector(selectUsableProfiles);
  const activeProfile = useStoreSelector(selectActiveProfile);
  const title = formatMessage(messages.settingsFor, {name: activeProfile.name});

  return (
    <View style={styles.switcher}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {profiles.length > 1 && (
        <View role="radiogroup" aria-label={title} style={styles.chips}>
          {profiles.map(({id, name, color}) => (
            <Touchable
              key={id}
              role="radio"
              aria-label={name}
              aria-checked={id === activeProfile.id}
              onPress={() => dispatch(updateSettings({activeProfileId: id}))}
              style={[
                styles.chip,
                id === activeProfile.id && styles.activeChip,
              ]}>
              <ProfileAvatar name={name} color={color} size={32} />
              <AppText variant="label" style={styles.name}>
                {name}
              </AppText>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
};

const themedStyles = createThemedStyles(colors => ({
  switcher: {gap: 12},
  title: {paddingHorizontal: 4, paddingTop: 4},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  chip: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: 24,
    backgroundColor: colors.surface,
  },
  activeChip: {
    borderColor: colors.accent,
    backgroundColor: colors.accentContainer,
  },
  name: {flexShrink: 1, paddingHorizontal: 8},
}));
