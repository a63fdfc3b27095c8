import {useIntl} from 'react-intl';
import {Image, StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../components/icons/Icon';
import {commonMessages} from '../../components/messages';
import {Touchable} from '../../components/Touchable';
import type {Profile} from '../../domain/profile';
import {SIZES, useColors} from '../../helpers/theme';
import {useMediaSummary} from '../../helpers/useMediaSummary';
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

interface TileContentProps {
  profile: Profile;
  isLarge: boolean;
}

const TileIcon = ({name}: {name: IconName}) => (
  <View style={styles.iconArea}>
    <Icon name={name} size={48} />
  </View>
);

const CoverContent = ({profile, isLarge}: TileContentProps) => {
  const {formatMessage} = useIntl();
  const {mediaLibrary} = useServices();
  const {query, cloudDownload} = useStoreSelector(state =>
    selectEffectiveSettings(state, profile.id),
  );
  const summary = useMediaSummary(query);
  // The count includes cloud-only items, which are skipped while downloads are off.
  const isCountExact =
    cloudDownload === 'wifi' || !mediaLibrary.supportsCloudAssets;
  const caption =
    summary &&
    formatMessage(commonMessages.mediaCount, {
      filter: query.type,
      count: summary.itemCount,
    });

  return (
    <>
      <TileIcon name="picture" />
      {summary?.cover && (
        <Image
          source={{uri: summary.cover.thumbnailUri}}
          style={StyleSheet.absoluteFill}
          accessibilityIgnoresInvertColors
          testID={`profile-cover-${summary.cover.id}`}
        />
      )}
      <TileLabel
        profile={profile}
        isLarge={isLarge}
        caption={isCountExact ? caption : undefined}
      />
    </>
  );
};

interface ProfileTileProps extends TileContentProps {
  size: {width: number; height: number};
}

export const ProfileTile = ({profile, isLarge, size}: ProfileTileProps) => {
  const {formatMessage} = useIntl();
  const dispatch = useStoreDispatch();
  const colors = useColors();
  const isLocked = useStoreSelector(state =>
    selectIsProfileLocked(state, profile.id),
  );
  // Beneath the parent area, a cover would be queried again after every edit.
  const isCovered = useStoreSelector(selectIsGatePassed);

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
      {isLocked || isCovered ? (
        <>
          <TileIcon name={isLocked ? 'lock' : 'picture'} />
          <TileLabel profile={profile} isLarge={isLarge} />
        </>
      ) : (
        <CoverContent profile={profile} isLarge={isLarge} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {borderWidth: 4, borderRadius: SIZES.tileRadius, overflow: 'hidden'},
  iconArea: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
