import {useIntl} from 'react-intl';
import {
  type Profile,
  SESSION_LIMIT_MIN_RANGE,
  SLEEP_TIMER_MIN_RANGE,
} from '../../domain/profile';
import {SettingsGroup} from '../forms/SettingsGroup';
import {PlusLock} from '../plus/PlusLock';
import {messages} from './messages';
import {TimerRow} from './TimerRow';
import {useProfileUpdate} from './useProfileUpdate';

export const TimerSettings = ({profile}: {profile: Profile}) => {
  const {formatMessage} = useIntl();
  const applyChanges = useProfileUpdate(profile.id);

  return (
    <SettingsGroup
      title={formatMessage(messages.timers)}
      footnote={formatMessage(messages.timersFootnote)}>
      <PlusLock>
        <TimerRow
          icon="hourglass"
          title={formatMessage(messages.sessionLimit)}
          range={SESSION_LIMIT_MIN_RANGE}
          initialMinutes={15}
          minutes={profile.sessionLimitMin}
          onChange={sessionLimitMin => applyChanges({sessionLimitMin})}
        />
      </PlusLock>
      <PlusLock>
        <TimerRow
          icon="clock-circle"
          title={formatMessage(messages.sleepTimer)}
          range={SLEEP_TIMER_MIN_RANGE}
          step={5}
          initialMinutes={30}
          minutes={profile.sleepTimerMin}
          onChange={sleepTimerMin => applyChanges({sleepTimerMin})}
        />
      </PlusLock>
    </SettingsGroup>
  );
};
