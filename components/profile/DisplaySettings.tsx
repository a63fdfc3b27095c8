import {useIntl} from 'react-intl';
import {
  BACKGROUNDS,
  BASIC_VIEWER_OPTIONS,
  PHOTO_FITS,
  type Profile,
} from '../../domain/profile';
import {SegmentedRow} from '../forms/SegmentedRow';
import {SettingsGroup} from '../forms/SettingsGroup';
import {SwitchRow} from '../forms/SwitchRow';
import {PlusLock} from '../plus/PlusLock';
import {messages} from './messages';
import {useProfileUpdate} from './useProfileUpdate';

export const DisplaySettings = ({profile}: {profile: Profile}) => {
  const {formatMessage} = useIntl();
  const applyChanges = useProfileUpdate(profile.id);

  return (
    <SettingsGroup title={formatMessage(messages.display)}>
      <PlusLock>
        <SwitchRow
          icon="appstore"
          title={formatMessage(messages.thumbnails)}
          description={formatMessage(messages.thumbnailsDescription)}
          value={profile.showThumbnails}
          onChange={showThumbnails => applyChanges({showThumbnails})}
        />
      </PlusLock>
      <PlusLock>
        <SwitchRow
          icon="eye-invisible"
          title={formatMessage(messages.quietMode)}
          description={formatMessage(messages.quietModeDescription)}
          value={profile.quietMode}
          onChange={quietMode => applyChanges({quietMode})}
        />
      </PlusLock>
      <PlusLock
        basicValueText={formatMessage(messages[BASIC_VIEWER_OPTIONS.photoFit])}>
        <SegmentedRow
          icon="expand"
          title={formatMessage(messages.photoFit)}
          options={PHOTO_FITS}
          getOptionLabel={photoFit => formatMessage(messages[photoFit])}
          value={profile.photoFit}
          onChange={photoFit => applyChanges({photoFit})}
        />
      </PlusLock>
      <PlusLock
        basicValueText={formatMessage(
          messages[BASIC_VIEWER_OPTIONS.background],
        )}>
        <SegmentedRow
          icon="bg-colors"
          title={formatMessage(messages.background)}
          options={BACKGROUNDS}
          getOptionLabel={background => formatMessage(messages[background])}
          value={profile.background}
          onChange={background => applyChanges({background})}
        />
      </PlusLock>
      <PlusLock>
        <SwitchRow
          icon="sound"
          title={formatMessage(messages.startMuted)}
          value={profile.startMuted}
          onChange={startMuted => applyChanges({startMuted})}
        />
      </PlusLock>
    </SettingsGroup>
  );
};
