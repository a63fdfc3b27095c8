import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {FormColumn} from '../../components/FormColumn';
import {CheckRow} from '../../components/forms/CheckRow';
import {commonMessages} from '../../components/messages';
import {PlusLock} from '../../components/plus/PlusLock';
import type {Album} from '../../domain/media';
import {createThemedStyles, SIZES, useThemedStyles} from '../../helpers/theme';
import {AlbumCover} from './AlbumCover';
import {messages} from './messages';

interface AlbumRowProps {
  album: Album;
  isChecked: boolean;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
}

/** One list cell. Together the cells look like one `SettingsGroup`. */
export const AlbumRow = ({
  album,
  isChecked,
  isFirst,
  isLast,
  onPress,
}: AlbumRowProps) => {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles(themedStyles);

  return (
    <FormColumn>
      <View
        style={[
          styles.cell,
          isFirst && styles.firstCell,
          isLast && styles.lastCell,
        ]}>
        <PlusLock>
          <CheckRow
            role="checkbox"
            leading={<AlbumCover cover={album.cover} />}
            title={album.title || formatMessage(messages.untitledAlbum)}
            description={formatMessage(commonMessages.itemCount, {
              count: album.count,
            })}
            isChecked={isChecked}
            onPress={onPress}
          />
        </PlusLock>
      </View>
    </FormColumn>
  );
};

const themedStyles = createThemedStyles(colors => ({
  cell: {paddingTop: 1, overflow: 'hidden', backgroundColor: colors.separator},
  firstCell: {
    paddingTop: 0,
    borderTopLeftRadius: SIZES.cardRadius,
    borderTopRightRadius: SIZES.cardRadius,
  },
  lastCell: {
    borderBottomLeftRadius: SIZES.cardRadius,
    borderBottomRightRadius: SIZES.cardRadius,
  },
}));
