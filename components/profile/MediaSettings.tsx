import {useIntl} from 'react-intl';
import type {Profile} from '../../domain/profile';
import {useServices} from '../../services/services';
import {LinkRow} from '../forms/LinkRow';
import {SettingsGroup} from '../forms/SettingsGroup';
import {FilterRow} from './FilterRow';
import {messages} from './messages';
import {useSourceText} from './useSourceText';

export const MediaSettings = ({profile}: {profile: Profile}) => {
  const {formatMessage} = useIntl();
  const {navigator} = useServices();
  const sourceText = useSourceText(profile.id);

  return (
    <SettingsGroup title={formatMessage(messages.media)}>
      <LinkRow
        icon="picture"
        title={formatMessage(messages.albums)}
        valueText={sourceText}
        onPress={() =>
          navigator.pushScreen('AlbumPicker', {profileId: profile.id})
        }
      />
      <LinkRow
        icon="eye"
        title={formatMessage(messages.preview)}
        description={formatMessage(messages.previewDescription)}
        onPress={() =>
          navigator.pushScreen('MediaPreview', {profileId: profile.id})
        }
      />
      <FilterRow profile={profile} />
    </SettingsGroup>
  );
};
