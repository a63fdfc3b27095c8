import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {commonMessages} from '../../components/messages';
import {Screen} from '../../components/Screen';
import {WriteFailureNotice} from '../../components/WriteFailureNotice';
import {SIZES} from '../../helpers/theme';
import {selectPermissionStatus} from '../../store/device';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectDefaultProfile} from '../../store/profiles';
import {
  selectIsProfileLocked,
  selectUsableProfiles,
} from '../../store/selectors';
import {openGate} from '../../store/thunks/gate';
import {HomeHeader} from './HomeHeader';
import {messages} from './messages';
import {ProfileTile} from './ProfileTile';
import {getTileSize, TILE_GAP} from './tileLayout';

/** The header, the title, the hint and their margins. */
const NON_TILE_HEIGHT = 190;

const SingleTileHint = () => {
  const {formatMessage} = useIntl();
  const isLocked = useStoreSelector(state =>
    selectIsProfileLocked(state, selectDefaultProfile(state).id),
  );

  return (
    <AppText variant="caption" color="textSecondary" isCentered>
      {formatMessage(isLocked ? messages.lockedHint : messages.startHint)}
    </AppText>
  );
};

const LimitedAccessHint = () => {
  const {formatMessage} = useIntl();
  const dispatch = useStoreDispatch();

  return (
    <View>
      <AppText variant="caption" color="textSecondary" isCentered>
        {formatMessage(messages.limitedAccess)}
      </AppText>
      <Button
        variant="text"
        label={formatMessage(commonMessages.changeSelection)}
        onPress={() => dispatch(openGate({type: 'changeLimitedSelection'}))}
      />
    </View>
  );
};

export const HomeScreen = () => {
  const {formatMessage} = useIntl();
  const profiles = useStoreSelector(selectUsableProfiles);
  const isLimited = useStoreSelector(selectPermissionStatus) === 'limited';
  const insets = useSafeAreaInsets();
  const {width, height} = useSafeAreaFrame();

  const isSingle = profiles.length === 1;
  const paddingHorizontal =
    SIZES.screenMargin + Math.max(insets.left, insets.right);
  const paddingBottom = SIZES.screenMargin + insets.bottom;
  const tileSize = getTileSize(profiles.length, {
    width: width - 2 * paddingHorizontal,
    height:
      height -
      insets.top -
      insets.bottom -
      NON_TILE_HEIGHT -
      (isLimited ? SIZES.buttonHeight : 0),
  });

  return (
    <Screen statusBar="light">
      <HomeHeader />
      <WriteFailureNotice />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          {paddingHorizontal, paddingBottom},
        ]}>
        <AppText
          variant="title"
          role="heading"
          isCentered={width > SIZES.maxFormWidth}>
          {formatMessage(
            isSingle ? messages.singleTitle : messages.multipleTitle,
          )}
        </AppText>
        <View style={styles.tiles}>
          {profiles.map(profile => (
            <ProfileTile
              key={profile.id}
              profile={profile}
              isLarge={isSingle}
              size={tileSize}
            />
          ))}
        </View>
        {isLimited ? <LimitedAccessHint /> : isSingle && <SingleTileHint />}
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {gap: 16, paddingTop: 20},
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: TILE_GAP,
  },
});
