import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {type RowContent, RowLayout} from '../../components/forms/RowLayout';
import {SettingsGroup} from '../../components/forms/SettingsGroup';
import {commonMessages} from '../../components/messages';
import {useItemCount} from '../../helpers/useItemCount';
import {useAlbums} from '../../helpers/useLibraryData';
import {useStoreSelector} from '../../store/hooks';
import {selectDefaultProfile, selectProfiles} from '../../store/profiles';
import {messages} from './messages';

const MAX_LISTED_ALBUM_COUNT = 4;

const CountRow = ({
  albumIds,
  ...content
}: RowContent & {albumIds: string[] | null}) => {
  const {formatMessage} = useIntl();
  const {filter} = useStoreSelector(selectDefaultProfile);
  const count = useItemCount({albumIds, type: filter});
  const valueText =
    count === undefined
      ? undefined
      : formatMessage(commonMessages.itemCount, {count});

  return <RowLayout content={{...content, valueText}} />;
};

const useAlbumsText = (albumIds: string[]) => {
  const {formatMessage} = useIntl();
  const albums = (useAlbums().data ?? []).filter(album =>
    albumIds.includes(album.id),
  );

  return albums.length > 0 && albums.length <= MAX_LISTED_ALBUM_COUNT
    ? albums.map(album => album.title).join(', ')
    : formatMessage(commonMessages.albumCount, {count: albumIds.length});
};

/** What the profiles limited to albums show, beside what the basic version would show. */
export const MediaComparison = () => {
  const {formatMessage} = useIntl();
  const profiles = useStoreSelector(selectProfiles);
  const albumIds = useMemo(
    () => [...new Set(profiles.flatMap(profile => profile.albumIds))],
    [profiles],
  );
  const albumsText = useAlbumsText(albumIds);
  const withPlusTitle = formatMessage(messages.withPlus);

  return (
    <SettingsGroup>
      {profiles.some(profile => profile.sourceMode === 'albums') ? (
        <CountRow
          icon="folder"
          title={withPlusTitle}
          description={albumsText}
          albumIds={albumIds}
        />
      ) : (
        <RowLayout
          content={{
            icon: 'lock',
            title: withPlusTitle,
            description: formatMessage(messages.pinProtected),
          }}
        />
      )}
      <CountRow
        icon="picture"
        title={formatMessage(messages.withoutPlus)}
        description={formatMessage(commonMessages.allPhotos)}
        albumIds={null}
      />
    </SettingsGroup>
  );
};
