import {useState} from 'react';
import {useIntl} from 'react-intl';
import {InactiveCover} from '../../components/InactiveCover';
import {useProfileUpdate} from '../../components/profile/useProfileUpdate';
import {Screen} from '../../components/Screen';
import {toggleId} from '../../domain/selection';
import {useRouteProfile} from '../../helpers/useRouteProfile';
import type {ScreenParams} from '../../services/navigator';
import {useStoreSelector} from '../../store/hooks';
import {selectEffectiveSettings} from '../../store/selectors';
import {AlbumList} from './AlbumList';
import {messages} from './messages';
import {SelectionTotal} from './SelectionTotal';
import {SourceChangeDialog} from './SourceChangeDialog';

export const AlbumPickerScreen = ({profileId}: ScreenParams['AlbumPicker']) => {
  const {formatMessage} = useIntl();
  const profile = useRouteProfile(profileId);
  const applyChanges = useProfileUpdate(profileId);
  const {query} = useStoreSelector(state =>
    selectEffectiveSettings(state, profileId),
  );
  const [hasModeChanged, setHasModeChanged] = useState(false);

  const selectAlbums = (albumIds: string[] | null) => {
    const sourceMode = albumIds === null ? 'all' : 'albums';
    applyChanges({sourceMode, albumIds: albumIds ?? []});
    setHasModeChanged(sourceMode !== profile?.sourceMode);
  };

  return (
    <Screen title={formatMessage(messages.title, {name: profile?.name})}>
      <AlbumList
        selectedIds={query.albumIds}
        onSelectAll={() => selectAlbums(null)}
        onToggleAlbum={albumId =>
          selectAlbums(toggleId(query.albumIds ?? [], albumId))
        }
      />
      <SelectionTotal profileId={profileId} />
      {profile && hasModeChanged && (
        <SourceChangeDialog
          profile={profile}
          onClose={() => setHasModeChanged(false)}
        />
      )}
      <InactiveCover />
    </Screen>
  );
};
