import {PRESETS} from '../dev/presets';
import {DEFAULT_PROFILE_ID} from '../domain/profile';
import {launchStore} from '../test/support/store';
import {deleteProfile, updateProfile} from './profiles';
import {updateSettings} from './settings';
import {createProfile} from './thunks/profiles';

const PLUS_ACTIONS = Object.entries({
  createProfile: createProfile('Ida', '#000000'),
  deleteProfile: deleteProfile('Mia'),
  'updateProfile name': updateProfile({id: 'Mia', changes: {name: 'Ida'}}),
  'updateProfile sourceMode': updateProfile({
    id: 'Mia',
    changes: {sourceMode: 'all'},
  }),
  'updateProfile quietMode with filter': updateProfile({
    id: 'Mia',
    changes: {filter: 'video', quietMode: true},
  }),
  'updateSettings holdSeconds': updateSettings({holdSeconds: 1}),
  'updateSettings biometricsEnabled': updateSettings({biometricsEnabled: true}),
});

test.each(PLUS_ACTIONS)(
  'the store ignores %s without Plus',
  async (_name, action) => {
    const {store} = await launchStore(PRESETS.plusEnded);
    const previousState = store.getState();
    store.dispatch(action);

    expect(store.getState()).toBe(previousState);
  },
);

test.each(PLUS_ACTIONS)(
  'the store applies %s with Plus',
  async (_name, action) => {
    const {store} = await launchStore(PRESETS.family);
    const previousState = store.getState();
    store.dispatch(action);

    expect(store.getState()).not.toEqual(previousState);
  },
);

test('the store applies a filter change without Plus', async () => {
  const {store} = await launchStore();
  store.dispatch(
    updateProfile({id: DEFAULT_PROFILE_ID, changes: {filter: 'video'}}),
  );

  expect(store.getState().profiles[0].filter).toBe('video');
});
