import {useIntl} from 'react-intl';
import {ExclusionGrid} from '../../components/media-grid/ExclusionGrid';
import {messages as profileMessages} from '../../components/profile/messages';
import {Screen} from '../../components/Screen';
import {useRouteProfile} from '../../helpers/useRouteProfile';
import type {ScreenParams} from '../../services/navigator';
import {useStoreSelector} from '../../store/hooks';
import {selectEffectiveSettings} from '../../store/selectors';
import {selectCloudSkipMatcher} from '../../store/skipSelectors';
import {messages} from './messages';

export const MediaPreviewScreen = ({
  profileId,
}: ScreenParams['MediaPreview']) => {
  const {formatMessage} = useIntl();
  const profile = useRouteProfile(profileId);
  const {query} = useStoreSelector(state =>
    selectEffectiveSettings(state, profileId),
  );
  const isSkipped = useStoreSelector(selectCloudSkipMatcher);

  return (
    <Screen title={formatMessage(profileMessages.preview)}>
      <ExclusionGrid
        query={query}
        isSkipped={isSkipped}
        instruction={formatMessage(messages.instruction, {name: profile?.name})}
        emptyTitle={formatMessage(messages.emptyTitle)}
        emptyBody={formatMessage(messages.emptyBody)}
      />
    </Screen>
  );
};
