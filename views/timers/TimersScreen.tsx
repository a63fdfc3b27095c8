import {useIntl} from 'react-intl';
import {messages} from '../../components/profile/messages';
import {ProfileSwitcher} from '../../components/profile/ProfileSwitcher';
import {TimerSettings} from '../../components/profile/TimerSettings';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useStoreSelector} from '../../store/hooks';
import {selectActiveProfile} from '../../store/selectors';

export const TimersScreen = () => {
  const {formatMessage} = useIntl();
  const profile = useStoreSelector(selectActiveProfile);

  return (
    <Screen title={formatMessage(messages.timers)}>
      <ScrollContent>
        <ProfileSwitcher />
        <TimerSettings profile={profile} />
      </ScrollContent>
    </Screen>
  );
};
