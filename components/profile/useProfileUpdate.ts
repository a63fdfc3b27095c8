import type {ProfileChanges} from '../../domain/profile';
import {useStoreDispatch} from '../../store/hooks';
import {updateProfile} from '../../store/profiles';

export const useProfileUpdate = (id: string) => {
  const dispatch = useStoreDispatch();

  return (changes: ProfileChanges) => {
    dispatch(updateProfile({id, changes}));
  };
};
