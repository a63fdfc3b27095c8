import {Image, StyleSheet, View} from 'react-native';
import {Icon} from '../../components/icons/Icon';
import type {Album} from '../../domain/media';
import {createThemedStyles, useThemedStyles} from '../../helpers/theme';
import {selectExclusionMatcher} from '../../store/exclusions';
import {useStoreSelector} from '../../store/hooks';

export const AlbumCover = ({cover}: {cover?: Album['cover']}) => {
  const styles = useThemedStyles(themedStyles);
  const isExcluded = useStoreSelector(selectExclusionMatcher);

  return (
    <View style={styles.cover}>
      <Icon name="picture" />
      {cover && !isExcluded(cover) && (
        <Image
          source={{uri: cover.thumbnailUri}}
          style={StyleSheet.absoluteFill}
          accessibilityIgnoresInvertColors
          testID={`album-cover-${cover.id}`}
        />
      )}
    </View>
  );
};

const themedStyles = createThemedStyles(colors => ({
  cover: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    overflow: 'hidden',
    backgroundColor: colors.accentContainer,
  },
}));
