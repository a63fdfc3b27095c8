import {useIntl} from 'react-intl';
import {type Profile, SLIDESHOW_INTERVAL_SEC_RANGE} from '../../domain/profile';
import {PickerRow} from '../forms/PickerRow';
import {SettingsGroup} from '../forms/SettingsGroup';
import {SwitchRow} from '../forms/SwitchRow';
import {commonMessages} from '../messages';
import {PlusLock} from '../plus/PlusLock';
import {messages} from './messages';
import {useProfileUpdate} from './useProfileUpdate';

const {min, max} = SLIDESHOW_INTERVAL_SEC_RANGE;
const INTERVAL_OPTIONS = Array.from(
  {length: max - min + 1},
  (_, index) => min + index,
);

export const SlideshowSettings = ({profile}: {profile: Profile}) => {
  const {formatMessage} = useIntl();
  const applyChanges = useProfileUpdate(profile.id);

  return (
    <SettingsGroup title={formatMessage(messages.slideshow)}>
      <PlusLock>
        <SwitchRow
          icon="play-square"
          title={formatMessage(messages.slideshowEnabled)}
          value={profile.slideshowEnabled}
          onChange={slideshowEnabled => applyChanges({slideshowEnabled})}
        />
      </PlusLock>
      <PlusLock>
        <PickerRow
          icon="field-time"
          title={formatMessage(messages.slideshowInterval)}
          options={INTERVAL_OPTIONS}
          getOptionLabel={count =>
            formatMessage(commonMessages.seconds, {count})
          }
          value={profile.slideshowIntervalSec}
          onChange={slideshowIntervalSec =>
            applyChanges({slideshowIntervalSec})
          }
        />
      </PlusLock>
      <PlusLock>
        <SwitchRow
          icon="retweet"
          title={formatMessage(messages.slideshowRandom)}
          value={profile.slideshowRandom}
          onChange={slideshowRandom => applyChanges({slideshowRandom})}
        />
      </PlusLock>
    </SettingsGroup>
  );
};
