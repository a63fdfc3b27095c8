import {memo} from 'react';
import {useIntl} from 'react-intl';
import {Image, StyleSheet, View} from 'react-native';
import type {MediaItem} from '../../domain/media';
import {formatDuration} from '../../domain/time';
import {createThemedStyles, useThemedStyles} from '../../helpers/theme';
import {AppText} from '../AppText';
import {Checkmark} from '../forms/Checkmark';
import {Icon} from '../icons/Icon';
import {Touchable} from '../Touchable';
import {CellLabel} from './CellLabel';
import {messages} from './messages';

/** In both modes a checked item is one that the child may see. */
export type GridMode = 'exclude' | 'select';

interface MediaCellProps {
  item: MediaItem;
  mode: GridMode;
  isChecked: boolean;
  onToggle: (item: MediaItem) => void;
}

export const MediaCell = memo(
  ({item, mode, isChecked, onToggle}: MediaCellProps) => {
    const {formatDate, formatMessage} = useIntl();
    const styles = useThemedStyles(themedStyles);
    const isExcluded = mode === 'exclude' && !isChecked;
    const durationText =
      item.type === 'video' && formatDuration(item.durationSec);
    const labelParts = [
      formatMessage(messages[item.type]),
      durationText,
      item.creationTime !== 0 &&
        formatDate(item.creationTime, {dateStyle: 'long'}),
      item.isCloudOnly && formatMessage(messages.cloudOnly),
      isExcluded && formatMessage(messages.hidden),
    ];

    return (
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => onToggle(item)}
        style={styles.cell}
        testID={`media-cell-${item.id}`}>
        <Image
          source={{uri: item.thumbnailUri}}
          style={styles.image}
          accessibilityIgnoresInvertColors
        />
        <View style={styles.labels}>
          {durationText && (
            <CellLabel icon="video-camera" text={durationText} />
          )}
          {item.isCloudOnly && <CellLabel icon="cloud" />}
        </View>
        {isExcluded && (
          <View style={[StyleSheet.absoluteFill, styles.exclusionOverlay]}>
            <Icon name="eye-invisible" color="white" size={28} />
            <AppText variant="badge" color="white" maxFontSizeMultiplier={1.5}>
              {formatMessage(messages.hidden)}
            </AppText>
          </View>
        )}
        {mode === 'select' && (
          <View
            style={[
              StyleSheet.absoluteFill,
              styles.selectionOverlay,
              isChecked && styles.selectedOverlay,
            ]}>
            {isChecked ? (
              <Checkmark isChecked />
            ) : (
              <View style={styles.emptyMark} />
            )}
          </View>
        )}
      </Touchable>
    );
  },
);

const themedStyles = createThemedStyles(colors => ({
  cell: {aspectRatio: 1, padding: 1},
  image: {flex: 1, backgroundColor: colors.accentContainer},
  labels: {
    position: 'absolute',
    left: 6,
    right: 6,
    bottom: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 4,
  },
  exclusionOverlay: {
    margin: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  selectionOverlay: {
    margin: 1,
    padding: 2,
    alignItems: 'flex-end',
    borderWidth: 4,
    borderColor: 'transparent',
  },
  selectedOverlay: {borderColor: colors.accent},
  emptyMark: {
    width: 28,
    height: 28,
    borderWidth: 2,
    borderRadius: 14,
    opacity: 0.7,
    borderColor: colors.white,
    backgroundColor: colors.scrim,
  },
}));
