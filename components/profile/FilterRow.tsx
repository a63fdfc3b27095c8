import {useIntl} from 'react-intl';
import {MEDIA_FILTERS} from '../../domain/media';
import type {Profile} from '../../domain/profile';
import {SegmentedRow} from '../forms/SegmentedRow';
import {messages} from './messages';
import {useProfileUpdate} from './useProfileUpdate';

export const FilterRow = ({profile}: {profile: Profile}) => {
  const {formatMessage} = useIntl();
  const applyChanges = useProfileUpdate(profile.id);

  return (
    <SegmentedRow
      icon="filter"
      title={formatMessage(messages.filter)}
      options={MEDIA_FILTERS}
      getOptionLabel={filter => formatMessage(messages[`${filter}Filter`])}
      value={profile.filter}
      onChange={filter => applyChanges({filter})}
    />
  );
};
