import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {PlayGlyph} from '../../components/icons/PlayGlyph';
import {ProfileAvatar} from '../../components/profile/ProfileAvatar';
import type {Profile} from '../../domain/profile';
import {FIXED_COLORS} from '../../helpers/theme';

interface TileLabelProps extends PropsWithChildren {
  profile: Profile;
  isLarge: boolean;
}

export const TileLabel = ({profile, isLarge, children}: TileLabelProps) => (
  <View style={[styles.strip, isLarge && styles.largeStrip]}>
    <ProfileAvatar
      name={profile.name}
      color={profile.color}
      size={isLarge ? 48 : 36}
    />
    <View style={styles.texts}>
      <AppText
        variant={isLarge ? 'heading' : 'bodyBold'}
        color="white"
        numberOfLines={3}>
        {profile.name}
      </AppText>
      {children}
    </View>
    {isLarge && (
      <View style={styles.playCircle}>
        <PlayGlyph size={26} color="onHighlight" />
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    padding: 8,
    backgroundColor: FIXED_COLORS.scrim,
  },
  largeStrip: {flexWrap: 'nowrap', columnGap: 12, padding: 12},
  texts: {flexGrow: 1, flexShrink: 1, minHeight: 40, justifyContent: 'center'},
  playCircle: {
    padding: 15,
    borderRadius: 28,
    backgroundColor: FIXED_COLORS.highlight,
  },
});
