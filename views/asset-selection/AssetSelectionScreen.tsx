import {useCallback, useState} from 'react';
import {useIntl} from 'react-intl';
import {MediaGrid} from '../../components/media-grid/MediaGrid';
import {Screen} from '../../components/Screen';
import {ALL_ASSETS_QUERY, type MediaItem} from '../../domain/media';
import {toggleId} from '../../domain/selection';
import {usePopScreenWhen} from '../../helpers/usePopScreenWhen';
import {useStoreSelector} from '../../store/hooks';
import {selectIsPlusActive} from '../../store/selectors';
import {selectSkipMatcher} from '../../store/skipSelectors';
import {messages} from './messages';
import {StartBar} from './StartBar';

export const AssetSelectionScreen = () => {
  const {formatMessage} = useIntl();
  const isSkipped = useStoreSelector(selectSkipMatcher);
  const [assetIds, setAssetIds] = useState<string[]>([]);
  const toggleItem = useCallback(
    (item: MediaItem) => setAssetIds(ids => toggleId(ids, item.id)),
    [],
  );
  usePopScreenWhen(!useStoreSelector(selectIsPlusActive));

  return (
    <Screen title={formatMessage(messages.title)}>
      <MediaGrid
        query={ALL_ASSETS_QUERY}
        isSkipped={isSkipped}
        instruction={formatMessage(messages.instruction)}
        emptyTitle={formatMessage(messages.emptyTitle)}
        emptyBody={formatMessage(messages.emptyBody)}
        mode="select"
        isChecked={item => assetIds.includes(item.id)}
        onToggle={toggleItem}
      />
      <StartBar assetIds={assetIds} />
    </Screen>
  );
};
