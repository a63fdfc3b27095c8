import {findWiderProfiles, type Profile} from '../../domain/profile';
import {useStoreSelector} from '../../store/hooks';
import {selectUsableProfiles} from '../../store/selectors';
import {ProtectProfilesDialog} from './ProtectProfilesDialog';
import {UnlockProfileDialog} from './UnlockProfileDialog';

interface SourceChangeDialogProps {
  profile: Profile;
  onClose: () => void;
}

/** The question about PIN protection, if any, that a change of `profile.sourceMode` raises. */
export const SourceChangeDialog = ({
  profile,
  onClose,
}: SourceChangeDialogProps) => {
  const widerProfiles = findWiderProfiles(
    useStoreSelector(selectUsableProfiles),
  );

  if (widerProfiles.length > 0) {
    return <ProtectProfilesDialog profiles={widerProfiles} onClose={onClose} />;
  }
  if (
    profile.sourceMode === 'albums' &&
    profile.requiresPin &&
    !profile.isDefault
  ) {
    return <UnlockProfileDialog profile={profile} onClose={onClose} />;
  }
  return null;
};
