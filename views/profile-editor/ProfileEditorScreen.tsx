import {useIntl} from 'react-intl';
import {AppText} from '../../components/AppText';
import {SettingsGroup} from '../../components/forms/SettingsGroup';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {PlusLock} from '../../components/plus/PlusLock';
import {DisplaySettings} from '../../components/profile/DisplaySettings';
import {MediaSettings} from '../../components/profile/MediaSettings';
import {SlideshowSettings} from '../../components/profile/SlideshowSettings';
import {TimerSettings} from '../../components/profile/TimerSettings';
import {useProfileUpdate} from '../../components/profile/useProfileUpdate';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useRouteProfile} from '../../helpers/useRouteProfile';
import type {ScreenParams} from '../../services/navigator';
import {useStoreSelector} from '../../store/hooks';
import {selectIsPlusActive} from '../../store/selectors';
import {DeleteProfileButton} from './DeleteProfileButton';
import {IdentityEditor} from './IdentityEditor';
import {messages} from './messages';

export const ProfileEditorScreen = ({
  profileId,
}: ScreenParams['ProfileEditor']) => {
  const {formatMessage} = useIntl();
  const profile = useRouteProfile(profileId);
  const applyChanges = useProfileUpdate(profileId);
  const isPlusActive = useStoreSelector(selectIsPlusActive);

  if (profile === undefined) {
    return <Screen title="" />;
  }
  return (
    <Screen title={profile.name}>
      <ScrollContent>
        {isPlusActive && <IdentityEditor profile={profile} />}
        <SettingsGroup>
          <PlusLock>
            <SwitchRow
              icon="lock"
              title={formatMessage(messages.requiresPin)}
              description={formatMessage(messages.requiresPinDescription)}
              value={profile.requiresPin}
              onChange={requiresPin => applyChanges({requiresPin})}
            />
          </PlusLock>
        </SettingsGroup>
        <MediaSettings profile={profile} />
        <TimerSettings profile={profile} />
        <DisplaySettings profile={profile} />
        <SlideshowSettings profile={profile} />
        {profile.isDefault ? (
          <AppText variant="caption" color="textSecondary" isCentered>
            {formatMessage(messages.defaultFootnote)}
          </AppText>
        ) : (
          <DeleteProfileButton profile={profile} />
        )}
      </ScrollContent>
    </Screen>
  );
};
