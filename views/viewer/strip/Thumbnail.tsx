import {memo} from 'react';
import {useIntl} from 'react-intl';
import {Image, StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/icons/Icon';
import {PlayGlyph} from '../../../components/icons/PlayGlyph';
import {Touchable} from '../../../components/Touchable';
import type {MediaItem} from '../../../domain/media';
import {FIXED_COLORS, THEME_COLORS} from '../../../helpers/theme';
import {CONTROL_SIZE, layoutStyles} from '../layout';
import {messages} from '../messages';

export const THUMBNAIL_CELL = {width: 64, height: 64};

interface ThumbnailProps {
  item: MediaItem;
  index: number;
  isCurrent: boolean;
  onSelect: (index: number) => void;
}

export const Thumbnail = memo(
  ({item, index, isCurrent, onSelect}: ThumbnailProps) => {
    const {formatMessage} = useIntl();

    return (
      <Touchable
        aria-label={formatMessage(messages.thumbnail, {
          type: item.type,
          position: index + 1,
        })}
        aria-selected={isCurrent}
        onPress={() => onSelect(index)}
        scalesOnPress
        style={[THUMBNAIL_CELL, layoutStyles.centered]}
        testID={`thumbnail-${item.id}`}>
        <View
          style={[
            styles.frame,
            layoutStyles.centered,
            isCurrent && styles.currentFrame,
          ]}>
          <Icon name="picture" color="outline" />
          {/* Without the key, a recycled cell shows its previous picture while loading. */}
          <Image
            key={item.id}
            source={{uri: item.thumbnailUri}}
            style={StyleSheet.absoluteFill}
            accessibilityIgnoresInvertColors
          />
          {item.type === 'video' && (
            <View
              style={[styles.videoMark, layoutStyles.centered]}
              testID="video-mark">
              <PlayGlyph size={14} />
            </View>
          )}
        </View>
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  frame: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    borderRadius: 12,
    overflow: 'hidden',
    backgroundColor: THEME_COLORS.dark.surface,
    pointerEvents: 'none',
  },
  currentFrame: {
    ...THUMBNAIL_CELL,
    borderWidth: 3,
    borderColor: FIXED_COLORS.white,
  },
  videoMark: {
    position: 'absolute',
    width: 26,
    height: 26,
    borderRadius: 13,
    backgroundColor: FIXED_COLORS.scrim,
  },
});
