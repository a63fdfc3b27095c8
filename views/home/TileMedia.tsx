import {useIntl} from 'react-intl';
import {Image, StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {commonMessages} from '../../components/messages';
import type {AssetQuery} from '../../domain/media';
import {useCover} from '../../helpers/useCover';
import {useItemCount} from '../../helpers/useItemCount';

export const TileCover = ({query}: {query: AssetQuery}) => {
  const cover = useCover(query);

  return (
    cover && (
      <Image
        source={{uri: cover.thumbnailUri}}
        style={StyleSheet.absoluteFill}
        accessibilityIgnoresInvertColors
        testID={`profile-cover-${cover.id}`}
      />
    )
  );
};

export const TileCount = ({query}: {query: AssetQuery}) => {
  const {formatMessage} = useIntl();
  const count = useItemCount(query);

  return (
    count !== undefined && (
      <AppText variant="caption" color="white">
        {formatMessage(commonMessages.mediaCount, {filter: query.type, count})}
      </AppText>
    )
  );
};
