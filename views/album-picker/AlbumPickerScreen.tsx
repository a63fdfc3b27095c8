import {useState} from 'react';
import {useIntl} from 'react-intl';
import {InactiveCover} from '../../components/InactiveCover';
import {useProfileUpdate} from '../../components/profile/useProfileUpdate';
import {Screen} from '../../components/Screen';
import {isRestrictedProfile} from '../../domain/profile';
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
  const widerProfiles = useStoreSelector(selectUsableProfiles).filter(
    other => other.id !== profileId && !isRestrictedProfile(other),
  );
  const {query} = useStoreSelector(state =>
    selectEffectiveSettings(state, profileId),
  );
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const toggleAlbum = (albumId: string) => {
    applyChanges({
      sourceMode: 'albums',
      albumIds: toggleId(query.albumIds ?? [], albumId),
    });
    const isFirstRestriction = query.albumIds === null;
    setIsDialogOpen(isFirstRestriction && widerProfiles.length > 0);
  };

  return (
    <Screen title={formatMessage(messages.title, {name: profile?.name})}>
      <AlbumList
        selectedIds={query.albumIds}
        onSelectAll={() => applyChanges({sourceMode: 'all', albumIds: []})}
        onToggleAlbum={toggleAlbum}
      />
      <SelectionTotal profileId={profileId} />
      {isDialogOpen && (
        <ProtectProfilesDialog
          profiles={widerProfiles}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
      <InactiveCover />
    </Screen>
  );
};
