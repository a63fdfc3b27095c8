import {useIntl} from 'react-intl';
import {SettingsGroup} from '../../components/forms/SettingsGroup';
import {DisplaySettings} from '../../components/profile/DisplaySettings';
import {FilterRow} from '../../components/profile/FilterRow';
import {ProfileSwitcher} from '../../components/profile/ProfileSwitcher';
import {SlideshowSettings} from '../../components/profile/SlideshowSettings';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useStoreSelector} from '../../store/hooks';
import {selectActiveProfile} from '../../store/selectors';
import {messages} from './messages';

export const ViewingScreen = () => {
  const {formatMessage} = useIntl();
  const profile = useStoreSelector(selectActiveProfile);

  return (
    <Screen title={formatMessage(messages.title)}>
      <ScrollContent>
        <ProfileSwitcher />
        <SettingsGroup>
          <FilterRow profile={profile} />
        </SettingsGroup>
        <DisplaySettings profile={profile} />
        <SlideshowSettings profile={profile} />
      </ScrollContent>
    </Screen>
  );
};
