import {useIntl} from 'react-intl';
import {LinkRow} from '../../components/forms/LinkRow';
import {SettingsGroup} from '../../components/forms/SettingsGroup';
import {PlusLock} from '../../components/plus/PlusLock';
import {ProfileAvatar} from '../../components/profile/ProfileAvatar';
import {useSourceText} from '../../components/profile/useSourceText';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import type {Profile} from '../../domain/profile';
import {useServices} from '../../services/services';
import {useStoreSelector} from '../../store/hooks';
import {selectProfiles} from '../../store/profiles';
import {
  selectIsProfileLocked,
  selectUsableProfiles,
} from '../../store/selectors';
import {messages as newProfileMessages} from '../new-profile/messages';
import {messages} from './messages';

const ProfileRow = ({profile}: {profile: Profile}) => {
  const {formatMessage} = useIntl();
  const {navigator} = useServices();
  const source = useSourceText(profile.id);
  const isLocked = useStoreSelector(state =>
    selectIsProfileLocked(state, profile.id),
  );

  return (
    <PlusLock>
      <LinkRow
        leading={
          <ProfileAvatar name={profile.name} color={profile.color} size={48} />
        }
        title={profile.name}
        description={
          isLocked ? formatMessage(messages.protected, {source}) : source
        }
        onPress={() =>
          navigator.pushScreen('ProfileEditor', {profileId: profile.id})
        }
      />
    </PlusLock>
  );
};

export const ProfilesScreen = () => {
  const {formatMessage} = useIntl();
  const {navigator} = useServices();
  const profiles = useStoreSelector(selectUsableProfiles);
  const hiddenCount = useStoreSelector(selectProfiles).length - profiles.length;

  return (
    <Screen title={formatMessage(messages.title)}>
      <ScrollContent>
        <SettingsGroup
          footnote={
            hiddenCount > 0
              ? formatMessage(messages.keptFootnote, {count: hiddenCount})
              : undefined
          }>
          {profiles.map(profile => (
            <ProfileRow key={profile.id} profile={profile} />
          ))}
        </SettingsGroup>
        <SettingsGroup footnote={formatMessage(messages.footnote)}>
          <PlusLock>
            <LinkRow
              icon="user-add"
              title={formatMessage(newProfileMessages.title)}
              onPress={() => navigator.pushScreen('NewProfile', {})}
            />
          </PlusLock>
        </SettingsGroup>
      </ScrollContent>
    </Screen>
  );
};
