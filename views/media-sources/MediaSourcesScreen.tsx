import {useIntl} from 'react-intl';
import {LibraryAccessNotice} from '../../components/LibraryAccessNotice';
import {MediaSettings} from '../../components/profile/MediaSettings';
import {ProfileSwitcher} from '../../components/profile/ProfileSwitcher';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useStoreSelector} from '../../store/hooks';
import {selectActiveProfile} from '../../store/selectors';
import {messages} from './messages';
import {SharedMediaSettings} from './SharedMediaSettings';

export const MediaSourcesScreen = () => {
  const {formatMessage} = useIntl();
  const profile = useStoreSelector(selectActiveProfile);

  return (
    <Screen title={formatMessage(messages.title)}>
      <ScrollContent>
        <LibraryAccessNotice />
        <ProfileSwitcher />
        <MediaSettings profile={profile} />
        <SharedMediaSettings />
      </ScrollContent>
    </Screen>
  );
};
