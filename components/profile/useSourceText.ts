import {useIntl} from 'react-intl';
import {useStoreSelector} from '../../store/hooks';
import {selectEffectiveSettings} from '../../store/selectors';
import {commonMessages} from '../messages';

/** "All photos", or the number of albums that apply to the profile. */
export const useSourceText = (profileId: string): string => {
  const {formatMessage} = useIntl();
  const albumIds = useStoreSelector(
    state => selectEffectiveSettings(state, profileId).query.albumIds,
  );

  return albumIds === null
    ? formatMessage(commonMessages.allPhotos)
    : formatMessage(commonMessages.albumCount, {count: albumIds.length});
};
