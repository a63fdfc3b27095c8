import {v4 as createUuid} from 'uuid';
import {buildChildProfile} from '../../domain/profile';
import {getIsoTime} from '../../services/clock';
import {addProfile, selectDefaultProfile} from '../profiles';
import type {Thunk} from '../thunk';

/** Returns the new profile's id. */
export const createProfile =
  (name: string, color: string): Thunk<string> =>
  (dispatch, getState, {clock}) => {
    const profile = buildChildProfile(
      {
        id: createUuid(),
        name: name.trim(),
        color,
        createdAt: getIsoTime(clock),
      },
      selectDefaultProfile(getState()),
    );
    dispatch(addProfile(profile));
    return profile.id;
  };
