import {useCallback, useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {AppText} from '../../components/AppText';
import {BottomBar} from '../../components/BottomBar';
import {ExclusionGrid} from '../../components/media-grid/ExclusionGrid';
import {Screen} from '../../components/Screen';
import {getExcludedIds} from '../../domain/exclusions';
import {ALL_ASSETS_QUERY} from '../../domain/media';
import {useLibraryData} from '../../helpers/useLibraryData';
import {useServices} from '../../services/services';
import {selectExcludedAssets} from '../../store/exclusions';
import {useStoreSelector} from '../../store/hooks';
import {messages} from './messages';

const isNeverSkipped = () => false;

export const ExcludedAssetsScreen = () => {
  const {formatMessage} = useIntl();
  const {mediaLibrary} = useServices();
  // Fixed at mount, so an item that was included by mistake can be excluded again.
  const [excludedAssets] = useState(useStoreSelector(selectExcludedAssets));
  const query = useMemo(
    () => ({
      ...ALL_ASSETS_QUERY,
      assetIds: getExcludedIds(excludedAssets),
    }),
    [excludedAssets],
  );
  const {data: existingIds = query.assetIds} = useLibraryData(
    useCallback(
      () => mediaLibrary.filterAssetIds(query),
      [mediaLibrary, query],
    ),
  );
  const missingCount = excludedAssets.length - existingIds.length;

  return (
    <Screen title={formatMessage(messages.title)}>
      <ExclusionGrid
        query={query}
        isSkipped={isNeverSkipped}
        instruction={formatMessage(messages.instruction)}
        emptyTitle={formatMessage(messages.emptyTitle)}
        emptyBody={formatMessage(messages.emptyBody)}
      />
      {missingCount > 0 && (
        <BottomBar>
          <AppText variant="caption" color="textSecondary" isCentered>
            {formatMessage(messages.missing, {count: missingCount})}
          </AppText>
        </BottomBar>
      )}
    </Screen>
  );
};
