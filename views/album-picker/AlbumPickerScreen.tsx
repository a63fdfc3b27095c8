import {useState} from 'react';
import {useIntl} from 'react-intl';
import {InactiveCover} from '../../components/InactiveCover';
import {useProfileUpdate} from '../../components/profile/useProfileUpdate';
import {Screen} from '../../components/Screen';
import {isRestrictedProfile, type Profile} from '../../domain/profile';
import {toggleId} from '../../domain/selection';
import {useRouteProfile} from '../../helpers/useRouteProfile';
import type {ScreenParams} from '../../services/navigator';
import {useStoreSelector} from '../../store/hooks';
import {
  selectEffectiveSettings,
  selectUsableProfiles,
} from '../../store/selectors';
import {AlbumList} from './AlbumList';
import {messages} from './messages';
import {ProtectProfilesDialog} from './ProtectProfilesDialog';
import {SelectionTotal} from './SelectionTotal';

export const AlbumPickerScreen = ({profileId}: ScreenParams['AlbumPicker']) => {
  const {formatMessage} = useIntl();
  const profile = useRouteProfile(profileId);
  const applyChanges = useProfileUpdate(profileId);
  const profiles = useStoreSelector(selectUsableProfiles);
  const {query} = useStoreSelector(state =>
    selectEffectiveSettings(state, profileId),
  );
  const [profilesToProtect, setProfilesToProtect] = useState<Profile[]>([]);

  const toggleAlbum = (albumId: string) => {
    applyChanges({
      sourceMode: 'albums',
      albumIds: toggleId(query.albumIds ?? [], albumId),
    });
    const isFirstRestriction = query.albumIds === null;
    if (isFirstRestriction) {
      setProfilesToProtect(
        profiles.filter(
          other => other.id !== profileId && !isRestrictedProfile(other),
        ),
      );
    }
  };

  return (
    <Screen title={formatMessage(messages.title, {name: profile?.name})}>
      <AlbumList
        selectedIds={query.albumIds}
        onSelectAll={() => applyChanges({sourceMode: 'all', albumIds: []})}
        onToggleAlbum={toggleAlbum}
      />
      <SelectionTotal query={query} />
      {profilesToProtect.length > 0 && (
        <ProtectProfilesDialog
          profiles={profilesToProtect}
          onClose={() => setProfilesToProtect([])}
        />
      )}
      <InactiveCover />
    </Screen>
  );
};
