import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {FormColumn} from '../../components/FormColumn';
import {CheckRow} from '../../components/forms/CheckRow';
import {GroupTitle} from '../../components/forms/GroupTitle';
import {SettingsGroup} from '../../components/forms/SettingsGroup';
import {LibraryAccessNotice} from '../../components/LibraryAccessNotice';
import {commonMessages} from '../../components/messages';
import {ALL_ASSETS_QUERY} from '../../domain/media';
import {useCover} from '../../helpers/useCover';
import {useItemCount} from '../../helpers/useItemCount';
import {AlbumCover} from './AlbumCover';
import {messages} from './messages';

interface AlbumListHeaderProps {
  isAllSelected: boolean;
  hasAlbums: boolean;
  onSelectAll: () => void;
}

export const AlbumListHeader = ({
  isAllSelected,
  hasAlbums,
  onSelectAll,
}: AlbumListHeaderProps) => {
  const {formatMessage} = useIntl();
  const cover = useCover(ALL_ASSETS_QUERY);
  const count = useItemCount(ALL_ASSETS_QUERY);

  return (
    <FormColumn style={styles.header}>
      <LibraryAccessNotice />
      <SettingsGroup>
        <CheckRow
          role="radio"
          leading={<AlbumCover cover={cover} />}
          title={formatMessage(commonMessages.allPhotos)}
          description={
            count === undefined
              ? undefined
              : formatMessage(commonMessages.itemCount, {count})
          }
          isChecked={isAllSelected}
          onPress={onSelectAll}
        />
      </SettingsGroup>
      {hasAlbums && <GroupTitle text={formatMessage(messages.albumsGroup)} />}
    </FormColumn>
  );
};

const styles = StyleSheet.create({header: {gap: 16}});
