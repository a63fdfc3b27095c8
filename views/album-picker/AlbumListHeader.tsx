import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {FormColumn} from '../../components/FormColumn';
import {CheckRow} from '../../components/forms/CheckRow';
import {GroupTitle} from '../../components/forms/GroupTitle';
import {SettingsGroup} from '../../components/forms/SettingsGroup';
import {LibraryAccessNotice} from '../../components/LibraryAccessNotice';
import {commonMessages} from '../../components/messages';
import {ALL_ASSETS_QUERY} from '../../domain/media';
import {useMediaSummary} from '../../helpers/useMediaSummary';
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
  const summary = useMediaSummary(ALL_ASSETS_QUERY);

  return (
    <FormColumn style={styles.header}>
      <LibraryAccessNotice />
      <SettingsGroup>
        <CheckRow
          role="radio"
          leading={<AlbumCover cover={summary?.cover} />}
          title={formatMessage(commonMessages.allPhotos)}
          description={
            summary &&
            formatMessage(commonMessages.itemCount, {count: summary.itemCount})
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
