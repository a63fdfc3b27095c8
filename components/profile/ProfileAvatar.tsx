import {StyleSheet, View} from 'react-native';
import type {Profile} from '../../domain/profile';
import {getProfileInitial} from '../../domain/profileName';
import {AppText} from '../AppText';
import {Icon} from '../icons/Icon';

interface ProfileAvatarProps extends Pick<Profile, 'name' | 'color'> {
  size: number;
}

export const ProfileAvatar = ({name, color, size}: ProfileAvatarProps) => (
  <View
    aria-hidden
    style={[
      styles.avatar,
      {
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: color,
      },
    ]}>
    {name.trim() === '' ? (
      <Icon name="user" color="white" size={size / 2} />
    ) : (
      <AppText
        variant="bodyBold"
        color="white"
        allowFontScaling={false}
        style={{fontSize: size * 0.46, lineHeight: size * 0.64}}>
        {getProfileInitial(name)}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  avatar: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
