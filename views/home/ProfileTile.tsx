import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/icons/Icon';
import {Touchable} from '../../components/Touchable';
import type {Profile} from '../../domain/profile';
import {SIZES, useColors} from '../../helpers/theme';
import {useServices} from '../../services/services';
import {selectIsGatePassed} from '../../store/gate';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {
  selectEffectiveSettings,
  selectIsProfileLocked,
} from '../../store/selectors';
import {openProfile} from '../../store/thunks/gate';
import {messages} from './messages';
import {TileLabel} from './TileLabel';
import {TileCount, TileCover} from './TileMedia';

interface ProfileTileProps {
  profile: Profile;
  isLarge: boolean;
  size: {width: number; height: number};
}

export const ProfileTile = ({profile, isLarge, size}: ProfileTileProps) => {
  const {formatMessage} = useIntl();
  const dispatch = useStoreDispatch();
  const colors = useColors();
  const {mediaLibrary} = useServices();
  const {query, cloudDownload} = useStoreSelector(state =>
    selectEffectiveSettings(state, profile.id),
  );
  const isLocked = useStoreSelector(state =>
    selectIsProfileLocked(state, profile.id),
  );
  // Beneath the parent area, a cover would be queried again after every edit.
  const isCovered = useStoreSelector(selectIsGatePassed);
  const showsMedia = !isLocked && !isCovered;
  // The count includes cloud-only items, which are skipped while downloads are off.
  const isCountExact =
    cloudDownload === 'wifi' || !mediaLibrary.supportsCloudAssets;

  return (
    <Touchable
      aria-label={
        isLocked
          ? `${profile.name}, ${formatMessage(messages.lockedHint)}`
          : profile.name
      }
      onPress={() => dispatch(openProfile(profile.id))}
      scalesOnPress
      style={[
        styles.tile,
        size,
        {borderColor: profile.color, backgroundColor: colors.accentContainer},
      ]}
      testID="profile-tile">
      <View style={styles.iconArea}>
        <Icon name={isLocked ? 'lock' : 'picture'} size={48} />
      </View>
      {showsMedia && <TileCover query={query} />}
      <TileLabel profile={profile} isLarge={isLarge}>
        {showsMedia && isLarge && isCountExact && <TileCount query={query} />}
      </TileLabel>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {borderWidth: 4, borderRadius: SIZES.tileRadius, overflow: 'hidden'},
  iconArea: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
