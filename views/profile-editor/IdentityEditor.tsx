import {useState} from 'react';
import {IdentityCard} from '../../components/profile/IdentityCard';
import {useProfileUpdate} from '../../components/profile/useProfileUpdate';
import type {Profile} from '../../domain/profile';
import {getProfileNameError} from '../../domain/profileName';

/** Stores each valid name at once. While the text is invalid, the original name applies. */
export const IdentityEditor = ({profile}: {profile: Profile}) => {
  const applyChanges = useProfileUpdate(profile.id);
  const [originalName] = useState(profile.name);
  const [draftName, setDraftName] = useState(profile.name);

  const changeName = (name: string) => {
    setDraftName(name);
    applyChanges({
      name: getProfileNameError(name) === null ? name.trim() : originalName,
    });
  };

  return (
    <IdentityCard
      name={draftName}
      color={profile.color}
      showsNameError
      onNameChange={changeName}
      onColorChange={color => applyChanges({color})}
    />
  );
};
