import type {Profile} from '../domain/profile';
import {useStoreSelector} from '../store/hooks';
import {selectUsableProfiles} from '../store/selectors';
import {usePopScreenWhen} from './usePopScreenWhen';

/** The profile that a pushed screen edits. Pops the screen once it is deleted or needs Plus. */
export const useRouteProfile = (profileId: string): Profile | undefined => {
  const profile = useStoreSelector(selectUsableProfiles).find(
    ({id}) => id === profileId,
  );
  usePopScreenWhen(profile === undefined);

  return profile;
};
